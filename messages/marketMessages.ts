import type { MarketErrorCode } from '../services/errors/marketErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const MARKET_MESSAGES: ErrorMessages<MarketErrorCode> = {
  EVENT_CLOSED: 'This event is closed. Reopen it to make changes.',
  EVENT_ENDS_BEFORE_START: 'The last day can’t be before the first.',
  BASKET_EMPTY: 'Add something to the basket first.',
  BASKET_REPEATS_PIECE: 'The same piece is in the basket twice. Take one out.',
  PIECE_ALREADY_SOLD: ({ pieceName }) => `${pieceName} has already been sold.`,
  PIECE_AT_OTHER_EVENT: ({ pieceName, eventName }) =>
    `${pieceName} is in the stock for ${eventName}. Remove it from there first.`,
  PIECE_NOT_FINISHED: ({ pieceName }) =>
    `${pieceName} isn’t a finished piece, so it can’t go to an event.`,
};
