import { MAX_BATCH_SIZE, MAX_PHOTOS_PER_PIECE } from '../domain/limits';
import type { PieceErrorCode } from '../services/errors/pieceErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const PIECE_MESSAGES: ErrorMessages<PieceErrorCode> = {
  BATCH_SIZE_OUT_OF_RANGE: `Enter a whole number from 1 to ${MAX_BATCH_SIZE}.`,
  TOO_MANY_PHOTOS: `Keep it to ${MAX_PHOTOS_PER_PIECE} photos or fewer.`,
  JOURNAL_ENTRY_EMPTY: 'Add a photo or write a note.',
  JOURNAL_ENTRY_READ_ONLY: 'Stage changes and firings are written for you, and can’t be changed.',
};
