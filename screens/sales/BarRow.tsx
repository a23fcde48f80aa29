import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { ThemedText } from '../../components/display/ThemedText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThemeColors } from '../../theme/useThemeColors';
import { BARS_ONLY_PROPS, DECORATIVE_VIEW_PROPS, useChartWidth } from './chartProps';

/** Equals the `h-2` class. */
const BAR_THICKNESS = 8;

/** Cancels the room that the library reserves for the axis labels of a horizontal chart. */
const AXIS_LABEL_OFFSET = { shiftX: -65, shiftY: -43 };

interface BarRowProps {
  name: string;
  detail: string;
  valueText: string;
  value: number;
  /** The value of a full-width bar. */
  maxValue: number;
}

/** One labelled bar of a horizontal chart. Each bar is its own chart, so that its text can wrap. */
export function BarRow({ name, detail, valueText, value, maxValue }: BarRowProps): ReactNode {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const width = useChartWidth();
  return (
    <View accessible role="img" aria-label={`${name}, ${valueText}, ${detail}`} className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-3">
        <View className={isLargeText ? 'w-full' : 'grow basis-[45%]'}>
          <ThemedText numberOfLines={2}>{name}</ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {detail}
          </ThemedText>
        </View>
        <ThemedText variant="bodyStrong" isNumeric>
          {valueText}
        </ThemedText>
      </View>
      <View {...DECORATIVE_VIEW_PROPS} className="h-2 overflow-hidden rounded-full bg-surfaceMuted">
        <BarChart
          {...BARS_ONLY_PROPS}
          {...AXIS_LABEL_OFFSET}
          horizontal
          data={[{ value }]}
          maxValue={Math.max(1, maxValue)}
          width={width}
          height={BAR_THICKNESS}
          barWidth={BAR_THICKNESS}
          barBorderRadius={BAR_THICKNESS / 2}
          frontColor={colors.primary}
          yAxisExtraHeight={0}
        />
      </View>
    </View>
  );
}
