import {
  getFiring,
  listFirings,
  type FiringCursor,
  type FiringSummary,
} from '../../services/firings/listFirings';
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
