import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { parseMoney, type MoneyErrorCode, type MoneyFormat } from './money';

// Forms and services share these schemas. Each issue's message is an error code.

export type InputErrorCode =
  'NAME_REQUIRED' | 'NAME_TOO_LONG' | 'NOTES_TOO_LONG' | 'DATE_INVALID' | MoneyErrorCode;

/** The phone's SQLite driver truncates text at a NUL character. */
const textSchema = z
  .string()
  .overwrite(text => text.replaceAll('\0', ''))
  .trim();

export const optionalNameSchema = textSchema.max(MAX_NAME_LENGTH, 'NAME_TOO_LONG');
export const nameSchema = optionalNameSchema.min(1, 'NAME_REQUIRED');
export const notesSchema = textSchema.max(MAX_NOTES_LENGTH, 'NOTES_TOO_LONG');
export const localDateSchema = z.iso.date('DATE_INVALID');

/** Converts typed text to minor units. */
export function createAmountSchema(format: MoneyFormat): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseMoney(text, format);
    if (result.ok) return result.minorUnits;
    context.addIssue(result.errorCode);
    return NaN;
  });
}

/** Converts typed text to minor units, and blank text to null. */
export function createOptionalAmountSchema(format: MoneyFormat): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(createAmountSchema(format).nullable());
}
