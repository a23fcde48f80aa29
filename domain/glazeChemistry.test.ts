import { calculateRatios, calculateUnityFormula } from './glazeChemistry';

type Percents = Record<string, number>;

/** Suppliers' analyses differ, so a published formula is matched only this closely. */
const SILICA_TOLERANCE = 0.1;
const OXIDE_TOLERANCE = 0.02;

const LEACH_BASE = { 'Potash feldspar': 40, Silica: 30, Whiting: 20, Kaolin: 10 };

function buildFormula(ingredients: Percents, additions: Percents = {}) {
  const toRows = (percents: Percents) =>
    Object.entries(percents).map(([material, percent]) => ({ material, percent }));
  return { ingredients: toRows(ingredients), additions: toRows(additions) };
}

// The figures are those that Glazy's contributors published at each `source`.
test.each([
  {
    source: 'https://glazy.org/recipes/2878',
    formula: buildFormula(LEACH_BASE),
    expected: { SiO2: 3.7109, Al2O3: 0.4093, K2O: 0.2642, CaO: 0.7358 },
  },
  {
    source: 'https://glazy.org/recipes/4733',
    formula: buildFormula({ 'Gerstley Borate': 55, EPK: 30, Silica: 15 }),
    expected: { SiO2: 2.1984, Al2O3: 0.4133, B2O3: 0.7587, Na2O: 0.1284, CaO: 0.6854 },
  },
  {
    source: 'https://glazy.org/recipes/6377',
    formula: buildFormula({ Custer: 45, Silica: 27, Whiting: 17, EPK: 11 }, { RIO: 9 }),
    expected: { SiO2: 4.3014, Al2O3: 0.4742, K2O: 0.1981, CaO: 0.7107, Fe2O3: 0.2235 },
  },
])('reproduces the formula at $source', ({ formula, expected }) => {
  const result = calculateUnityFormula(formula);

  const molesByOxide: Record<string, number> = result.ok ? result.molesByOxide : {};
  for (const [oxide, expectedMoles] of Object.entries(expected)) {
    const deviation = Math.abs((molesByOxide[oxide] ?? 0) - expectedMoles);
    expect(deviation).toBeLessThanOrEqual(oxide === 'SiO2' ? SILICA_TOLERANCE : OXIDE_TOLERANCE);
  }
});

test('an unknown ingredient gives no formula and is named', () => {
  expect(calculateUnityFormula(buildFormula({ 'Wood ash': 50, Whiting: 50 }))).toEqual({
    ok: false,
    errorCode: 'FORMULA_UNKNOWN_MATERIAL',
    unknownMaterials: ['Wood ash'],
  });
});

test('an unknown addition is left out and named', () => {
  expect(calculateUnityFormula(buildFormula(LEACH_BASE, { 'Stain 6600': 8 }))).toEqual({
    ...calculateUnityFormula(buildFormula(LEACH_BASE)),
    unknownMaterials: ['Stain 6600'],
  });
});

test('a match supplies the analysis of an unknown ingredient', () => {
  expect(calculateUnityFormula(buildFormula({ Eggshell: 100 }), { Eggshell: 'Whiting' })).toEqual({
    ok: true,
    molesByOxide: { CaO: 1 },
    unknownMaterials: [],
  });
});

test('a recipe with no flux gives no formula', () => {
  expect(calculateUnityFormula(buildFormula({ Kaolin: 50, Silica: 50 }))).toEqual({
    ok: false,
    errorCode: 'FORMULA_NO_FLUX',
    unknownMaterials: [],
  });
});

test('calculateRatios divides silica by alumina and sums each flux group', () => {
  const molesByOxide = { SiO2: 4, Al2O3: 0.5, K2O: 0.125, Na2O: 0.125, CaO: 0.5, ZnO: 0.25 };

  expect(calculateRatios(molesByOxide)).toEqual({
    silicaToAlumina: 8,
    alkaliMoles: 0.25,
    divalentMoles: 0.75,
  });
});

test('a glaze with no alumina has no silica to alumina ratio', () => {
  expect(calculateRatios({ SiO2: 2, CaO: 1 }).silicaToAlumina).toBeNull();
});
