import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useEditorStateQuery } from '../../../hooks/drafts/useEditorSession';
import type { RootScreenProps } from '../../../navigation/types';
import { PieceForm } from './PieceForm';

export function PieceEditorScreen({ route }: RootScreenProps<'PieceEditor'>): ReactNode {
  const target = route.params ?? {};
  const query = useEditorStateQuery(route.key, target);

  // Once loaded, the form draws the header, which then shows the state of the draft.
  return (
    <Screen>
      {query.data === undefined && <StackHeader title="Piece" exit="close" />}
      <QueryView query={query} keepsDataOnError>
        {state => <PieceForm loadedState={state} />}
      </QueryView>
    </Screen>
  );
}
