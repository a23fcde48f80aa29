import type { MarketErrorCode } from '../services/errors/marketErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const MARKET_MESSAGES: ErrorMessages<MarketErrorCode> = {
  EVENT_CLOSED: 'This event is closed. Reopen it to make changes.',
};
