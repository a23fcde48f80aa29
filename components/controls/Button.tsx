import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon } from '../display/Icon';
import { ThemedText, type TextColor } from '../display/ThemedText';

const VARIANT_STYLES = {
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
  secondary: { containerClass: 'border border-border bg-surface', color: 'text' },
  danger: { containerClass: 'bg-dangerSubtle', color: 'danger' },
} satisfies Record<string, { containerClass: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  /** Left out at large text, where the label needs the width. */
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false } = props;
  const { containerClass, color } = VARIANT_STYLES[variant];
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-[26px] px-5 py-2 active:opacity-80',
        containerClass,
        isDisabled && 'opacity-40',
        props.className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={color} size={18} />
      )}
      <ThemedText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </ThemedText>
    </Pressable>
  );
}
