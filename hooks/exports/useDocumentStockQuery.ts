import { getDocumentStock, type DocumentStock } from '../../services/documents/documentStock';
import { useServiceQuery, type QueryState } from '../useServiceQuery';

export function useDocumentStockQuery(eventId: string): QueryState<DocumentStock> {
  return useServiceQuery(['documentStock', eventId], ({ database }) =>
    getDocumentStock(database, eventId),
  );
}
