import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. It has no time zone, and it sorts as text. */
export type LocalDate = string;

/** The calendar day on which `instant` falls in the device's time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

/** Calendar days from the day of `instant` to `today`. Negative if `instant` is later. */
export function countDaysSince(instant: number | Date, today: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(today), instant);
}
