import type { ReactNode } from 'react';
import { ClipPath, Defs, G, Line, Polygon, Rect } from 'react-native-svg';
import {
  CRAZED_POLYGON,
  SURFACE_REGIONS,
  type StullPoint,
  type StullSurface,
} from '../../../domain/stullRegions';
import type { ColorToken } from '../../../theme/colors';
import { useThemeColors } from '../../../theme/useThemeColors';
import { ChartLabel } from './ChartLabel';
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

      {REGION_LABELS.map(({ point, ...label }) => (
        <ChartLabel key={label.text} {...label} {...projectPoint(point)} />
      ))}
      {SILICA_TICKS.map(silica => (
        <ChartLabel
          key={silica}
          text={silica}
          x={projectPoint([silica, 0]).x}
          y={PLOT.bottom + 11}
        />
      ))}
      {ALUMINA_TICKS.map(alumina => (
        <ChartLabel
          key={alumina}
          text={formatFixed(alumina, 1)}
          x={PLOT.left - 6}
          y={projectPoint([0, alumina]).y}
          anchor="end"
        />
      ))}
      <ChartLabel text="Alumina (Al₂O₃)" x={4} y={6} color="text" anchor="start" />
      <ChartLabel
        text="Silica (SiO₂)"
        x={PLOT.right}
        y={CHART_SIZE.height - 8}
        color="text"
        anchor="end"
      />
    </>
  );
}
