import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { BottomBar } from '../../../components/layout/BottomBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { describeEvent } from '../../../components/sales/describeEvent';
import { QueryView } from '../../../components/states/QueryView';
import { useDateFormatter, useToday } from '../../../contexts/TodayContext';
import { getEventTiming } from '../../../domain/marketEvents';
import { useEventQuery } from '../../../hooks/markets/useEventQueries';
import type { RootScreenProps } from '../../../navigation/types';
import type { EventOverview } from '../../../services/markets/eventQueries';
import { DocumentsTab } from '../documents/DocumentsTab';
import { ClosedSalesTab } from '../selling/ClosedSalesTab';
import { SalesTab } from '../selling/SalesTab';
import { StockTab } from '../stock/StockTab';
import { EventStatusBadge } from './EventStatusBadge';
import { useEventActions } from './useEventActions';

const TAB_OPTIONS = [
  { value: 'stock', label: 'Stock' },
  { value: 'documents', label: 'Documents' },
  { value: 'sales', label: 'Sales' },
] as const;

type TabName = (typeof TAB_OPTIONS)[number]['value'];

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetail'>): ReactNode {
  const { eventId } = route.params;
  const eventQuery = useEventQuery(eventId);
  const dateFormatter = useDateFormatter();
  const { showMenu, confirmReopen } = useEventActions();
  const event = eventQuery.data;

  const closedBar = event?.status === 'closed' && (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          variant="secondary"
          icon={LockOpen}
          label="Reopen"
          onPress={() => void confirmReopen(event)}
        />
        <Button
          className="grow"
          label="Summary"
          onPress={() => navigation.navigate('EventSummary', { eventId })}
        />
      </View>
    </BottomBar>
  );

  return (
    <Screen>
      <StackHeader
        title={event?.name ?? 'Event'}
        subtitle={event && describeEvent(event, dateFormatter)}
      >
        {event && (
          <View className="-ml-2 flex-row items-center gap-1.5">
            <EventStatusBadge status={event.status} />
            {event.status !== 'closed' && (
              <IconButton icon={Ellipsis} label="Event options" onPress={() => showMenu(event)} />
            )}
          </View>
        )}
      </StackHeader>
      <QueryView query={eventQuery}>{loadedEvent => <EventTabs event={loadedEvent} />}</QueryView>
      {closedBar}
    </Screen>
  );
}

function EventTabs({ event }: { event: EventOverview }): ReactNode {
  const hasStarted = getEventTiming(event, useToday()) !== 'upcoming';
  const isSelling = event.status !== 'planned' || (hasStarted && event.stockCount > 0);
  const [tabName, setTabName] = useState<TabName>(isSelling ? 'sales' : 'stock');

  return (
    <>
      <View className="px-5 pb-2">
        <SegmentedControl options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      </View>
      <View className="flex-1">
        {tabName === 'stock' && <StockTab event={event} />}
        {tabName === 'documents' && <DocumentsTab eventId={event.id} />}
        {tabName === 'sales' &&
          (event.status === 'closed' ? (
            <ClosedSalesTab event={event} />
          ) : (
            <SalesTab event={event} />
          ))}
      </View>
    </>
  );
}
