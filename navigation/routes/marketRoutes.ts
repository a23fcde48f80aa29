import { EventDetailScreen } from '../../screens/markets/events/EventDetailScreen';
import { EventEditorScreen } from '../../screens/markets/events/EventEditorScreen';
import { EventSummaryScreen } from '../../screens/markets/reconcile/EventSummaryScreen';
import { ReconcileScreen } from '../../screens/markets/reconcile/ReconcileScreen';
import { RecordSaleScreen } from '../../screens/markets/saleForms/RecordSaleScreen';
import { SaleEditorScreen } from '../../screens/markets/saleForms/SaleEditorScreen';
import { AddStockScreen } from '../../screens/markets/stock/AddStockScreen';
import type { ScreenComponents } from '../types';

export interface MarketParamList {
  EventDetail: { eventId: string };
  /** With no parameters, a new event. */
  EventEditor: { eventId: string } | undefined;
  AddStock: { eventId: string };
  Reconcile: { eventId: string };
  EventSummary: { eventId: string };
  SaleEditor: { saleId: string };
  /** Sells pieces, with or without an event. `eventId` preselects one. */
  RecordSale: { pieceIds: string[]; eventId?: string };
}

export const MARKET_SCREENS: ScreenComponents<MarketParamList> = {
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  AddStock: AddStockScreen,
  Reconcile: ReconcileScreen,
  EventSummary: EventSummaryScreen,
  SaleEditor: SaleEditorScreen,
  RecordSale: RecordSaleScreen,
};
