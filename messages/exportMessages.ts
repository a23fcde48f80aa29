import type { ExportErrorCode } from '../services/errors/exportErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const EXPORT_MESSAGES: ErrorMessages<ExportErrorCode> = {
  DOCUMENT_HAS_NO_STOCK: 'This event has no unsold stock to print.',
};

export const CSV_FAILED_MESSAGE =
  'The spreadsheet couldn’t be made. Check that your phone has free space, then try again.';

export const DOCUMENT_FAILED_MESSAGE =
  'The PDF couldn’t be made. Check that your phone has free space, then try again.';
