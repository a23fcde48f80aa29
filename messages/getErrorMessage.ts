import { ServiceError, type ErrorCode, type ErrorDetails } from '../services/errors/serviceError';
import { BACKUP_MESSAGES } from './backupMessages';
import { CATALOG_MESSAGES } from './catalogMessages';
import { CHECK_MESSAGES } from './checkMessages';
import { CHEMISTRY_MESSAGES } from './chemistryMessages';
import { COMMON_MESSAGES } from './commonMessages';
import type { ErrorMessages } from './errorMessages';
import { EXPORT_MESSAGES } from './exportMessages';
import { FIRING_MESSAGES } from './firingMessages';
import { GLAZE_MESSAGES } from './glazeMessages';
import { MARKET_MESSAGES } from './marketMessages';
import { PIECE_MESSAGES } from './pieceMessages';

const MESSAGES: ErrorMessages<ErrorCode> = {
  ...BACKUP_MESSAGES,
  ...CATALOG_MESSAGES,
  ...CHECK_MESSAGES,
  ...CHEMISTRY_MESSAGES,
  ...COMMON_MESSAGES,
  ...EXPORT_MESSAGES,
  ...FIRING_MESSAGES,
  ...GLAZE_MESSAGES,
  ...MARKET_MESSAGES,
  ...PIECE_MESSAGES,
};

const SAVE_FAILED_MESSAGE =
  'That couldn’t be saved, so nothing has changed. Check that your phone has free space, then try again.';

/** `code` is a string because it may be the message of a validation issue. */
export function getCodeMessage(code: string, details: ErrorDetails = {}): string {
  if (!(code in MESSAGES)) return 'Something here isn’t valid. Check it and try again.';
  const message = MESSAGES[code as ErrorCode];
  return typeof message === 'string' ? message : message(details);
}

/** `fallbackMessage` covers every error that is not a broken rule, such as a full disk. */
export function getErrorMessage(error: unknown, fallbackMessage = SAVE_FAILED_MESSAGE): string {
  return error instanceof ServiceError
    ? getCodeMessage(error.code, error.details)
    : fallbackMessage;
}
