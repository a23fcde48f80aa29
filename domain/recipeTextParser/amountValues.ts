import { parseDecimalText, type DecimalSeparator } from '../decimalText';
import { MAX_QUANTITY } from '../recipeNumbers';
import { isTotalValid, MAX_PERCENT_DECIMALS, sumPercents } from '../recipes';
import { RecipeTextError } from './recipeTextError';
import type { AmountText, AmountUnit, Token } from './tokens';

export interface AmountRow extends AmountText {
  material: string;
  line: string;
}

export interface ParsedRow {
  material: string;
  amount: number;
}

const GRAMS_PER_UNIT: Partial<Record<AmountUnit, number>> = {
  g: 1,
  kg: 1000,
  lb: 453.59237,
  oz: 28.349523,
};

/** `1,250` and `1.250` mean either 1250 or 1.25. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_NUMBER = /([.,])(?:\d{1,2}|\d{4,})$|^0?([.,])\d/;

/** A base with a total in this range is percentages, whether or not it adds up exactly. */
const PERCENT_TOTAL_RANGE = { min: 90, max: 110 };

/** Returns NaN for malformed digits. */
function parseNumber(digits: string, separator: DecimalSeparator): number {
  const result = parseDecimalText(digits, separator);
  return result.ok ? Number(`${result.integerDigits}.${result.fractionDigits}`) : NaN;
}

/** A token's value for comparing layouts, before the text's decimal separator is known. */
export function estimateValue(token: Token | undefined): number {
  return parseNumber(token?.amount?.digits ?? '', '.');
}

/** Converts the amounts to numbers in one unit. */
export function convertAmounts(
  baseRows: readonly AmountRow[],
  additionRows: readonly AmountRow[],
): { ingredients: ParsedRow[]; additions: ParsedRow[] } {
  const rows = [...baseRows, ...additionRows];
  const volumeRow = rows.find(row => row.unit === 'volume');
  if (volumeRow) throw new RecipeTextError('RECIPE_TEXT_VOLUME_UNIT', volumeRow.line);

  const separator = inferDecimalSeparator(baseRows, rows);
  const baseUnit = baseRows.find(row => row.unit)?.unit;
  const hasSeveralWeightUnits = new Set(rows.map(row => row.unit).filter(isWeightUnit)).size > 1;

  function convertRow(row: AmountRow, factor: number | undefined): ParsedRow {
    if (factor === undefined) throw new RecipeTextError('RECIPE_TEXT_MIXED_UNITS', row.line);
    const amount = Number(
      (parseNumber(row.digits, separator) * factor).toFixed(MAX_PERCENT_DECIMALS),
    );
    if (Number.isNaN(amount) || amount > MAX_QUANTITY) {
      throw new RecipeTextError('RECIPE_TEXT_AMOUNT_INVALID', row.line);
    }
    return { material: row.material, amount };
  }

  function findUnitFactor({ unit }: AmountRow): number | undefined {
    if (hasSeveralWeightUnits) return unit && GRAMS_PER_UNIT[unit];
    return unit === undefined || baseUnit === undefined || unit === baseUnit ? 1 : undefined;
  }

  const ingredients = baseRows.map(row => convertRow(row, findUnitFactor(row)));
  const baseTotal = sumPercents(ingredients.map(row => row.amount));
  const isPercentTotal =
    baseTotal >= PERCENT_TOTAL_RANGE.min && baseTotal <= PERCENT_TOTAL_RANGE.max;
  const isPercentBase = baseUnit === '%' || (!isWeightUnit(baseUnit) && isPercentTotal);
  // `2%` on top of a 5,000 g base is 100 g.
  const percentFactor = isPercentBase ? 1 : baseTotal / 100;
  const additions = additionRows.map(row =>
    convertRow(row, row.unit === '%' ? percentFactor : findUnitFactor(row)),
  );
  return { ingredients, additions };
}

function isWeightUnit(unit: AmountUnit | undefined): boolean {
  return unit !== undefined && unit in GRAMS_PER_UNIT;
}

/** Decides what `1,250` means from the other amounts, and throws if they do not show it. */
function inferDecimalSeparator(
  baseRows: readonly AmountRow[],
  rows: readonly AmountRow[],
): DecimalSeparator {
  const ambiguousRow = rows.find(row => AMBIGUOUS_NUMBER.test(row.digits));
  if (!ambiguousRow) return '.';

  const [mark, otherMark] = ambiguousRow.digits.includes(',')
    ? ([',', '.'] as const)
    : (['.', ','] as const);
  const decimalMarks = rows.map(row => DECIMAL_NUMBER.exec(row.digits)?.[0] ?? '').join('');
  if (decimalMarks.includes(mark)) return mark;
  if (isTotalValid(sumPercents(baseRows.map(row => parseNumber(row.digits, mark))))) return mark;
  if (ambiguousRow.unit === '%' || ambiguousRow.unit === 'kg') return mark;
  if (decimalMarks.includes(otherMark)) return otherMark;

  const plainRows = baseRows.filter(row => !AMBIGUOUS_NUMBER.test(row.digits));
  // With no other kind of number in the base, both readings give the same proportions.
  if (plainRows.length === 0) return ambiguousRow.unit === 'g' ? otherMark : '.';
  const isBatch = plainRows.some(row => parseNumber(row.digits, mark) >= 100);
  if (isBatch && baseRows.includes(ambiguousRow)) return otherMark;
  throw new RecipeTextError('RECIPE_TEXT_SEPARATOR_AMBIGUOUS', ambiguousRow.line);
}
