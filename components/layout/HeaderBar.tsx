import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../display/ThemedText';

export interface HeaderBarProps {
  title: string;
  subtitle?: string;
  /** The button that leaves the screen. */
  exitButton?: ReactNode;
  /** Icon buttons or a badge. */
  children?: ReactNode;
}

/** The layout of `StackHeader`, for a screen outside the navigator. */
export function HeaderBar({ title, subtitle, exitButton, children }: HeaderBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      {exitButton}
      <View className="flex-1">
        <ThemedText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </ThemedText>
        {!!subtitle && (
          <ThemedText
            variant="caption"
            color="textMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
