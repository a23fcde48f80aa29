import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { DEFAULT_FONT_SCALE_CAP, type FONT_SCALE_CAPS } from '../../theme/typography';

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

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Uses figures of equal width, for amounts and counts. */
  isNumeric?: boolean;
  /** Also sets the style-free class `max-font-scale-<value>`, which large-text screenshots read. */
  maxFontSizeMultiplier?: (typeof FONT_SCALE_CAPS)[number];
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  maxFontSizeMultiplier = DEFAULT_FONT_SCALE_CAP,
  className,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        `max-font-scale-${maxFontSizeMultiplier}`,
        className,
      )}
      style={[isNumeric && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
