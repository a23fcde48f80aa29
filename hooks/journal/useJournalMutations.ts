import {
  addJournalEntry,
  deleteJournalEntry,
  updateJournalEntry,
  type JournalEntryValues,
} from '../../services/journal/journalEntries';
import { useServiceMutation, type ServiceMutation } from '../useServiceMutation';

/** Updates the entry `entryId`, or adds one to the piece if it is undefined. */
export function useSaveJournalEntryMutation(
  pieceId: string,
  entryId: string | undefined,
): ServiceMutation<JournalEntryValues> {
  return useServiceMutation(
    async (context, values) => {
      if (entryId === undefined) await addJournalEntry(context, { ...values, pieceId });
      else await updateJournalEntry(context, { ...values, entryId });
    },
    { errorDisplay: 'inline' },
  );
}

export function useDeleteJournalEntryMutation(): ServiceMutation<string> {
  return useServiceMutation(deleteJournalEntry, {
    failureMessage: 'The entry couldn’t be deleted. Try again.',
  });
}
