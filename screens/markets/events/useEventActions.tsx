import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { MenuSheet, type MenuItem } from '../../../components/sheets/MenuSheet';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useShowSheet } from '../../../contexts/SheetContext';
import {
  useDeleteEventMutation,
  useReopenEventMutation,
} from '../../../hooks/markets/useEventMutations';
import type { EventOverview } from '../../../services/markets/eventQueries';

interface EventActions {
  /** For an event that is not closed. */
  showMenu: (event: EventOverview) => void;
  confirmReopen: (event: EventOverview) => Promise<void>;
}

export function useEventActions(): EventActions {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const reopenEvent = useReopenEventMutation();
  const deleteEvent = useDeleteEventMutation();

  async function confirmReopen(event: EventOverview): Promise<void> {
    const isConfirmed = await confirm({
      title: `Reopen ${event.name}?`,
      message:
        'You can edit it, its sales and its counts again. Returned pieces stay in the studio.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) reopenEvent.mutate(event.id);
  }

  async function confirmDeletion({ id, name, saleCount }: EventOverview): Promise<void> {
    const salesNote = `Its ${pluralize('sale', saleCount, true)} will stay in Sales History, without the event. `;
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `${saleCount > 0 ? salesNote : ''}Unsold pieces stay in your studio.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteEvent.mutate(id, { onSuccess: () => navigation.goBack() });
  }

  function createMenuItems(event: EventOverview): MenuItem[] {
    const openRoute = (routeName: 'EventEditor' | 'Reconcile') => () =>
      navigation.navigate(routeName, { eventId: event.id });
    return [
      { label: 'Edit event', icon: Pencil, onPress: openRoute('EventEditor') },
      { label: 'Reconcile and close', icon: Calculator, onPress: openRoute('Reconcile') },
      {
        label: 'Delete event',
        icon: Trash,
        isDestructive: true,
        onPress: () => void confirmDeletion(event),
      },
    ];
  }

  return {
    showMenu: event =>
      void showSheet(() => <MenuSheet title={event.name} items={createMenuItems(event)} />),
    confirmReopen,
  };
}
