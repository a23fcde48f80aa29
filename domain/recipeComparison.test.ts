import { compareRows } from './recipeComparison';

const silica = { material: 'Silica', percent: 30 };

test('a material only in the second version is added', () => {
  expect(compareRows([], [silica])).toMatchObject([{ kind: 'added', toPercent: 30 }]);
});

test('a material only in the first version is removed', () => {
  expect(compareRows([silica], [])).toMatchObject([{ kind: 'removed', fromPercent: 30 }]);
});

test('a changed percentage has an exact difference', () => {
  expect(compareRows([silica], [{ ...silica, percent: 29.9 }])).toMatchObject([
    { kind: 'changed', percentDelta: -0.1 },
  ]);
});

test('letter case is not a change', () => {
  expect(compareRows([silica], [{ ...silica, material: 'SILICA' }])).toMatchObject([
    { kind: 'unchanged' },
  ]);
});

test('a material that is listed twice counts as its sum', () => {
  const halves = [
    { ...silica, percent: 10 },
    { ...silica, percent: 20 },
  ];

  expect(compareRows(halves, [silica])).toMatchObject([{ kind: 'unchanged' }]);
});
