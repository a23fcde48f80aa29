import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { GroupedList } from '../../components/display/GroupedList';
import { FiringListRow } from '../../components/firings/FiringListRow';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useFiringsQuery } from '../../hooks/firings/useFiringQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { RootScreenProps } from '../../navigation/types';

export function FiringsScreen({ navigation }: RootScreenProps<'Firings'>): ReactNode {
  const query = useFiringsQuery();
  const bottomInset = useBottomInset();
  const openEditor = (): void => navigation.navigate('FiringEditor');

  return (
    <Screen>
      <StackHeader title="Firings">
        <IconButton icon={Plus} label="New firing" variant="primary" onPress={openEditor} />
      </StackHeader>
      <QueryView query={query}>
        {firings => (
          <GroupedList
            items={firings}
            paddingBottom={bottomInset}
            onEndReached={query.loadNextPage}
            renderRow={firing => (
              <FiringListRow
                firing={firing}
                onPress={() => navigation.navigate('FiringDetail', { firingId: firing.id })}
              />
            )}
            emptyState={
              <EmptyView
                illustration="kiln"
                title="No firings yet"
                message="Record a firing, and every pot in it moves on when you unload."
                action={{ label: 'Load the kiln', icon: Plus, onPress: openEditor }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
