import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { describeFiring } from '../../../domain/firings';
import { useFiringDetailQuery } from '../../../hooks/firings/useFiringQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { UnloadForm } from './UnloadForm';

export function UnloadScreen({ navigation, route }: RootScreenProps<'Unload'>): ReactNode {
  const query = useFiringDetailQuery(route.params.firingId);
  return (
    <Screen>
      <StackHeader
        exit="close"
        title="Unload the kiln"
        subtitle={query.data && describeFiring(query.data.firing)}
      />
      <QueryView query={query} keepsDataOnError>
        {detail => <UnloadForm detail={detail} onUnloaded={() => navigation.goBack()} />}
      </QueryView>
    </Screen>
  );
}
