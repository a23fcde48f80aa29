import type { ReactNode } from 'react';
import { ValueRow } from '../../../components/display/ValueRow';
import { describeEvent } from '../../../components/sales/describeEvent';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { useDateFormatter } from '../../../contexts/TodayContext';
import type { MarketEventRow } from '../../../database/tables/markets';
import { usePickValue } from '../../../hooks/usePickValue';

const NO_EVENT_LABEL = 'No event';

interface SaleEventRowProps {
  events: readonly MarketEventRow[];
  value: string | null;
  onChange: (eventId: string | null) => void;
}

export function SaleEventRow({ events, value, onChange }: SaleEventRowProps): ReactNode {
  const pickValue = usePickValue();
  const dateFormatter = useDateFormatter();

  function pickEvent(): void {
    const options = [
      { value: null, label: NO_EVENT_LABEL, detail: 'From the studio, a gallery or online' },
      ...events.map(event => ({
        value: event.id,
        label: event.name,
        detail: describeEvent(event, dateFormatter),
      })),
    ];
    pickValue<string | null>(
      close => (
        <PickerSheet title="Sold at" options={options} selectedValue={value} onSelect={close} />
      ),
      onChange,
    );
  }

  return (
    <ValueRow
      label="Event"
      value={events.find(event => event.id === value)?.name}
      placeholder={NO_EVENT_LABEL}
      onPress={pickEvent}
    />
  );
}
