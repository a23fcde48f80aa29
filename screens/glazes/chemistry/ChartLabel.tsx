import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';
import type { ColorToken } from '../../../theme/colors';
import { FONT_FAMILIES } from '../../../theme/typography';
import { useThemeColors } from '../../../theme/useThemeColors';

const FONT_SIZE = 11;
/** From the middle of a digit down to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartLabelProps {
  text: string | number;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  color?: ColorToken;
  anchor?: 'start' | 'middle' | 'end';
  /** Degrees, clockwise. */
  angle?: number;
}

export function ChartLabel(props: ChartLabelProps): ReactNode {
  const { text, x, y, color = 'textMuted', anchor = 'middle', angle = 0 } = props;
  const colors = useThemeColors();
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) translate(0 ${BASELINE_OFFSET})`}>
      <Text
        fontFamily={FONT_FAMILIES['sans-semibold']}
        fontSize={FONT_SIZE}
        fill={colors[color]}
        textAnchor={anchor}
      >
        {text}
      </Text>
    </G>
  );
}
