import type { ReactNode } from 'react';
import { ValueRow } from '../../../components/display/ValueRow';
import { describeEvent } from '../../../components/sales/describeEvent';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { useShowSheet } from '../../../contexts/SheetContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import type { MarketEventRow } from '../../../database/tables/markets';

const NO_EVENT_LABEL = 'No event';

interface SaleEventRowProps {
  events: readonly MarketEventRow[];
  value: string | null;
  onChange: (eventId: string | null) => void;
}

export function SaleEventRow({ events, value, onChange }: SaleEventRowProps): ReactNode {
  const showSheet = useShowSheet();
  const dateFormatter = useDateFormatter();

  async function pickEvent(): Promise<void> {
    const options = [
      { value: null, label: NO_EVENT_LABEL, detail: 'From the studio, a gallery or online' },
      ...events.map(event => ({
        value: event.id,
        label: event.name,
        detail: describeEvent(event, dateFormatter),
      })),
    ];
    const eventId = await showSheet<string | null>(close => (
      <PickerSheet title="Sold at" options={options} selectedValue={value} onSelect={close} />
    ));
    if (eventId !== undefined) onChange(eventId);
  }

  return (
    <ValueRow
      label="Event"
      value={events.find(event => event.id === value)?.name}
      placeholder={NO_EVENT_LABEL}
      onPress={() => void pickEvent()}
    />
  );
}
