export type DecimalSeparator = '.' | ',';

export type DecimalErrorCode = 'NUMBER_REQUIRED' | 'NUMBER_NEGATIVE' | 'NUMBER_MALFORMED';

export type DecimalParseResult =
  | { ok: true; integerDigits: string; fractionDigits: string }
  | { ok: false; errorCode: DecimalErrorCode };

/** Thousands groups with one repeated separator, in Western (1,234,567) or Indian (12,34,567) style. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const PLAIN_INTEGER = /^\d*$/;

/** Maps the characters of full-width, Arabic and Persian keypads to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/’/g, "'")
    .trim();
}

/**
 * Splits a typed non-negative number into its digits, with no floating-point step. Either `.` or
 * `,` may mark the decimals. `decimalSeparator` decides only the ambiguous form `1,234`.
 */
export function parseDecimalText(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalParseResult {
  const numberText = normalizeCharacters(text);
  if (numberText === '') return { ok: false, errorCode: 'NUMBER_REQUIRED' };
  if (/^[-−–]\s*[.,]?\d/.test(numberText)) return { ok: false, errorCode: 'NUMBER_NEGATIVE' };

  const markIndex = findDecimalMarkIndex(numberText, decimalSeparator);
  const integerText = numberText.slice(0, markIndex);
  const fractionDigits = numberText.slice(markIndex + 1);
  const groupSeparator = GROUPED_INTEGER.exec(integerText)?.[1];
  const isIntegerValid =
    groupSeparator === undefined
      ? PLAIN_INTEGER.test(integerText)
      : groupSeparator !== numberText[markIndex];

  if (!isIntegerValid || !PLAIN_INTEGER.test(fractionDigits) || !/\d/.test(numberText)) {
    return { ok: false, errorCode: 'NUMBER_MALFORMED' };
  }
  return { ok: true, integerDigits: integerText.replace(/\D/g, '') || '0', fractionDigits };
}

/** Returns the index of the decimal mark, or `numberText.length` if the number is whole. */
function findDecimalMarkIndex(numberText: string, decimalSeparator: DecimalSeparator): number {
  const lastMarkIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const isOnlyDeviceSeparator = numberText.split(decimalSeparator).length === 2;
  const isGroupedInteger = GROUPED_INTEGER.test(numberText) && !isOnlyDeviceSeparator;
  return lastMarkIndex === -1 || isGroupedInteger ? numberText.length : lastMarkIndex;
}
