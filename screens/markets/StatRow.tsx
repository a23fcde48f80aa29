import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, type TextColor } from '../../components/display/AppText';

export interface Stat {
  label: string;
  value: string;
  color?: TextColor;
}

/** Headline figures side by side. They wrap instead of shrinking. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full grow">
          <AppText variant="title" color={color} isNumeric maxFontSizeMultiplier={1.5}>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
