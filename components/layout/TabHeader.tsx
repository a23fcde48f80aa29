import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ThemedText } from '../display/ThemedText';

const COMPACT_WIDTH = 390;

interface TabHeaderProps {
  title: string;
  /** The small line above the title. */
  eyebrow: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, eyebrow, children }: TabHeaderProps): ReactNode {
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  return (
    <View className="flex-row items-end gap-1 px-5 pb-3 pt-2">
      <View className="flex-1">
        <ThemedText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="min-h-[18px]"
        >
          {eyebrow}
        </ThemedText>
        <ThemedText
          variant={isCompact ? 'title' : 'display'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </ThemedText>
      </View>
      <View className={isCompact ? 'flex-row gap-1.5' : 'flex-row gap-2'}>{children}</View>
    </View>
  );
}
