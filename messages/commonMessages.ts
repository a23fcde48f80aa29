import { MAX_MAJOR_UNITS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../domain/limits';
import type { CommonErrorCode } from '../services/errors/commonErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const COMMON_MESSAGES: ErrorMessages<CommonErrorCode> = {
  NAME_REQUIRED: 'Enter a name.',
  NAME_TOO_LONG: `Keep it to ${MAX_NAME_LENGTH} characters or fewer.`,
  NOTES_TOO_LONG: () => `Keep it to ${MAX_NOTES_LENGTH.toLocaleString()} characters or fewer.`,
  DATE_INVALID: 'Choose a date.',
  NUMBER_REQUIRED: 'Enter an amount.',
  NUMBER_NEGATIVE: 'This can’t be less than zero.',
  NUMBER_MALFORMED: 'This isn’t a number. Use digits and at most one decimal mark.',
  AMOUNT_TOO_MANY_DECIMALS: 'This has more decimals than your currency uses.',
  AMOUNT_TOO_LARGE: () => `The largest amount is ${MAX_MAJOR_UNITS.toLocaleString()}.`,
  RECORD_NOT_FOUND: 'This has been deleted from your studio.',
  DATABASE_FROM_NEWER_VERSION:
    'Your records were saved by a newer version of Wareboard. Update the app to open them.',
  PIECE_HAS_SALE: ({ pieceName }) => `${pieceName} has been sold. Delete its sale to move it.`,
};
