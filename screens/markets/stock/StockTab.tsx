import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/display/Banner';
import { Card } from '../../../components/display/Card';
import { BottomBar } from '../../../components/layout/BottomBar';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useEventStockQuery } from '../../../hooks/markets/useStockQueries';
import type { EventOverview } from '../../../services/markets/eventQueries';
import type { EventStock } from '../../../services/markets/stockQueries';
import { createRowEntries, createSection, EntryList, type ListEntry } from '../EntryList';
import { createStockStats } from '../eventStats';
import { StatRow } from '../StatRow';
import { PendingStockRow, SettledStockRow } from './StockRows';
import { useStockActions } from './useStockActions';

export function StockTab({ event }: { event: EventOverview }): ReactNode {
  const navigation = useNavigation();
  const money = useMoneyFormatter();
  const stockQuery = useEventStockQuery(event.id);
  const { setPacked, editPrice, showMenu } = useStockActions(event.id);
  const isClosed = event.status === 'closed';

  function createEntries({ pending, sold, returned, packedPieceIds }: EventStock): ListEntry[] {
    const packedIds = new Set(packedPieceIds);
    const isAllPacked = event.packedCount === event.pendingCount;
    const pendingIds = pending.flatMap(group => group.pieceIds);
    return [
      ...createSection(
        'For sale',
        createRowEntries('pending', pending, group => (
          <PendingStockRow
            group={group}
            packedCount={group.pieceIds.filter(id => packedIds.has(id)).length}
            onChangePacked={isPacked => setPacked(group.pieceIds, isPacked)}
            onShowMenu={() => showMenu(group)}
          />
        )),
        {
          label: isAllPacked ? 'Untick all' : 'Tick all as packed',
          onPress: () => setPacked(pendingIds, !isAllPacked),
        },
      ),
      ...createSection(
        'Sold',
        createRowEntries('sold', sold, group => <SettledStockRow group={group} />),
      ),
      ...createSection(
        'Returned',
        createRowEntries('returned', returned, group => (
          <SettledStockRow group={group} showsStage />
        )),
      ),
    ];
  }

  function renderSummary({ pending }: EventStock): ReactNode {
    const unpricedGroup = pending.find(group => group.price === null);
    return (
      <View className="gap-3">
        <Card className="p-4">
          <StatRow stats={createStockStats(event, money)} />
        </Card>
        {unpricedGroup && (
          <Banner
            tone="warning"
            icon={Tag}
            message={`${pluralize('piece', event.unpricedCount, true)} ${event.unpricedCount === 1 ? 'has' : 'have'} no price.`}
            action={{
              label: `Set a price for ${unpricedGroup.name}`,
              onPress: () => editPrice(unpricedGroup),
            }}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <View className="flex-1">
        <QueryView query={stockQuery}>
          {stock => (
            <EntryList
              hasBottomBar
              entries={createEntries(stock)}
              ListHeaderComponent={<>{event.pendingCount > 0 && renderSummary(stock)}</>}
              ListEmptyComponent={
                <EmptyView
                  illustration="crate"
                  title={isClosed ? 'No stock was taken' : 'Nothing to pack yet'}
                  message={
                    isClosed
                      ? 'Reopen the event to add pieces to it.'
                      : 'Add the finished pieces you’re taking, then tick them off as you pack.'
                  }
                />
              }
            />
          )}
        </QueryView>
      </View>
      {!isClosed && (
        <BottomBar>
          <Button
            icon={Plus}
            label="Add pieces"
            onPress={() => navigation.navigate('AddStock', { eventId: event.id })}
          />
        </BottomBar>
      )}
    </>
  );
}
