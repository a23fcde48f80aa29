import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../display/AppText';

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  /** The button that leaves the screen. */
  exitButton?: ReactNode;
  /** Icon buttons or a badge. */
  children?: ReactNode;
}

/** The layout of `ScreenHeader`, for a screen outside the navigator. */
export function HeaderBar({ title, subtitle, exitButton, children }: HeaderBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      {exitButton}
      <View className="flex-1">
        <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
