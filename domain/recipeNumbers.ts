import { z } from 'zod';
import { parseDecimalText, type DecimalSeparator } from './decimalText';
import { MAX_PERCENT_DECIMALS } from './recipes';

export type RecipeNumberErrorCode =
  | 'QUANTITY_ZERO'
  | 'QUANTITY_TOO_LARGE'
  | 'PERCENT_AMBIGUOUS'
  | 'PERCENT_TOO_MANY_DECIMALS'
  | 'GRAMS_TOO_MANY_DECIMALS';

/** It bounds percent fields too, because they may hold weights until the recipe is scaled. */
export const MAX_QUANTITY = 1_000_000;
const MAX_GRAMS_DECIMALS = 2;

export const quantitySchema = z
  .number('NUMBER_MALFORMED')
  .positive('QUANTITY_ZERO')
  .max(MAX_QUANTITY, 'QUANTITY_TOO_LARGE');

/**
 * Converts a typed percentage. `1,250` on a device that writes `1.25` is refused: it could be a
 * decimal comma, or a weight that is about to be scaled.
 */
export function createPercentSchema(separator: DecimalSeparator): z.ZodType<number, string> {
  const ambiguousPattern = separator === '.' ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}\.\d{3}$/;
  return z
    .string()
    .overwrite(text => text.normalize('NFKC').replace(/%\s*$/, '').trim())
    .refine(text => !ambiguousPattern.test(text), 'PERCENT_AMBIGUOUS')
    .pipe(createDecimalSchema(separator, MAX_PERCENT_DECIMALS, 'PERCENT_TOO_MANY_DECIMALS'));
}

/** Converts a typed weight. With two decimals at most, `1,250` is either 1250 g or an error. */
export function createGramsSchema(separator: DecimalSeparator): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(text => text.replace(/g\s*$/i, ''))
    .pipe(createDecimalSchema(separator, MAX_GRAMS_DECIMALS, 'GRAMS_TOO_MANY_DECIMALS'));
}

function createDecimalSchema(
  separator: DecimalSeparator,
  maxDecimals: number,
  tooManyDecimalsCode: RecipeNumberErrorCode,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const decimal = parseDecimalText(text, separator);
      if (decimal.ok && decimal.fractionDigits.length <= maxDecimals) {
        return Number(`${decimal.integerDigits}.${decimal.fractionDigits}`);
      }
      context.addIssue(decimal.ok ? tooManyDecimalsCode : decimal.errorCode);
      return NaN;
    })
    .pipe(quantitySchema);
}

/** Writes a number with no grouping, such as `12,5`, so that it parses back to the same value. */
export function formatPlainNumber(value: number, separator: DecimalSeparator): string {
  return String(Number(value.toFixed(MAX_PERCENT_DECIMALS))).replace('.', separator);
}

/** `2,000 g`. A weight under a gram keeps three significant digits, so that no row reads as zero. */
export function formatGrams(grams: number, languageTag: string): string {
  const options = grams < 1 ? { maximumSignificantDigits: 3 } : { maximumFractionDigits: 2 };
  return `${new Intl.NumberFormat(languageTag, options).format(grams)} g`;
}
