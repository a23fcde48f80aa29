import {
  getJournalEntryValues,
  type JournalEntryValues,
} from '../../services/journal/journalEntries';
import {
  listJournalPage,
  type JournalCursor,
  type JournalEntry,
} from '../../services/journal/listJournalPage';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useJournalQuery(pieceId: string): PagedQueryState<JournalEntry> {
  return usePagedServiceQuery<JournalEntry, JournalCursor>(
    ['journal', pieceId],
    (context, cursor) => listJournalPage(context, pieceId, cursor),
  );
}

/** The values of a saved entry, or blank values if `entryId` is undefined. */
export function useJournalEntryValuesQuery(
  entryId: string | undefined,
): QueryState<JournalEntryValues> {
  return useServiceQuery(['journalEntryValues', entryId], async context =>
    entryId === undefined ? { text: '', photos: [] } : getJournalEntryValues(context, entryId),
  );
}
