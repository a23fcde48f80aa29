import { GUTTER } from '../../theme/layout';

export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 8;
const BASE_COLUMN_WIDTH = 280;
/** Keeps a strip of the next column in view. */
const MIN_SIDE_SPACE = 2 * GUTTER + COLUMN_GAP;

export interface BoardLayout {
  columnWidth: number;
  /**
   * The column at index N is wholly in view at offset `N * scrollInterval`: the first at the left
   * edge, and the last at the right edge. Zero if every column fits.
   */
  scrollInterval: number;
  /** How many columns on each side of the focused one can be in view or about to be. */
  renderDistance: number;
}

/** The right edge of each item in a row that starts at the page gutter. */
export function calculateRightEdges(widths: readonly number[], gap: number): number[] {
  let rightEdge = GUTTER - gap;
  return widths.map(width => (rightEdge += gap + width));
}

export function calculateBoardLayout(
  viewportWidth: number,
  fontScale: number,
  columnCount: number,
): BoardLayout {
  const columnWidth = Math.min(
    Math.round(BASE_COLUMN_WIDTH * Math.max(1, fontScale)),
    viewportWidth - MIN_SIDE_SPACE,
  );
  const stride = columnWidth + COLUMN_GAP;
  const contentWidth = 2 * GUTTER + columnCount * stride - COLUMN_GAP;
  return {
    columnWidth,
    scrollInterval: Math.max(0, contentWidth - viewportWidth) / (columnCount - 1),
    renderDistance: Math.ceil(viewportWidth / stride),
  };
}
