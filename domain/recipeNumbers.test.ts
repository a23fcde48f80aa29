import type { z } from 'zod';
import {
  createGramsSchema,
  createPercentSchema,
  formatGrams,
  formatPlainNumber,
} from './recipeNumbers';

/** Returns the parsed number, or the error code. */
function parseText(schema: z.ZodType<number, string>, text: string) {
  const result = schema.safeParse(text);
  return result.success ? result.data : result.error.issues[0]!.message;
}

describe.each(['.', ','] as const)('with the device separator "%s"', separator => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12,5 % ', 12.5],
    ['.5', 0.5],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['1,2500', 1.25],
    ['1250', 1250],
    ['', 'NUMBER_REQUIRED'],
    ['0', 'QUANTITY_ZERO'],
    ['-2', 'NUMBER_NEGATIVE'],
    ['1e2', 'NUMBER_MALFORMED'],
    ['0.00001', 'PERCENT_TOO_MANY_DECIMALS'],
    ['1000001', 'QUANTITY_TOO_LARGE'],
  ])('the percentage "%s" gives %s', (text, expected) => {
    expect(parseText(createPercentSchema(separator), text)).toBe(expected);
  });

  test.each([
    ['2500', 2500],
    ['2 500 g', 2500],
    ['62,5', 62.5],
    ['62.5g', 62.5],
    ['0.125', 'GRAMS_TOO_MANY_DECIMALS'],
    ['5 kg', 'NUMBER_MALFORMED'],
  ])('the weight "%s" gives %s', (text, expected) => {
    expect(parseText(createGramsSchema(separator), text)).toBe(expected);
  });

  test.each([0.0005, 0.125, 1.125, 47.3, 100, 1250])(
    '%d parses back from its field text',
    value => {
      expect(parseText(createPercentSchema(separator), formatPlainNumber(value, separator))).toBe(
        value,
      );
    },
  );
});

test.each([
  ['1.250', '.', 1.25],
  ['1,250', ',', 1.25],
  ['1,250', '.', 'PERCENT_AMBIGUOUS'],
  ['1.250', ',', 'PERCENT_AMBIGUOUS'],
] as const)(
  'the percentage "%s" with the device separator "%s" gives %s',
  (text, separator, expected) => {
    expect(parseText(createPercentSchema(separator), text)).toBe(expected);
  },
);

test.each([
  ['1,250', '.', 1250],
  ['1.250', ',', 1250],
  ['1.250', '.', 'GRAMS_TOO_MANY_DECIMALS'],
  ['1,250', ',', 'GRAMS_TOO_MANY_DECIMALS'],
] as const)(
  'the weight "%s" with the device separator "%s" gives %s',
  (text, separator, expected) => {
    expect(parseText(createGramsSchema(separator), text)).toBe(expected);
  },
);

test.each([
  [2500, 'en-US', '2,500 g'],
  [2500.5, 'de-DE', '2.500,5 g'],
  [0.125, 'en-US', '0.125 g'],
  [0.004, 'en-US', '0.004 g'],
])('%d grams in %s read "%s"', (grams, languageTag, expected) => {
  expect(formatGrams(grams, languageTag)).toBe(expected);
});
