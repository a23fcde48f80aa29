import {
  calculateDifference,
  calculateEventNet,
  calculateExpectedCash,
  findForgottenSaleCandidates,
} from './reconciliation';

const UNSOLD_PIECES = [{ price: 3800 }, { price: 4500 }, { price: 0 }, { price: null }];

test('expected cash is the opening float plus the cash sales', () => {
  expect(calculateExpectedCash({ openingFloat: 5000, cashSales: 12_000 })).toBe(17_000);
});

test('a shortfall is a negative difference', () => {
  expect(calculateDifference(16_800, 17_000)).toBe(-200);
});

test('an amount that was not counted has no difference', () => {
  expect(calculateDifference(null, 17_000)).toBeNull();
});

test('the net is negative if the sales do not cover the stall fee', () => {
  expect(calculateEventNet({ salesTotal: 3800, stallFee: 7500 })).toBe(-3700);
});

test('a surplus suggests the pieces with exactly that price', () => {
  expect(findForgottenSaleCandidates(3800, UNSOLD_PIECES)).toEqual([{ price: 3800 }]);
});

test.each([null, 0, -3800, 3801])('a difference of %s suggests nothing', difference => {
  expect(findForgottenSaleCandidates(difference, UNSOLD_PIECES)).toEqual([]);
});
