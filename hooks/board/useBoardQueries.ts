import { countPiecesByStage, listStageCards } from '../../services/board/boardQueries';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useStagePieceCountsQuery(): QueryState<Record<string, number>> {
  return useServiceQuery(['boardPieceCounts'], ({ database }) => countPiecesByStage(database));
}

export function useStageCardsQuery(stageId: string): PagedQueryState<PieceGroup> {
  return usePagedServiceQuery(['boardCards', stageId], ({ database }, cursor) =>
    listStageCards(database, stageId, cursor),
  );
}
