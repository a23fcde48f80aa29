import fc from 'fast-check';
import pastedRecipes from '../test/fixtures/pastedRecipes.json';
import { parseRecipeText } from './recipeText';

const BASE = 'Custer 60\nSilica 40\n';

function toRows(amountsByMaterial: Record<string, number>) {
  return Object.entries(amountsByMaterial).map(([material, amount]) => ({ material, amount }));
}

// The fixture's expected results are model-labelled.
test.each(pastedRecipes)('handles the layout: $layout', ({ text, expected }) => {
  expect(parseRecipeText(text)).toMatchObject(
    typeof expected === 'string' ? { ok: false } : { ok: true, ...expected },
  );
});

test.each([
  ['CSV', 'Minspar 200,60\nFrit 3134,40'],
  ['quoted CSV with a header', '"Amount","Material"\n"60","Minspar 200"\n"40","Frit 3134"'],
  ['semicolons and decimal commas', 'Minspar 200;60,0\nFrit 3134;40,0'],
  ['Markdown', '| Material | % |\n|---|--:|\n| **Minspar 200** | 60 |\n| [Frit 3134](a.b) | 40 |'],
  ['a numbered list', '1. Minspar 200: 60%\n2. Frit 3134: 40%'],
  ['a column of row numbers', '1\tMinspar 200\t60\n2\tFrit 3134\t40'],
  ['batch weights before percentages', 'Minspar 200  3000  60\nFrit 3134  2000  40'],
  ['a running total', 'Minspar 200\t60\t60\nFrit 3134\t40\t100'],
  ['a cost column', 'Material\tCost\tAmount\nMinspar 200\t1.2\t60\nFrit 3134\t7.5\t40'],
  ['each cell on its own line', 'Minspar 200\n60\nFrit 3134\n40'],
  ['each amount above its material', '60%\nMinspar 200\n40%\nFrit 3134'],
  ['spaced dot leaders', 'Minspar 200 . . . . 60 %\nFrit 3134 . . . . 40'],
  ['a hyphen with no spaces', 'Minspar 200-60\nFrit 3134-40'],
  ['one line with no separators', 'Minspar 200 60 Frit 3134 40'],
  ['one line with a title', 'Cone 6 clear: 60 Minspar 200 and 40 Frit 3134'],
  ['a title that ends in a number', 'Rutile Blue 2\nMinspar 200 60\nFrit 3134 40'],
  ['a title that is a material', 'Albany Slip\nMinspar 200 60\nFrit 3134 40'],
  ['invisible and full-width characters', '\ufeffMinspar\u00a0200 ６０\rFrit 3134\u200b 40'],
  ['an analysis below', 'Minspar 200 60\nFrit 3134 40\nCaO 0.7\nAl2O3 0.4\nSiO2 3.7'],
])('reads %s', (_, text) => {
  expect(parseRecipeText(text)).toMatchObject({
    ingredients: toRows({ 'Minspar 200': 60, 'Frit 3134': 40 }),
    additions: [],
  });
});

test.each(['G-200', 'Silica 325', 'Flint 200 mesh', 'Tile 6', '6 Tile', 'Stain 6600', 'Spar 44'])(
  'keeps the number in %s on either side of the amount',
  material => {
    const expected = { ingredients: toRows({ Whiting: 80, [material]: 20 }) };

    expect(parseRecipeText(`Whiting 80\n${material} 20`)).toMatchObject(expected);
    expect(parseRecipeText(`80 Whiting\n20 ${material}`)).toMatchObject(expected);
  },
);

test.each([
  ['a thousands comma', 'Custer 1,900 g\nSilica 700 g', 1900, 700],
  ['a thousands point', 'Custer 1.900\nSilica 700,5', 1900, 700.5],
  ['a thousands space', 'Custer 1 900 g\nSilica 700 g', 1900, 700],
  ['three decimals that total 100', 'Custer 60,125\nSilica 39,875', 60.125, 39.875],
  ['kilograms beside grams', 'Custer 1.9 kg\nSilica 700 g', 1900, 700],
  ['fractions', 'Custer 33½\nSilica 66 1/2', 33.5, 66.5],
])('converts %s', (_, text, Custer, Silica) => {
  expect(parseRecipeText(text)).toMatchObject({ ingredients: toRows({ Custer, Silica }) });
});

test.each([
  `${BASE}Colourants:\nRutile 3`,
  `${BASE}Add 3% Rutile`,
  `${BASE}For tan add: Rutile 3`,
  `${BASE}Rutile +3`,
  `${BASE}➕ Rutile 3`,
  `${BASE}-----\n100\nRutile 3`,
  `${BASE}Note: sieve twice\nAdd: Rutile 3`,
  'Custer 60, Silica 40, plus Rutile 3',
  'material,amount,is_additional\nCuster,60,false\nSilica,40,false\nRutile,3,true',
])('finds the addition in %j', text => {
  expect(parseRecipeText(text)).toMatchObject({
    ingredients: toRows({ Custer: 60, Silica: 40 }),
    additions: toRows({ Rutile: 3 }),
  });
});

test('keeps a phrase that describes the material in a table', () => {
  expect(parseRecipeText('Feldspar from the old bag\t300\nSilica\t200')).toMatchObject({
    ingredients: toRows({ 'Feldspar from the old bag': 300, Silica: 200 }),
  });
});

test('converts a percentage on top of a weighed base to a weight', () => {
  expect(parseRecipeText('Custer 3000 g\nSilica 2000 g\nAdd 2% Rutile')).toMatchObject({
    additions: toRows({ Rutile: 100 }),
  });
});

test.each([
  'Fire to cone 6',
  '^10 reduction',
  '1222 C',
  'Hold 15 min',
  'Specific gravity: 1.45',
  'Water 80',
  'Add water to 1.45',
  'Try rutile 4',
  'https://example.org/recipes/2878',
  'Rutile 0',
])('returns "%s" as an ignored line', line => {
  expect(parseRecipeText(BASE + line)).toEqual({
    ok: true,
    ingredients: toRows({ Custer: 60, Silica: 40 }),
    additions: [],
    ignoredLines: [line],
  });
});

test('returns the remark after an amount as an ignored line', () => {
  expect(parseRecipeText('Custer 60\nSilica 40 (sieved)')).toMatchObject({
    ingredients: toRows({ Custer: 60, Silica: 40 }),
    ignoredLines: ['Silica: (sieved)'],
  });
});

test('takes no addition from advice in the notes', () => {
  expect(parseRecipeText(`${BASE}Notes\nAdd 2% bentonite if it settles`)).toMatchObject({
    additions: [],
  });
});

const FRAGMENTS = [
  ...['Silica', 'Frit', '3134', 'OM-4', 'Total', 'Add', 'cone', 'or', 'for blue', 'Material'],
  ...['Amount', '0', '1,250', '27.5', '.4', '99999999', '½', '%', 'g', 'kg', 'constructor'],
  ...[' ', ' ', '\n', '\n', '\t', ',', ';', '|', ':', '+', '-', '(', ')', '"', '...'],
];
const recipeLikeText = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 40, size: 'max' })
  .map(fragments => fragments.join(''));
const anyText = fc.oneof(recipeLikeText, fc.string({ unit: 'binary' }));
const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 2000 };

test('never throws', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(() => parseRecipeText(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns only named rows with positive amounts', () => {
  fc.assert(
    fc.property(recipeLikeText, text => {
      const result = parseRecipeText(BASE + text);
      const rows = result.ok ? [...result.ingredients, ...result.additions] : [];
      expect(rows.filter(row => row.material === '' || !(row.amount > 0))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
