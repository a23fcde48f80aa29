import { calculateScrollVelocity, findItemIndex } from './dragGeometry';

test.each([
  [5, 0],
  [300, 0],
  [305, 1],
  [900, 1],
])('contentX %d is in item %d', (contentX, expectedIndex) => {
  expect(findItemIndex([300, 592], contentX)).toBe(expectedIndex);
});

test('a finger away from the edges scrolls nothing', () => {
  expect(calculateScrollVelocity(120, 200, 390)).toBe(0);
});

test('a finger scrolls towards the edge that it is near', () => {
  expect(calculateScrollVelocity(10, 200, 390)).toBeLessThan(0);
  expect(calculateScrollVelocity(380, 200, 390)).toBeGreaterThan(0);
});

test('scrolling is faster nearer the edge', () => {
  expect(calculateScrollVelocity(385, 200, 390)).toBeGreaterThan(
    calculateScrollVelocity(350, 200, 390),
  );
});

test('a card lifted near an edge scrolls nothing while the finger rests', () => {
  expect(calculateScrollVelocity(360, 360, 390)).toBe(0);
});
