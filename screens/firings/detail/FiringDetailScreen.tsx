import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { FIRING_NAMES } from '../../../domain/firings';
import { useDeleteFiringMutation } from '../../../hooks/firings/useFiringMutations';
import { useFiringDetailQuery } from '../../../hooks/firings/useFiringQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { FiringDetailBody } from './FiringDetailBody';

export function FiringDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FiringDetail'>): ReactNode {
  const { firingId } = route.params;
  const query = useFiringDetailQuery(firingId);
  const deleteFiring = useDeleteFiringMutation();
  const confirm = useConfirm();
  const { formatLongDate } = useDateFormatter();
  const firing = query.error ? undefined : query.data?.firing;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this firing?',
      message: 'Its pieces and test tiles are kept, and no piece changes stage.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteFiring.mutate(firingId, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <StackHeader
        title={firing ? FIRING_NAMES[firing.type] : 'Firing'}
        subtitle={firing && formatLongDate(firing.date)}
      >
        {firing && (
          <>
            <IconButton
              icon={Pencil}
              label="Edit firing"
              onPress={() => navigation.navigate('FiringEditor', { firingId })}
            />
            <IconButton icon={Trash} label="Delete firing" onPress={() => void confirmDeletion()} />
          </>
        )}
      </StackHeader>
      <QueryView query={query}>{detail => <FiringDetailBody detail={detail} />}</QueryView>
    </Screen>
  );
}
