import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import type { PeriodTotal } from '../../domain/salesPeriods';
import { useThemeColors } from '../../theme/useThemeColors';
import { splitIntoChunks } from '../../utils/chunks';
import { BARS_ONLY_PROPS, DECORATIVE_VIEW_PROPS, useChartWidth } from './chartProps';
import {
  MAX_FONT_SCALE,
  PeriodLabel,
  ValueLabel,
  type PeriodLabelFormat,
} from './RevenueChartLabels';

const BAR_AREA_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 64;
const MIN_BAR_GAP = 10;
const MIN_COLUMN_WIDTH = 40;
const VALUE_LABEL_HEIGHT = 20;
const VALUE_CHARACTER_WIDTH = 6.8;
const BARS_PER_SEGMENT = 12;
/** Appended to a hex colour: 50% opacity. */
const HALF_ALPHA = '80';

interface ChartScale {
  columnWidth: number;
  maxRevenue: number;
  fontScale: number;
  labelFormat: PeriodLabelFormat;
}

interface RevenueChartProps {
  totals: PeriodTotal[];
  labelFormat: PeriodLabelFormat;
}

/** Opens at the latest period and scrolls back. Only the segments near the viewport are drawn. */
export function RevenueChart({ totals, labelFormat }: RevenueChartProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const chartWidth = useChartWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelLength = Math.max(...totals.map(total => formatShortAmount(total.revenue).length));
  const minWidth =
    Math.max(MIN_COLUMN_WIDTH, (labelLength + 1) * VALUE_CHARACTER_WIDTH) * fontScale;
  const fittingCount = chartWidth / minWidth;
  const isScrollable = totals.length > fittingCount;
  // Half a column at the edge shows that the chart scrolls.
  const visibleCount = isScrollable ? Math.max(1, Math.round(fittingCount) - 0.5) : totals.length;
  const scale: ChartScale = {
    columnWidth: chartWidth / visibleCount,
    maxRevenue: Math.max(1, ...totals.map(total => total.revenue)),
    fontScale,
    labelFormat,
  };

  const fadeWidth = scale.columnWidth / 2;

  return (
    <View>
      <FlatList
        horizontal
        inverted
        data={splitIntoChunks(totals, BARS_PER_SEGMENT).reverse()}
        extraData={scale}
        initialNumToRender={2}
        windowSize={5}
        scrollEnabled={isScrollable}
        snapToInterval={scale.columnWidth}
        ListFooterComponent={isScrollable ? <View style={{ width: fadeWidth }} /> : null}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item }) => <ChartSegment totals={item} scale={scale} />}
      />
      {isScrollable && <EdgeFade width={fadeWidth} />}
    </View>
  );
}

/** Covers the half column, whose clipped label would otherwise read as a smaller amount. */
function EdgeFade({ width }: { width: number }): ReactNode {
  const { surface } = useThemeColors();
  return (
    <LinearGradient
      colors={[surface, surface + HALF_ALPHA]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ position: 'absolute', top: 0, bottom: 0, left: 0, width, pointerEvents: 'none' }}
    />
  );
}

function ChartSegment({ totals, scale }: { totals: PeriodTotal[]; scale: ChartScale }): ReactNode {
  const { columnWidth, maxRevenue, fontScale } = scale;
  const colors = useThemeColors();
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth - MIN_BAR_GAP);
  const width = columnWidth * totals.length;
  const labelHeight = VALUE_LABEL_HEIGHT * fontScale;

  function createBar(total: PeriodTotal): barDataItem {
    if (total.saleCount === 0) return { value: 0, frontColor: 'transparent' };
    const isBest = total.revenue === maxRevenue;
    return {
      value: total.revenue,
      frontColor: isBest ? colors.primary : colors.primary + HALF_ALPHA,
      topLabelComponent: () => <ValueLabel revenue={total.revenue} isBest={isBest} />,
    };
  }

  return (
    <View style={{ width }}>
      <View {...DECORATIVE_VIEW_PROPS}>
        <BarChart
          {...BARS_ONLY_PROPS}
          data={totals.map(createBar)}
          maxValue={maxRevenue}
          width={width}
          height={BAR_AREA_HEIGHT}
          yAxisExtraHeight={labelHeight}
          minHeight={MIN_BAR_HEIGHT}
          barWidth={columnWidth}
          barStyle={{ width: barWidth, left: (columnWidth - barWidth) / 2 }}
          barBorderRadius={4}
          barBorderTopLeftRadius={9}
          barBorderTopRightRadius={9}
          topLabelContainerStyle={{ top: -labelHeight, height: labelHeight }}
        />
      </View>
      <View className="flex-row">
        {totals.map(total => (
          <PeriodLabel key={total.startDate} total={total} format={scale.labelFormat} />
        ))}
      </View>
    </View>
  );
}
