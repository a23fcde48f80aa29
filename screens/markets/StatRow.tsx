import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { ThemedText, type TextColor } from '../../components/display/ThemedText';
import { useIsCompact } from '../../hooks/useIsCompact';

export interface Stat {
  label: string;
  value: string;
  color?: TextColor;
}

interface StatRowProps {
  stats: Stat[];
  /** The label of the figure whose details a press on the row scrolls to. */
  linkedLabel?: string;
}

/** Headline figures side by side. They wrap instead of shrinking. */
export function StatRow({ stats, linkedLabel }: StatRowProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full grow">
          <ThemedText
            variant={isCompact ? 'heading' : 'title'}
            color={color}
            isNumeric
            maxFontSizeMultiplier={1.5}
          >
            {value}
          </ThemedText>
          <View className="flex-row items-center gap-1">
            <ThemedText
              variant="caption"
              color={label === linkedLabel ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </ThemedText>
            {label === linkedLabel && <Icon icon={ArrowDown} color="primary" size={14} />}
          </View>
        </View>
      ))}
    </View>
  );
}
