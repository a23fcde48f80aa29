import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../theme/layout';
import { ColorDot } from '../display/ColorDot';
import { Icon } from '../display/Icon';
import { ThemedText } from '../display/ThemedText';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  dotColor?: string;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Defaults to `label`. A chip with the button role states its selection here. */
  accessibilityLabel?: string;
}

/** A 36 pt capsule inside a 44 pt touch target. */
export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, isSelected = false, role = 'radio', dotColor } = props;
  const color = isSelected ? 'background' : 'text';
  const maxWidth = useWindowDimensions().width - 2 * GUTTER;
  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="py-1 active:opacity-70"
      style={{ maxWidth }}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1',
          isSelected ? 'bg-text' : 'bg-surfaceMuted',
        )}
      >
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        {props.leadingIcon && <Icon icon={props.leadingIcon} color={color} size={15} />}
        <ThemedText variant="captionStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </ThemedText>
        {props.trailingIcon && <Icon icon={props.trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}
