import { findRefusedLine, parseRecipeText } from './recipeText';

const BASE = 'Custer 60\nSilica 40\n';

test.each([
  ['EMPTY', ' \n '],
  ['NO_ROWS', 'See you on Friday at 6'],
  ['NO_BASE', '+ Rutile 3\n+ Tin oxide 2'],
  ['SEVERAL_RECIPES', BASE + BASE],
  ['SEVERAL_RECIPES', `${BASE}Total 100\nWhiting 50\nEPK 50`],
  ['ALTERNATIVES', `${BASE}Add cobalt carb 1 or copper carb 3`],
  ['ALTERNATIVES', `${BASE}Blue:\nCobalt carb 1\nGreen:\nCopper carb 3`],
  ['ALTERNATIVES', `${BASE}Add 1% cobalt for blue\nAdd 3% copper for green`],
  ['AMOUNT_MISSING', `${BASE}Frit 3134`],
  ['AMOUNT_MISSING', 'Custer 40\nSilica 325\nEPK 30'],
  ['AMOUNT_MISSING', 'Custer 40\nWood ash\nEPK 30'],
  ['AMOUNT_MISSING', 'Custer 40, Silica, EPK 30'],
  ['AMOUNT_MISSING', 'Feldspar from the old bag 3000 g\nSilica 2000 g'],
  ['AMOUNT_RANGE', `${BASE}Add rutile 3-5%`],
  ['AMOUNT_INVALID', `${BASE}Whiting 2O`],
  ['AMOUNT_INVALID', `${BASE}Whiting -5`],
  ['AMOUNT_INVALID', `${BASE}Whiting 1.2.3`],
  ['AMOUNT_INVALID', `${BASE}Whiting\tn/a`],
  ['AMOUNT_INVALID', `${BASE}Whiting 99999999`],
  ['AMOUNT_AMBIGUOUS', 'Custer\t60\t50\nSilica\t40\t50'],
  ['AMOUNT_AMBIGUOUS', 'Custer 60\nSilica 40 35'],
  ['AMOUNT_AMBIGUOUS', '20 Frit 169\n80 Spar 44'],
  ['SEPARATOR_AMBIGUOUS', 'Custer 1,250\nSilica 30'],
  ['MIXED_UNITS', 'Custer 60%\nSilica 400 g'],
  ['VOLUME_UNIT', '2 cups Custer\n1 cup Silica'],
])('refuses with RECIPE_TEXT_%s: %j', (cause, text) => {
  expect(parseRecipeText(text)).toEqual({ ok: false, errorCode: `RECIPE_TEXT_${cause}` });
});

test('accepts 20,000 characters', () => {
  expect(parseRecipeText(BASE.padEnd(20_000, 'x')).ok).toBe(true);
});

test('refuses 20,001 characters', () => {
  expect(parseRecipeText(BASE.padEnd(20_001, 'x'))).toEqual({
    ok: false,
    errorCode: 'RECIPE_TEXT_TOO_LONG',
  });
});

test('refuses more rows than the editor holds', () => {
  const lines = Array.from({ length: 101 }, (_, index) => `Frit ${3000 + index} 1`);

  expect(parseRecipeText(lines.join('\n'))).toEqual({
    ok: false,
    errorCode: 'RECIPE_TEXT_TOO_MANY_ROWS',
  });
});

test('findRefusedLine returns the line that caused the refusal', () => {
  expect(findRefusedLine(`${BASE}• Rutile 3-5\nCone 6`)).toBe('• Rutile 3-5');
});
