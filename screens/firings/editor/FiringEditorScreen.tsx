import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useFiringEditorQuery } from '../../../hooks/firings/useFiringQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { FiringForm } from './FiringForm';

export function FiringEditorScreen({
  navigation,
  route,
}: RootScreenProps<'FiringEditor'>): ReactNode {
  const params = route.params ?? {};
  const query = useFiringEditorQuery(params);
  const isNew = params.firingId === undefined;

  function closeEditor(firingId: string): void {
    if (isNew) navigation.replace('FiringDetail', { firingId });
    else navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader exit="close" title={isNew ? 'New firing' : 'Edit firing'} />
      <QueryView query={query} keepsDataOnError>
        {state => (
          <FiringForm {...state} firingId={params.firingId ?? null} onSaved={closeEditor} />
        )}
      </QueryView>
    </Screen>
  );
}
