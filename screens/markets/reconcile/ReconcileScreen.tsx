import Lock from 'lucide-react-native/icons/lock';
import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../../components/controls/Button';
import { ErrorBanner } from '../../../components/display/ErrorBanner';
import { BottomBar } from '../../../components/layout/BottomBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { formatFieldAmount } from '../../../domain/money';
import { createTillCountsSchema, type TillCounts } from '../../../domain/reconciliation';
import {
  useCloseEventMutation,
  useSaveTillCountsMutation,
} from '../../../hooks/markets/useEventMutations';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import { useUnsoldStockQuery } from '../../../hooks/markets/useStockQueries';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../../navigation/types';
import type { EventOverview } from '../../../services/markets/eventQueries';
import type { UnsoldStock } from '../../../services/markets/stockQueries';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { createRowEntries, createSection, EntryList, type ListEntry } from '../EntryList';
import { TillCountFields } from './TillCountFields';
import { UnsoldRow } from './UnsoldRow';
import { useUnsoldActions } from './useUnsoldActions';

const KEYBOARD_GAP = 32;

export function ReconcileScreen({ navigation, route }: RootScreenProps<'Reconcile'>): ReactNode {
  const { eventId } = route.params;
  const eventQuery = useEventQuery(eventId);
  const stockQuery = useUnsoldStockQuery(eventId);
  const showSummary = (): void => navigation.replace('EventSummary', { eventId });
  return (
    <Screen>
      <StackHeader title="Reconcile" subtitle={eventQuery.data?.name} />
      <QueryView query={eventQuery} keepsDataOnError>
        {event => (
          <QueryView query={stockQuery} keepsDataOnError>
            {stock => <ReconcileForm event={event} stock={stock} onClosed={showSummary} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

interface ReconcileFormProps {
  event: EventOverview;
  stock: UnsoldStock;
  onClosed: () => void;
}

function ReconcileForm({ event, stock, onClosed }: ReconcileFormProps): ReactNode {
  const money = useMoneyFormatter();
  const confirm = useConfirm();
  const closeEvent = useCloseEventMutation(event.id);
  const saveCounts = useSaveTillCountsMutation(event.id);
  const { relocatePieces, showMenu } = useUnsoldActions(event.id);
  const [counts, setCounts] = useState({
    countedCash: formatFieldAmount(event.countedCash, money),
    cardTotal: formatFieldAmount(event.cardTotal, money),
  });
  const countsSchema = createTillCountsSchema(money);
  const areCountsValid = countsSchema.safeParse(counts).success;
  const disableGuard = useUnsavedChangesGuard(!areCountsValid || saveCounts.isError);
  const error = closeEvent.error ?? saveCounts.error;

  function changeCounts(nextCounts: TillCounts): void {
    setCounts(nextCounts);
    if (countsSchema.safeParse(nextCounts).success) saveCounts.mutate(nextCounts);
  }

  async function confirmClose(): Promise<void> {
    Keyboard.dismiss();
    const stockNote = `${pluralize('unsold piece', event.pendingCount, true)} will go back to the studio. `;
    const isConfirmed = await confirm({
      title: `Close ${event.name}?`,
      message: `${event.pendingCount > 0 ? stockNote : ''}Its sales are locked until you reopen it.`,
      confirmLabel: 'Close event',
    });
    if (!isConfirmed) return;
    closeEvent.mutate(counts, {
      onSuccess: () => {
        disableGuard();
        onClosed();
      },
    });
  }

  function createRows(groups: PieceGroup[], isReturned: boolean): ListEntry[] {
    return createRowEntries('unsold', groups, group => (
      <UnsoldRow
        group={group}
        isReturned={isReturned}
        onPress={() => showMenu(group, isReturned)}
      />
    ));
  }

  return (
    <>
      <EntryList
        hasBottomBar
        renderScrollComponent={FormScrollView}
        ListHeaderComponent={
          <TillCountFields event={event} stock={stock} counts={counts} onChange={changeCounts} />
        }
        entries={[
          ...createSection(`${event.pendingCount} unsold`, createRows(stock.pending, false), {
            label: 'Move all to…',
            onPress: () => void relocatePieces(stock.pending.flatMap(group => group.pieceIds)),
          }),
          ...createSection('Returned', createRows(stock.returned, true)),
        ]}
      />
      <BottomBar>
        <ErrorBanner error={error} />
        <Button
          icon={Lock}
          label="Close event"
          isDisabled={!areCountsValid}
          isBusy={closeEvent.isPending || closeEvent.isSuccess}
          onPress={() => void confirmClose()}
        />
      </BottomBar>
    </>
  );
}

/** Keeps the focused field above the keyboard. */
function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_GAP} keyboardDismissMode="on-drag" />
  );
}
