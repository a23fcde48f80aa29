import { STULL_BOUNDS, type StullPoint } from '../../../domain/stullRegions';

/** In the units of the SVG view box. The margins hold the axes. */
export const CHART_SIZE = { width: 330, height: 280 };
export const PLOT = { left: 28, top: 22, right: 324, bottom: 244 };

interface ChartPosition {
  x: number;
  y: number;
}

function normalizeValue(value: number, min: number, max: number): number {
  return (value - min) / (max - min);
}

export function projectPoint([silica, alumina]: StullPoint): ChartPosition {
  const { minSilica, maxSilica, minAlumina, maxAlumina } = STULL_BOUNDS;
  return {
    x: PLOT.left + normalizeValue(silica, minSilica, maxSilica) * (PLOT.right - PLOT.left),
    y: PLOT.bottom - normalizeValue(alumina, minAlumina, maxAlumina) * (PLOT.bottom - PLOT.top),
  };
}

/** The `points` attribute of a polygon or a polyline. */
export function formatPoints(points: readonly StullPoint[]): string {
  return points
    .map(projectPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}
