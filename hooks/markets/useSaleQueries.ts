import {
  getPieceMarketStates,
  type PieceMarketState,
} from '../../services/markets/pieceMarketStates';
import {
  getPieceSaleState,
  getSale,
  listEventSales,
  type PieceSaleState,
  type SaleSummary,
} from '../../services/sales/saleQueries';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useSaleQuery(saleId: string): QueryState<SaleSummary> {
  return useServiceQuery(['sale', saleId], ({ database }) => getSale(database, saleId));
}

export function useEventSalesQuery(eventId: string): QueryState<SaleSummary[]> {
  return useServiceQuery(['eventSales', eventId], ({ database }) =>
    listEventSales(database, eventId),
  );
}

export function usePieceSaleStateQuery(pieceId: string): QueryState<PieceSaleState> {
  return useServiceQuery(['pieceSaleState', pieceId], ({ database }) =>
    getPieceSaleState(database, pieceId),
  );
}

export function usePieceMarketStatesQuery(pieceIds: string[]): QueryState<PieceMarketState[]> {
  return useServiceQuery(['pieceMarketStates', pieceIds], ({ database }) =>
    getPieceMarketStates(database, pieceIds),
  );
}
