import fc from 'fast-check';
import { getMaxMinorUnits } from './money';
import { splitTotal, sumAmounts } from './sales';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 500 };
const amountArbitrary = fc.oneof(fc.nat(10_000), fc.integer({ min: 0, max: getMaxMinorUnits(3) }));
const pricesArbitrary = fc.array(amountArbitrary, { minLength: 1, maxLength: 40 });

test('splits a total in proportion to price by largest remainder', () => {
  expect(splitTotal(10_000, [3200, 3200, 4500])).toEqual([2936, 2936, 4128]);
});

test('splits equally if every price is zero', () => {
  expect(splitTotal(1000, [0, 0, 0])).toEqual([334, 333, 333]);
});

test('gives nothing to a free item beside priced ones', () => {
  expect(splitTotal(1001, [0, 500, 500])).toEqual([0, 501, 500]);
});

test('the shares always add up to the total', () => {
  const property = fc.property(amountArbitrary, pricesArbitrary, (total, prices) => {
    expect(sumAmounts(splitTotal(total, prices))).toBe(total);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an unadjusted total leaves every price as it is, however large', () => {
  const property = fc.property(pricesArbitrary, prices => {
    expect(splitTotal(sumAmounts(prices), prices)).toEqual(prices);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('each share is within one minor unit of its exact proportion', () => {
  const property = fc.property(amountArbitrary, pricesArbitrary, (total, prices) => {
    const subtotal = BigInt(sumAmounts(prices));
    fc.pre(subtotal > 0n);
    splitTotal(total, prices).forEach((share, index) => {
      const flooredShare = (BigInt(total) * BigInt(prices[index])) / subtotal;
      expect([0, 1]).toContain(share - Number(flooredShare));
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
