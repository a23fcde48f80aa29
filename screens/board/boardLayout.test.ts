import { calculateBoardLayout, calculateRightEdges, COLUMN_GAP } from './boardLayout';

test.each([
  [320, 1],
  [390, 2],
  [820, 1],
])(
  'each column is wholly in view at its offset, at width %d and fontScale %d',
  (width, fontScale) => {
    const { columnWidth, scrollInterval } = calculateBoardLayout(width, fontScale, 9);

    const screenEdges = calculateRightEdges(Array(9).fill(columnWidth), COLUMN_GAP).map(
      (rightEdge, index) => rightEdge - index * scrollInterval,
    );

    expect(Math.max(...screenEdges)).toBeLessThan(width);
    expect(Math.min(...screenEdges)).toBeGreaterThan(columnWidth);
  },
);

test('columns that all fit do not scroll', () => {
  expect(calculateBoardLayout(1366, 1, 4).scrollInterval).toBe(0);
});
