import { listFormulaOptions } from './recipeTextFormulas';

function listOptions(ingredientAmounts: number[], additionAmounts: number[] = []) {
  const toRow = (amount: number) => ({ material: `Material ${amount}`, amount });
  const options = listFormulaOptions({
    ingredients: ingredientAmounts.map(toRow),
    additions: additionAmounts.map(toRow),
    ignoredLines: [],
  });
  return options.map(({ kind, formula }) => ({
    kind,
    ingredients: formula.ingredients.map(row => row.percent),
    additions: formula.additions.map(row => row.percent),
  }));
}

test('a base of 100 is offered only as written', () => {
  expect(listOptions([60, 39.5])).toEqual([
    { kind: 'asWritten', ingredients: [60, 39.5], additions: [] },
  ]);
});

test('weights are offered as percentages, with additions scaled by the same factor', () => {
  expect(listOptions([3000, 2000], [100])[0]).toEqual({
    kind: 'scaled',
    ingredients: [60, 40],
    additions: [2],
  });
});

test('small rows after a base of 100 are offered as additions', () => {
  expect(listOptions([60, 40, 3, 2])[0]).toEqual({
    kind: 'trailingAdditions',
    ingredients: [60, 40],
    additions: [3, 2],
  });
});

test('large rows after the first 100 are not offered as additions', () => {
  expect(listOptions([60, 40, 100]).map(option => option.kind)).toEqual(['scaled', 'asWritten']);
});
