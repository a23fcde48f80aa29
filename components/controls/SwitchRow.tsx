import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow } from '../display/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because a bare switch is a small target for a clay-covered hand. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
      className="active:opacity-70"
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            className={clsx(
              'h-[30px] w-[50px] justify-center rounded-full px-[3px]',
              isOn ? 'items-end bg-primary' : 'items-start bg-borderStrong',
            )}
          >
            <View className="h-6 w-6 rounded-full bg-surface" />
          </View>
        }
      />
    </Pressable>
  );
}
