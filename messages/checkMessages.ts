import type { CheckErrorCode } from '../services/errors/checkErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const CHECK_MESSAGES: ErrorMessages<CheckErrorCode> = {
  CHECK_TITLE_REQUIRED: 'Say what to check.',
  CHECK_PIECE_DELETED: 'The piece for this check has been deleted.',
};
