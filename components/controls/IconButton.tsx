import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { CARD_SHADOW } from '../../theme/shadows';
import { Icon } from '../display/Icon';

const VARIANT_STYLES = {
  surface: { containerClass: 'bg-surface', color: 'text' },
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
  plain: { containerClass: '', color: 'textMuted' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, variant = 'surface', isDisabled = false } = props;
  const { containerClass, color } = VARIANT_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        containerClass,
        isDisabled && 'opacity-30',
      )}
      style={variant === 'surface' ? CARD_SHADOW : undefined}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
