import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Line, Polygon, Rect, Text } from 'react-native-svg';
import {
  CRAZED_POLYGON,
  SURFACE_REGIONS,
  type StullPoint,
  type StullSurface,
} from '../../../domain/stullRegions';
import type { ColorToken } from '../../../theme/colors';
import { FONT_FAMILIES } from '../../../theme/typography';
import { useThemeColors } from '../../../theme/useThemeColors';
import { SURFACE_NAMES } from './chemistryLabels';
import { CHART_SIZE, formatPoints, PLOT, projectPoint } from './stullGeometry';
import { useFormatFixed } from './useFormatFixed';

const SURFACE_FILLS: Record<StullSurface, ColorToken> = {
  unfused: 'surfaceMuted',
  matte: 'successSubtle',
  semiMatte: 'warningSubtle',
  glossy: 'infoSubtle',
  underfired: 'surfaceMuted',
};

const REGION_LABELS: { text: string; point: StullPoint; color: ColorToken; angle?: number }[] = [
  { text: SURFACE_NAMES.unfused, point: [1.38, 0.9], color: 'textMuted' },
  { text: SURFACE_NAMES.matte, point: [2.75, 0.82], color: 'success', angle: -55 },
  { text: SURFACE_NAMES.semiMatte, point: [3.92, 0.86], color: 'warning', angle: -51 },
  { text: SURFACE_NAMES.glossy, point: [5.8, 0.8], color: 'info' },
  { text: SURFACE_NAMES.underfired, point: [5.9, 0.22], color: 'textMuted' },
  { text: 'Crazed', point: [1.95, 0.13], color: 'textMuted' },
];

const SILICA_TICKS = [1, 2, 3, 4, 5, 6, 7];
const ALUMINA_TICKS = [0.2, 0.4, 0.6, 0.8, 1];

const PLOT_RECT = {
  x: PLOT.left,
  y: PLOT.top,
  width: PLOT.right - PLOT.left,
  height: PLOT.bottom - PLOT.top,
  rx: 10,
};
const HATCH_SPACING = 8;
const HATCH_OFFSETS = Array.from(
  { length: Math.ceil((CHART_SIZE.width + CHART_SIZE.height) / HATCH_SPACING) },
  (_, index) => index * HATCH_SPACING,
);

/** The regions and axes of the Stull chart. */
export function StullBackdrop(): ReactNode {
  const colors = useThemeColors();
  const formatFixed = useFormatFixed();
  const tickFont = {
    fontFamily: FONT_FAMILIES['sans-medium'],
    fontSize: 11,
    fill: colors.textMuted,
  };
  const labelFont = { fontFamily: FONT_FAMILIES['sans-semibold'], fontSize: 11, fill: colors.text };

  return (
    <>
      <Defs>
        <ClipPath id="stullPlot">
          <Rect {...PLOT_RECT} />
        </ClipPath>
        <ClipPath id="stullCrazed">
          <Polygon points={formatPoints(CRAZED_POLYGON)} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#stullPlot)">
        <Rect {...PLOT_RECT} fill={colors[SURFACE_FILLS.glossy]} />
        {SURFACE_REGIONS.map(({ surface, polygon }) => (
          <Polygon
            key={surface}
            points={formatPoints(polygon)}
            fill={colors[SURFACE_FILLS[surface]]}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
        <G clipPath="url(#stullCrazed)" stroke={colors.borderStrong} strokeOpacity={0.28}>
          {HATCH_OFFSETS.map(offset => (
            <Line key={offset} x1={offset} y1={0} x2={0} y2={offset} />
          ))}
        </G>
      </G>

      {REGION_LABELS.map(({ text, point, color, angle = 0 }) => {
        const { x, y } = projectPoint(point);
        return (
          <G key={text} transform={`translate(${x} ${y}) rotate(${angle})`}>
            <Text {...labelFont} y={4} fill={colors[color]} textAnchor="middle">
              {text}
            </Text>
          </G>
        );
      })}

      {SILICA_TICKS.map(silica => (
        <Text
          key={silica}
          {...tickFont}
          x={projectPoint([silica, 0]).x}
          y={PLOT.bottom + 15}
          textAnchor="middle"
        >
          {silica}
        </Text>
      ))}
      {ALUMINA_TICKS.map(alumina => (
        <Text
          key={alumina}
          {...tickFont}
          x={PLOT.left - 6}
          y={projectPoint([0, alumina]).y + 4}
          textAnchor="end"
        >
          {formatFixed(alumina, 1)}
        </Text>
      ))}
      <Text {...labelFont} x={4} y={11}>
        Alumina (Al₂O₃)
      </Text>
      <Text {...labelFont} x={PLOT.right} y={CHART_SIZE.height - 4} textAnchor="end">
        Silica (SiO₂)
      </Text>
    </>
  );
}
