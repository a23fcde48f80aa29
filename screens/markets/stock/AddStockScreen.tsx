import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { BottomBar } from '../../../components/layout/BottomBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PieceFilterBar } from '../../../components/pieces/PieceFilterBar';
import { PieceGroupSelectRow } from '../../../components/pieces/PieceGroupSelectRow';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import {
  useAddStockMutation,
  useListAvailableIdsMutation,
} from '../../../hooks/markets/useStockMutations';
import {
  useAvailableCountQuery,
  useAvailableGroupsQuery,
} from '../../../hooks/markets/useStockQueries';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../../navigation/types';
import type { PieceFilter } from '../../../services/pieces/pieceFilter';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { replaceItems } from '../../../utils/replaceItems';
import { describePrice } from '../describePrice';
import { createRowEntries, createSection, EntryList, type ListEntry } from '../EntryList';

export function AddStockScreen({ navigation, route }: RootScreenProps<'AddStock'>): ReactNode {
  const { eventId } = route.params;
  const money = useMoneyFormatter();
  const [filter, setFilter] = useState<PieceFilter>({});
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const event = useEventQuery(eventId).data;
  const groupsQuery = useAvailableGroupsQuery(filter);
  const matchCount = useAvailableCountQuery(filter).data ?? 0;
  const isNoneAvailable = useAvailableCountQuery({}).data === 0;
  const listAvailableIds = useListAvailableIdsMutation();
  const addStock = useAddStockMutation();
  const disableGuard = useUnsavedChangesGuard(selectedIds.size > 0);

  function replaceSelection(oldIds: readonly string[], newIds: readonly string[]): void {
    setSelectedIds(ids => replaceItems(ids, oldIds, newIds));
  }

  function createEntries(groups: PieceGroup[]): ListEntry[] {
    const rows = createRowEntries('available', groups, group => (
      <PieceGroupSelectRow
        group={group}
        selectedIds={selectedIds}
        detail={describePrice(group, money)}
        onChange={pieceIds => replaceSelection(group.pieceIds, pieceIds)}
      />
    ));
    return createSection(`${matchCount} available`, rows, {
      label: 'Select all',
      onPress: () =>
        listAvailableIds.mutate(filter, { onSuccess: ids => replaceSelection([], ids) }),
    });
  }

  function addSelection(): void {
    const leaveScreen = (): void => {
      disableGuard();
      navigation.goBack();
    };
    addStock.mutate({ eventId, pieceIds: [...selectedIds] }, { onSuccess: leaveScreen });
  }

  const header = <StackHeader title="Add pieces" subtitle={event?.name} exit="close" />;
  if (isNoneAvailable && addStock.isIdle) {
    return (
      <Screen>
        {header}
        <ScreenBody>
          <EmptyView
            illustration="pots"
            title="No pieces available"
            message="A piece shows here once it’s finished, as long as it isn’t sold or already going to an event."
            action={{
              label: 'Add a piece',
              icon: Plus,
              onPress: () => navigation.navigate('PieceEditor'),
            }}
          />
        </ScreenBody>
      </Screen>
    );
  }

  const emptyState = (
    <EmptyView
      title="No pieces match"
      message="Only finished pieces that aren’t sold or going to an event are listed."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: () => setFilter({}) }}
    />
  );

  return (
    <Screen>
      {header}
      <PieceFilterBar filter={filter} onChange={setFilter} hasStageFilter={false} />
      <View className="flex-1">
        <QueryView query={groupsQuery}>
          {groups => (
            <EntryList
              hasBottomBar
              entries={createEntries(groups)}
              onEndReached={groupsQuery.loadNextPage}
              ListEmptyComponent={emptyState}
            />
          )}
        </QueryView>
      </View>
      <BottomBar>
        <View className="flex-row gap-2.5">
          {selectedIds.size > 0 && (
            <Button variant="secondary" label="Clear" onPress={() => setSelectedIds(new Set())} />
          )}
          <Button
            className="flex-1"
            label={
              selectedIds.size > 0 ? `Add ${pluralize('piece', selectedIds.size, true)}` : 'Add'
            }
            isDisabled={selectedIds.size === 0}
            isBusy={addStock.isPending || addStock.isSuccess}
            onPress={addSelection}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
