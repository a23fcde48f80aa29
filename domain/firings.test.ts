import { countOutcomes, describeFiring, splitGroupsByResult } from './firings';

const BATCH = { id: 'a', pieceIds: ['a', 'b', 'c', 'd'], serialNumbers: [1, 2, 3, 4] };
const RESULTS = {
  b: { outcome: 'failed', failureReason: 'Cracked' },
  d: { outcome: 'failed', failureReason: 'Warped' },
};

test.each([
  ['glaze', '^10', 'Glaze firing, cone 10'],
  ['bisque', '', 'Bisque firing'],
  ['other', 'Raku to 950', 'Firing, Raku to 950'],
])('describes type %s with cone %j as %j', (type, cone, expected) => {
  expect(describeFiring({ type, cone })).toBe(expected);
});

test('splits a batch by outcome and reason', () => {
  expect(splitGroupsByResult([BATCH], RESULTS)).toMatchObject([
    { id: 'a', serialNumbers: [1, 3], outcome: 'passed' },
    { id: 'b', serialNumbers: [2], failureReason: 'Cracked' },
    { id: 'd', serialNumbers: [4], failureReason: 'Warped' },
  ]);
});

test('counts pieces, not groups, for each outcome', () => {
  const groups = splitGroupsByResult([BATCH], RESULTS);

  expect(countOutcomes(groups)).toEqual({ passed: 2, refire: 0, failed: 2 });
});
