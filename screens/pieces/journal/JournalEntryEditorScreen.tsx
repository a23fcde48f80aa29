import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useJournalEntryValuesQuery } from '../../../hooks/journal/useJournalQueries';
import { usePieceDetailQuery } from '../../../hooks/pieces/usePieceDetailQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { JournalEntryForm } from './JournalEntryForm';

export function JournalEntryEditorScreen({
  route,
}: RootScreenProps<'JournalEntryEditor'>): ReactNode {
  const { pieceId, entryId } = route.params;
  const query = useJournalEntryValuesQuery(entryId);
  const pieceName = usePieceDetailQuery(pieceId).data?.name;
  return (
    <Screen>
      <StackHeader
        exit="close"
        title={entryId === undefined ? 'New entry' : 'Edit entry'}
        subtitle={pieceName}
      />
      <QueryView query={query} keepsDataOnError>
        {values => <JournalEntryForm pieceId={pieceId} entryId={entryId} initialValues={values} />}
      </QueryView>
    </Screen>
  );
}
