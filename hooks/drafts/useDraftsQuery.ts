import { listDrafts, type DraftSummary } from '../../services/drafts/listDrafts';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useDraftsQuery(): QueryState<DraftSummary[]> {
  return useServiceQuery(['drafts'], listDrafts);
}
