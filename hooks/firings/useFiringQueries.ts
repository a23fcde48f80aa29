import type { FiringType } from '../../domain/firings';
import {
  listConeWarnings,
  type ConeWarning,
  type FiringLoad,
} from '../../services/firings/coneWarnings';
import {
  getFiringDetail,
  getFiringEditorState,
  type FiringDetail,
  type FiringEditorState,
} from '../../services/firings/firingDetail';
import {
  getFiring,
  listFirings,
  type FiringCursor,
  type FiringSummary,
} from '../../services/firings/listFirings';
import {
  listGroupsOfPieces,
  listLoadableGroups,
  listWaitingPieceIds,
  type LoadablePiecesFilter,
} from '../../services/firings/loadablePieces';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useFiringsQuery(): PagedQueryState<FiringSummary> {
  return usePagedServiceQuery<FiringSummary, FiringCursor>(['firings'], ({ database }, cursor) =>
    listFirings(database, cursor),
  );
}

/** Loads nothing while `firingId` is null. */
export function useFiringQuery(firingId: string | null): QueryState<FiringSummary> {
  return useServiceQuery(
    ['firing', firingId],
    ({ database }) => getFiring(database, firingId ?? ''),
    {
      isEnabled: firingId !== null,
    },
  );
}

export function useFiringDetailQuery(firingId: string): QueryState<FiringDetail> {
  return useServiceQuery(['firingDetail', firingId], ({ database }) =>
    getFiringDetail(database, firingId),
  );
}

export function useFiringEditorQuery(params: {
  firingId?: string;
  pieceIds?: string[];
}): QueryState<FiringEditorState> {
  return useServiceQuery(['firingEditor', params], context =>
    getFiringEditorState(context, params),
  );
}

export function useLoadableGroupsQuery(filter: LoadablePiecesFilter): PagedQueryState<PieceGroup> {
  return usePagedServiceQuery<PieceGroup>(['loadableGroups', filter], ({ database }, cursor) =>
    listLoadableGroups(database, filter, cursor),
  );
}

export function useWaitingPieceIdsQuery(
  type: FiringType,
  firingId: string | null,
): QueryState<string[]> {
  return useServiceQuery(['waitingPieceIds', type, firingId], ({ database }) =>
    listWaitingPieceIds(database, { type, firingId }),
  );
}

export function useLoadGroupsQuery(pieceIds: string[]): QueryState<PieceGroup[]> {
  return useServiceQuery(
    ['loadGroups', pieceIds],
    ({ database }) => listGroupsOfPieces(database, pieceIds),
    {
      keepsPreviousData: true,
    },
  );
}

export function useConeWarningsQuery(load: FiringLoad): QueryState<ConeWarning[]> {
  return useServiceQuery(
    ['coneWarnings', load],
    ({ database }) => listConeWarnings(database, load),
    {
      keepsPreviousData: true,
    },
  );
}
