import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useToday } from '../../contexts/TodayContext';
import type { MarketEventRow } from '../../database/tables/markets';
import { getEventTiming, type EventTiming } from '../../domain/marketEvents';
import { useClosedEventsQuery, useUnclosedEventsQuery } from '../../hooks/markets/useEventQueries';
import { createRowEntries, createSection, EntryList, type ListEntry } from './EntryList';
import { ClosedEventRow } from './events/ClosedEventRow';
import { EventCard } from './events/EventCard';

export function MarketsScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const unclosedQuery = useUnclosedEventsQuery();
  const closedQuery = useClosedEventsQuery();
  const planEvent = (): void => navigation.navigate('EventEditor');
  const openEvent = (eventId: string): void => navigation.navigate('EventDetail', { eventId });

  function createCardEntries(events: MarketEventRow[], timing: EventTiming): ListEntry[] {
    return events
      .filter(event => getEventTiming(event, today) === timing)
      .map(event => ({
        key: event.id,
        type: 'card',
        render: () => <EventCard event={event} onPress={() => openEvent(event.id)} />,
      }));
  }

  return (
    <Screen>
      <TabHeader eyebrow="Fairs and sales" title="Markets">
        <IconButton
          icon={ChartColumn}
          label="Sales History"
          onPress={() => navigation.navigate('SalesHistory')}
        />
        <IconButton icon={Plus} label="New event" variant="primary" onPress={planEvent} />
      </TabHeader>
      <QueryView query={unclosedQuery}>
        {unclosedEvents => (
          <QueryView query={closedQuery}>
            {closedEvents => (
              <EntryList
                entries={[
                  ...createSection('On today', createCardEntries(unclosedEvents, 'current')),
                  ...createSection('To reconcile', createCardEntries(unclosedEvents, 'past')),
                  ...createSection('Upcoming', createCardEntries(unclosedEvents, 'upcoming')),
                  ...createSection(
                    'Past',
                    createRowEntries('closed', closedEvents, event => (
                      <ClosedEventRow event={event} onPress={() => openEvent(event.id)} />
                    )),
                  ),
                ]}
                onEndReached={closedQuery.loadNextPage}
                ListEmptyComponent={
                  <EmptyView
                    illustration="stall"
                    title="No markets planned"
                    message="Plan an event to pack for it, sell at it and count up afterwards."
                    action={{ label: 'Plan an event', icon: Plus, onPress: planEvent }}
                  />
                }
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
