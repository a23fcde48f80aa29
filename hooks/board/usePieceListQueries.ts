import {
  countPieces,
  listPieces,
  listPiecesById,
  type PieceSummary,
} from '../../services/pieces/listPieces';
import { matchPieceFilter, type PieceFilter } from '../../services/pieces/pieceFilter';
import { listPieceGroupPage, type PieceGroup } from '../../services/pieces/pieceGroups';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function usePiecesQuery(filter: PieceFilter): PagedQueryState<PieceSummary> {
  return usePagedServiceQuery(['pieceList', filter], ({ database }, cursor) =>
    listPieces(database, filter, cursor),
  );
}

export function usePieceGroupsQuery(filter: PieceFilter): PagedQueryState<PieceGroup> {
  return usePagedServiceQuery(['pieceGroups', filter], ({ database }, cursor) =>
    listPieceGroupPage(database, matchPieceFilter(filter), cursor),
  );
}

export function useTotalPieceCountQuery(): QueryState<number> {
  return useServiceQuery(['pieceListCount', {}], ({ database }) => countPieces(database, {}));
}

/** A search brings its count with its first page. Any other filter is counted separately. */
export function useMatchingPieceCount(filter: PieceFilter): number | undefined {
  const { totalCount } = usePiecesQuery(filter);
  const countQuery = useServiceQuery(
    ['pieceListCount', filter],
    ({ database }) => countPieces(database, filter),
    { isEnabled: !filter.searchText, keepsPreviousData: true },
  );
  return totalCount ?? countQuery.data;
}

export function usePiecesByIdQuery(pieceIds: readonly string[]): QueryState<PieceSummary[]> {
  return useServiceQuery(['pieceListById', pieceIds], ({ database }) =>
    listPiecesById(database, pieceIds),
  );
}
