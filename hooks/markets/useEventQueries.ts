import type { MarketEventRow } from '../../database/tables/markets';
import {
  getEventOverview,
  listClosedEvents,
  listUnclosedEvents,
  type ClosedEventCursor,
  type EventOverview,
  type EventWithSales,
} from '../../services/markets/eventQueries';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useEventQuery(eventId: string): QueryState<EventOverview> {
  return useServiceQuery(['eventOverview', eventId], ({ database }) =>
    getEventOverview(database, eventId),
  );
}

export function useUnclosedEventsQuery(): QueryState<MarketEventRow[]> {
  return useServiceQuery(['unclosedEvents'], ({ database }) => listUnclosedEvents(database));
}

export function useClosedEventsQuery(): PagedQueryState<EventWithSales> {
  return usePagedServiceQuery<EventWithSales, ClosedEventCursor>(
    ['closedEvents'],
    ({ database }, cursor) => listClosedEvents(database, cursor),
  );
}
