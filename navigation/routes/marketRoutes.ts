import type { ScreenComponents } from '../types';

export interface MarketParamList {
  EventDetail: { eventId: string };
  /** With no parameters, a new event. */
  EventEditor: { eventId: string } | undefined;
  AddStock: { eventId: string };
  Reconcile: { eventId: string };
  EventSummary: { eventId: string };
  SaleEditor: { saleId: string };
  /** Sells pieces, with or without an event. */
  RecordSale: { pieceIds: string[] };
}

export const MARKET_SCREENS: Partial<ScreenComponents<MarketParamList>> = {};
