import type { FiringErrorCode } from '../services/errors/firingErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const FIRING_MESSAGES: ErrorMessages<FiringErrorCode> = {
  FIRING_ALREADY_UNLOADED: 'This kiln has already been unloaded.',
};
