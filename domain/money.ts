import { parseDecimalText, type DecimalErrorCode, type DecimalSeparator } from './decimalText';
import { MAX_MAJOR_UNITS } from './limits';

export interface MoneyFormat {
  /** The number of decimals of the currency: 0 for JPY, 2 for USD, 3 for KWD. */
  exponent: number;
  decimalSeparator: DecimalSeparator;
}

export type MoneyErrorCode = DecimalErrorCode | 'AMOUNT_TOO_MANY_DECIMALS' | 'AMOUNT_TOO_LARGE';

export type MoneyParseResult =
  { ok: true; minorUnits: number } | { ok: false; errorCode: MoneyErrorCode };

const MAX_AMOUNT_TEXT_LENGTH = 64;

/** A symbol (`$`, `R$`), an ISO code or a common abbreviation. The cent sign is not a major unit. */
const CURRENCY_MARK = String.raw`(?:[A-Z]{0,3}(?!¢)\p{Sc}|[A-Z]{3}|[Kk]r\.?|zł|Kč|円)`;
const LEADING_CURRENCY_MARK = new RegExp(`^([-−–]?)${CURRENCY_MARK}`, 'u');
const TRAILING_CURRENCY_MARK = new RegExp(`${CURRENCY_MARK}$`, 'u');

export function parseMoney(text: string, format: MoneyFormat): MoneyParseResult {
  const amountText = text.trim();
  if (amountText.length > MAX_AMOUNT_TEXT_LENGTH)
    return { ok: false, errorCode: 'AMOUNT_TOO_LARGE' };

  const numberText = amountText
    .replace(LEADING_CURRENCY_MARK, '$1')
    .replace(TRAILING_CURRENCY_MARK, '');
  if (amountText !== '' && !/\p{Nd}/u.test(numberText)) {
    return { ok: false, errorCode: 'NUMBER_MALFORMED' };
  }

  const decimal = parseDecimalText(numberText, format.decimalSeparator);
  if (!decimal.ok) return decimal;

  // `1200.00` is a valid yen amount, but `1.000` could be a mistyped thousand.
  const fractionDigits = /^0{1,2}$/.test(decimal.fractionDigits) ? '' : decimal.fractionDigits;
  if (fractionDigits.length > format.exponent) {
    return { ok: false, errorCode: 'AMOUNT_TOO_MANY_DECIMALS' };
  }

  const minorUnits = Number(decimal.integerDigits + fractionDigits.padEnd(format.exponent, '0'));
  if (minorUnits > getMaxMinorUnits(format.exponent)) {
    return { ok: false, errorCode: 'AMOUNT_TOO_LARGE' };
  }
  return { ok: true, minorUnits };
}

export function getMaxMinorUnits(exponent: number): number {
  return MAX_MAJOR_UNITS * 10 ** exponent;
}

/** Writes an amount with no symbol or grouping, such as `38.00`, for input fields and CSV. */
export function formatPlainAmount(minorUnits: number, format: MoneyFormat): string {
  const digits = String(Math.abs(minorUnits)).padStart(format.exponent + 1, '0');
  const markIndex = digits.length - format.exponent;
  const fraction = format.exponent === 0 ? '' : format.decimalSeparator + digits.slice(markIndex);
  return `${minorUnits < 0 ? '-' : ''}${digits.slice(0, markIndex)}${fraction}`;
}

/** The initial text of an amount field, which is blank if there is no amount. */
export function formatFieldAmount(minorUnits: number | null, format: MoneyFormat): string {
  return minorUnits === null ? '' : formatPlainAmount(minorUnits, format);
}
