import { parseBatchCount } from './batchCounts';

test.each([
  ['1', 1],
  [' 12 ', 12],
  ['24', 24],
])('reads "%s" of 24 pieces as %i', (text, expectedCount) => {
  expect(parseBatchCount(text, 24)).toBe(expectedCount);
});

test.each(['', '0', '25', '-1', '2.5', '1e1', 'all'])('refuses "%s" of 24 pieces', text => {
  expect(parseBatchCount(text, 24)).toBeNull();
});
