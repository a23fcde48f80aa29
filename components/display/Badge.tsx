import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from './ThemedText';
import { TONE_STYLES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  return (
    <View className={clsx('max-w-full rounded-full px-2.5 py-1', fillClass)}>
      <ThemedText variant="captionStrong" color={color} isNumeric maxFontSizeMultiplier={1.5}>
        {label}
      </ThemedText>
    </View>
  );
}
