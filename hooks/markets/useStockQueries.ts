import {
  countAvailablePieces,
  getEventStock,
  getSellableGroups,
  getUnsoldStock,
  listAvailableGroups,
  listStockCoverFileNames,
  type EventStock,
  type SellableGroups,
  type UnsoldStock,
} from '../../services/markets/stockQueries';
import type { PieceFilter } from '../../services/pieces/pieceFilter';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useEventStockQuery(eventId: string): QueryState<EventStock> {
  return useServiceQuery(['eventStock', eventId], ({ database }) =>
    getEventStock(database, eventId),
  );
}

export function useUnsoldStockQuery(eventId: string): QueryState<UnsoldStock> {
  return useServiceQuery(['unsoldStock', eventId], ({ database }) =>
    getUnsoldStock(database, eventId),
  );
}

export function useStockCoversQuery(eventId: string): QueryState<string[]> {
  return useServiceQuery(['stockCovers', eventId], ({ database }) =>
    listStockCoverFileNames(database, eventId),
  );
}

export function useSellableGroupsQuery(
  eventId: string,
  searchText: string,
): QueryState<SellableGroups> {
  return useServiceQuery(
    ['sellableGroups', eventId, searchText],
    ({ database }) => getSellableGroups(database, { eventId, searchText }),
    { keepsPreviousData: true },
  );
}

export function useAvailableGroupsQuery(filter: PieceFilter): PagedQueryState<PieceGroup> {
  return usePagedServiceQuery<PieceGroup>(['availableGroups', filter], ({ database }, cursor) =>
    listAvailableGroups(database, filter, cursor),
  );
}

export function useAvailableCountQuery(filter: PieceFilter): QueryState<number> {
  return useServiceQuery(
    ['availableCount', filter],
    ({ database }) => countAvailablePieces(database, filter),
    { keepsPreviousData: true },
  );
}
