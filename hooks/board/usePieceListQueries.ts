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

export function usePieceCountQuery(filter: PieceFilter): QueryState<number> {
  return useServiceQuery(
    ['pieceListCount', filter],
    ({ database }) => countPieces(database, filter),
    {
      keepsPreviousData: true,
    },
  );
}

export function usePiecesByIdQuery(pieceIds: readonly string[]): QueryState<PieceSummary[]> {
  return useServiceQuery(['pieceListById', pieceIds], ({ database }) =>
    listPiecesById(database, pieceIds),
  );
}
