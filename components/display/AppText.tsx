import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-serif-bold text-display tracking-[-0.5px]',
  title: 'font-serif-bold text-title tracking-[-0.3px]',
  heading: 'font-serif-semibold text-heading',
  body: 'font-sans-regular text-body',
  bodyStrong: 'font-sans-semibold text-body',
  caption: 'font-sans-medium text-caption',
  captionStrong: 'font-sans-semibold text-caption',
  overline: 'font-sans-bold text-overline uppercase tracking-[0.6px]',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  background: 'text-background',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Uses figures of equal width, for amounts and counts. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  className,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      style={[isNumeric && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
