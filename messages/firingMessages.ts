import type { FiringErrorCode } from '../services/errors/firingErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const FIRING_MESSAGES: ErrorMessages<FiringErrorCode> = {
  FIRING_ALREADY_UNLOADED: 'This kiln has already been unloaded.',
  PIECE_ALREADY_IN_FIRING: 'This piece is already in that firing.',
  PIECE_IN_OTHER_FIRING: ({ pieceName }) =>
    `${pieceName} is in another kiln. Unload that firing, or take the piece out of it first.`,
};
