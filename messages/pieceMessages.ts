import type { PieceErrorCode } from '../services/errors/pieceErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const PIECE_MESSAGES: ErrorMessages<PieceErrorCode> = {
  BATCH_SIZE_OUT_OF_RANGE: 'Enter a number from 1 to 500.',
};
