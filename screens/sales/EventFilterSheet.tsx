import { useMemo, type ReactNode } from 'react';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import { useEventTotalsQuery } from '../../hooks/salesHistory/useSalesHistoryQueries';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import { joinDetails } from '../../utils/text';
import { describeEventTotal, getEventTotalName } from './eventTotalLabels';

export interface EventChoice {
  eventId: SalesFilter['eventId'];
  label: string;
}

export const ALL_EVENTS: EventChoice = { eventId: undefined, label: 'All events' };

interface EventFilterSheetProps {
  filter: SalesFilter;
  onSelect: (choice: EventChoice) => void;
}

/** Offers the events that have a sale in the filter's date range. */
export function EventFilterSheet({ filter, onSelect }: EventFilterSheetProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const dateFormatter = useDateFormatter();
  const { data: totals, error, refetch } = useEventTotalsQuery({ dateRange: filter.dateRange });
  const options = useMemo(
    () =>
      totals && [
        { value: ALL_EVENTS.eventId, label: ALL_EVENTS.label },
        ...totals.map(total => ({
          value: total.eventId,
          label: getEventTotalName(total),
          detail: joinDetails([
            describeEventTotal(total, dateFormatter),
            formatShortAmount(total.revenue),
          ]),
        })),
      ],
    [totals, dateFormatter, formatShortAmount],
  );

  function selectEvent(eventId: SalesFilter['eventId']): void {
    const total = totals?.find(candidate => candidate.eventId === eventId);
    onSelect(total ? { eventId, label: getEventTotalName(total) } : ALL_EVENTS);
  }

  return (
    <PickerSheet
      title="Events"
      subtitle="Highest revenue first"
      options={{ data: options, error, refetch }}
      selectedValue={filter.eventId}
      onSelect={selectEvent}
    />
  );
}
