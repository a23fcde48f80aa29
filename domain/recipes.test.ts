import fc from 'fast-check';
import { calculateBatch, calculateTotal, isTotalValid, scaleToHundred } from './recipes';

function createRows(percents: number[]) {
  return percents.map((percent, index) => ({ material: `Material ${index}`, percent }));
}

function scalePercents(ingredients: number[], additions: number[] = []) {
  const scaled = scaleToHundred({
    ingredients: createRows(ingredients),
    additions: createRows(additions),
  });
  return [...scaled.ingredients, ...scaled.additions].map(row => row.percent);
}

describe('the 100 ± 0.5 rule', () => {
  test.each([
    [[99.5], true],
    [[100.5], true],
    [[99.4999], false],
    [[100.5001], false],
    [[50, 47], false],
    [[], false],
  ])('percentages %j are valid: %s', (percents, expected) => {
    expect(isTotalValid(calculateTotal(createRows(percents)))).toBe(expected);
  });

  test.each([99.5, 100.5])('any split of %d into tenths passes', total => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 90 }), { maxLength: 10 }), tenths => {
        const remainder = total * 10 - tenths.reduce((sum, value) => sum + value, 0);
        return isTotalValid(
          calculateTotal(createRows([...tenths, remainder].map(value => value / 10))),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('scaleToHundred', () => {
  test('turns weights into percentages', () => {
    expect(scalePercents([2500, 1250, 1250])).toEqual([50, 25, 25]);
  });

  test('scales additions by the same factor, so the glaze stays the same', () => {
    expect(scalePercents([30, 20], [1, 0.0625])).toEqual([60, 40, 2, 0.125]);
  });

  test('gives the rounding difference to the largest ingredient', () => {
    expect(scalePercents([1, 4, 1])).toEqual([16.67, 66.66, 16.67]);
  });

  test('leaves the additions of an empty base unchanged', () => {
    expect(scalePercents([], [2])).toEqual([2]);
  });

  test('always totals exactly 100', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1, maxLength: 20 }),
        tenths => {
          const percents = scalePercents(tenths.map(value => value / 10));
          return calculateTotal(createRows(percents)) === 100;
        },
      ),
      { seed: 1 },
    );
  });
});

describe('calculateBatch', () => {
  const formula = { ingredients: createRows([50, 25, 25]), additions: createRows([2]) };

  test('puts the additions on top of the base weight', () => {
    const { ingredients, additions } = calculateBatch(formula, 5000);

    expect([...ingredients, ...additions].map(row => row.grams)).toEqual([2500, 1250, 1250, 100]);
  });

  test('changes a row key when its weight changes', () => {
    const smallBatch = calculateBatch(formula, 100);
    const largeBatch = calculateBatch(formula, 5000);

    expect(smallBatch.ingredients[0]!.key).not.toBe(largeBatch.ingredients[0]!.key);
  });

  test('gives a material that is listed twice two keys', () => {
    const row = { material: 'Silica', percent: 50 };

    const { ingredients } = calculateBatch({ ingredients: [row, row], additions: [] }, 100);

    expect(ingredients[0]!.key).not.toBe(ingredients[1]!.key);
  });
});
