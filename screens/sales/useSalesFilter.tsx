import { useState } from 'react';
import { PickerSheet } from '../../components/sheets/PickerSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import { useDateFormatter, useToday } from '../../contexts/TodayContext';
import {
  getDateRange,
  PERIOD_PRESETS,
  type PeriodPreset,
  type SalesPeriod,
} from '../../domain/salesPeriods';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import { DateRangeSheet } from './DateRangeSheet';
import { ALL_EVENTS, EventFilterSheet, type EventChoice } from './EventFilterSheet';

export interface SalesFilterControls {
  filter: SalesFilter;
  isFiltered: boolean;
  periodLabel: string;
  eventLabel: string;
  choosePeriod: () => void;
  chooseEvent: () => void;
  clearFilter: () => void;
}

type PeriodOption = PeriodPreset | 'custom';

const PERIOD_LABELS: Record<PeriodOption, string> = {
  allTime: 'All time',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last6Months: 'Last 6 months',
  last12Months: 'Last 12 months',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Choose dates…',
};

const PERIOD_OPTIONS = [...PERIOD_PRESETS, 'custom' as const].map(value => ({
  value,
  label: PERIOD_LABELS[value],
}));

const SHORT_DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export function useSalesFilter(): SalesFilterControls {
  const showSheet = useShowSheet();
  const today = useToday();
  const { formatDateParts } = useDateFormatter();
  const [period, setPeriod] = useState<SalesPeriod>('allTime');
  const [event, setEvent] = useState(ALL_EVENTS);
  const dateRange = getDateRange(period, today);
  const filter = { dateRange, eventId: event.eventId };

  async function choosePeriod(): Promise<void> {
    const option = await showSheet<PeriodOption>(close => (
      <PickerSheet
        title="Dates"
        options={PERIOD_OPTIONS}
        selectedValue={typeof period === 'string' ? period : 'custom'}
        onSelect={close}
      />
    ));
    const nextPeriod =
      option === 'custom'
        ? await showSheet<SalesPeriod>(close => (
            <DateRangeSheet initialRange={dateRange} onDone={close} />
          ))
        : option;
    if (nextPeriod) setPeriod(nextPeriod);
  }

  async function chooseEvent(): Promise<void> {
    const choice = await showSheet<EventChoice>(close => (
      <EventFilterSheet filter={filter} onSelect={close} />
    ));
    if (choice) setEvent(choice);
  }

  return {
    filter,
    isFiltered: dateRange !== undefined || event.eventId !== undefined,
    periodLabel:
      typeof period === 'string'
        ? PERIOD_LABELS[period]
        : `${formatDateParts(period.startDate, SHORT_DATE)} – ${formatDateParts(period.endDate, SHORT_DATE)}`,
    eventLabel: event.label,
    choosePeriod: () => void choosePeriod(),
    chooseEvent: () => void chooseEvent(),
    clearFilter: () => {
      setPeriod('allTime');
      setEvent(ALL_EVENTS);
    },
  };
}
