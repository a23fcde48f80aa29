import type { ExportErrorCode } from '../services/errors/exportErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const EXPORT_MESSAGES: ErrorMessages<ExportErrorCode> = {
  DOCUMENT_FAILED: 'The document couldn’t be made. Try again.',
};
