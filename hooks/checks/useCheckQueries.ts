import type { CheckInput } from '../../domain/checks';
import { findPieceName, getCheckEditorValues } from '../../services/checks/checkEditorValues';
import {
  listChecks,
  listPieceChecks,
  type CheckCursor,
  type CheckStatus,
  type CheckSummary,
} from '../../services/checks/listChecks';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useChecksQuery(status: CheckStatus): PagedQueryState<CheckSummary> {
  return usePagedServiceQuery<CheckSummary, CheckCursor>(
    ['checks', status],
    ({ database }, cursor) => listChecks(database, status, cursor),
  );
}

export function usePieceChecksQuery(pieceId: string): QueryState<CheckSummary[]> {
  return useServiceQuery(['pieceChecks', pieceId], ({ database }) =>
    listPieceChecks(database, pieceId),
  );
}

export function useCheckEditorQuery(params: {
  checkId?: string;
  pieceId?: string;
}): QueryState<CheckInput> {
  return useServiceQuery(['checkEditor', params], context => getCheckEditorValues(context, params));
}

export function useCheckPieceNameQuery(pieceId: string | null): QueryState<string | null> {
  return useServiceQuery(['checkPieceName', pieceId], ({ database }) =>
    findPieceName(database, pieceId),
  );
}
