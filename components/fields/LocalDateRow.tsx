import type { ReactNode } from 'react';
import { parseLocalDate, toLocalDate, type LocalDate } from '../../utils/localDate';
import { DateTimeRow } from './DateTimeRow';

interface LocalDateRowProps {
  label: string;
  value: LocalDate | null;
  placeholder?: string;
  minimumDate?: LocalDate;
  onChange: (value: LocalDate) => void;
}

/** A `DateTimeRow` for a calendar day. */
export function LocalDateRow({
  value,
  minimumDate,
  onChange,
  ...props
}: LocalDateRowProps): ReactNode {
  return (
    <DateTimeRow
      {...props}
      mode="date"
      value={value === null ? null : parseLocalDate(value)}
      minimumDate={minimumDate === undefined ? undefined : parseLocalDate(minimumDate)}
      onChange={date => onChange(toLocalDate(date))}
    />
  );
}
