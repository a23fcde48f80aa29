import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { TONE_STYLES, type Tone } from '../../../components/display/tones';

interface TimelineRowProps {
  icon: LucideIcon;
  tone: Tone;
  /** The last row has no line below its icon. */
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineRow({ icon, tone, isLast, children }: TimelineRowProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  return (
    <View className="flex-row gap-3 px-5">
      <View className="items-center pt-1">
        <View className={clsx('h-9 w-9 items-center justify-center rounded-full', fillClass)}>
          <Icon icon={icon} color={color} size={16} />
        </View>
        {!isLast && <View className="mt-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className="flex-1 gap-2 pb-4">{children}</View>
    </View>
  );
}
