import type { ScreenComponents } from '../types';

export interface MarketParamList {
  EventDetail: { eventId: string };
  /** Sells pieces, with or without an event. */
  RecordSale: { pieceIds: string[] };
}

export const MARKET_SCREENS: Partial<ScreenComponents<MarketParamList>> = {};
