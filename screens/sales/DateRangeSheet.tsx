import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { RowGroup } from '../../components/display/RowGroup';
import { LocalDateRow } from '../../components/fields/LocalDateRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useToday } from '../../contexts/TodayContext';
import { getMonthStart, type DateRange } from '../../domain/salesPeriods';
import type { LocalDate } from '../../utils/localDate';

interface DateRangeSheetProps {
  initialRange: DateRange | undefined;
  onDone: (range: DateRange) => void;
}

/** Moving one end past the other moves both, so the range is always valid. */
export function DateRangeSheet({ initialRange, onDone }: DateRangeSheetProps): ReactNode {
  const today = useToday();
  const [range, setRange] = useState(
    initialRange ?? { startDate: getMonthStart(today), endDate: today },
  );

  function changeStartDate(startDate: LocalDate): void {
    setRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function changeEndDate(endDate: LocalDate): void {
    setRange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });
  }

  return (
    <Sheet
      title="Choose dates"
      subtitle="Both days are included"
      footer={<Button label="Show sales" onPress={() => onDone(range)} />}
    >
      <RowGroup>
        <LocalDateRow label="From" value={range.startDate} onChange={changeStartDate} />
        <LocalDateRow label="To" value={range.endDate} onChange={changeEndDate} />
      </RowGroup>
    </Sheet>
  );
}
