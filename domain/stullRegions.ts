// R. T. Stull's map of 1912, for cone 11 glazes with 0.3 K2O and 0.7 CaO, as digitized by Derek Au.
// See assets/licenses/ceramic-chemistry-visualization.txt.

/** Moles per mole of flux. */
export type StullPoint = readonly [silica: number, alumina: number];

export type StullSurface = 'unfused' | 'matte' | 'semiMatte' | 'underfired' | 'glossy';

interface StullReading {
  surface: StullSurface;
  isCrazed: boolean;
}

/** The area that Stull tested. */
export const STULL_BOUNDS = { minSilica: 0.6, maxSilica: 7.2, minAlumina: 0.08, maxAlumina: 1 };

/** The rest of `STULL_BOUNDS` is glossy. */
// prettier-ignore
export const SURFACE_REGIONS: readonly { surface: StullSurface; polygon: StullPoint[] }[] = [
  { surface: 'unfused', polygon: [[0.6, 0.42], [0.6, 1], [2.8, 1]] },
  { surface: 'matte', polygon: [[0.6, 0.08], [0.6, 0.42], [2.8, 1], [4, 1]] },
  { surface: 'semiMatte', polygon: [[1.2, 0.24235], [4, 1], [5, 1]] },
  { surface: 'underfired', polygon: [[2.4, 0.08], [7.2, 0.65], [7.2, 0.08]] },
];

/** Overlaps the surface regions. */
// prettier-ignore
export const CRAZED_POLYGON: readonly StullPoint[] = [
  [0.6, 0.08], [0.6, 1], [1.67, 1], [2.1, 0.5], [2.38, 0.25], [2.7, 0.23],
  [3.3, 0.25], [3.9, 0.28], [4.2, 0.29], [5.4, 0.49], [7.2, 0.615], [7.2, 0.08],
];

/** Returns null for a point outside `STULL_BOUNDS`. */
export function classifyStullPoint(point: StullPoint): StullReading | null {
  const [silica, alumina] = point;
  const { minSilica, maxSilica, minAlumina, maxAlumina } = STULL_BOUNDS;
  const isInBounds =
    silica >= minSilica && silica < maxSilica && alumina >= minAlumina && alumina < maxAlumina;
  if (!isInBounds) return null;

  const region = SURFACE_REGIONS.find(({ polygon }) => containsPoint(polygon, point));
  return { surface: region?.surface ?? 'glossy', isCrazed: containsPoint(CRAZED_POLYGON, point) };
}

/** Ray casting: a ray from an interior point crosses an odd number of edges. */
function containsPoint(polygon: readonly StullPoint[], [x, y]: StullPoint): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const [startX, startY] = start;
    const [endX, endY] = polygon.at(index - 1) ?? start;
    const spansRay = startY > y !== endY > y;
    return spansRay && x < startX + ((y - startY) * (endX - startX)) / (endY - startY);
  });
  return crossedEdges.length % 2 === 1;
}
