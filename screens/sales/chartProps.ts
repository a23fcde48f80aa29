import { useWindowDimensions, type ViewProps } from 'react-native';
import type { BarChartPropsType } from 'react-native-gifted-charts';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/layout';

/** Equals the `p-4` class. */
const CARD_PADDING = 16;

/** The width inside a card. The chart library needs it in points on the first render. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  return contentWidth - 2 * (GUTTER + CARD_PADDING);
}

/** Leaves only the bars: no axes, rules, axis labels, gaps, scrolling or presses. */
export const BARS_ONLY_PROPS = {
  hideAxesAndRules: true,
  xAxisThickness: 0,
  yAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisLabelWidth: 0,
  initialSpacing: 0,
  spacing: 0,
  endSpacing: 0,
  disableScroll: true,
  disablePress: true,
} satisfies BarChartPropsType;

/** For the view around a chart whose values are in labelled text beside it. */
export const DECORATIVE_VIEW_PROPS = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
  style: { pointerEvents: 'none' },
} satisfies ViewProps;
