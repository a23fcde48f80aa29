import type { GlazeErrorCode } from '../services/errors/glazeErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const GLAZE_MESSAGES: ErrorMessages<GlazeErrorCode> = {
  VERSION_IN_USE: 'This version is in use, so it can’t be changed.',
};
