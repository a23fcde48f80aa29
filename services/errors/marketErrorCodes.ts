export type MarketErrorCode = 'EVENT_CLOSED';
