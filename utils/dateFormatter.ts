import { countDaysSince, parseLocalDate, type LocalDate } from './localDate';

/** Epoch milliseconds, or a calendar day. */
type DateValue = number | LocalDate;

export interface DateFormatter {
  /** `8 January`, with the year if it is not the current one. */
  formatDate: (value: DateValue) => string;
  /** `8 Jan`, with the year if it is not the current one. */
  formatShortDate: (value: DateValue) => string;
  /** `Tuesday, 12 January`, with the year if it is not the current one. */
  formatLongDate: (value: DateValue) => string;
  /** `Yesterday`, `Today`, `Tomorrow`, a weekday within the next six days, or else the date. */
  formatRelativeDay: (value: DateValue) => string;
  formatTime: (instant: number) => string;
  /** Formats with the device's language and any other `options`. */
  formatDateParts: (value: DateValue, options: Intl.DateTimeFormatOptions) => string;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const RELATIVE_DAY_NAMES: Record<number, string> = { 1: 'Yesterday', 0: 'Today', [-1]: 'Tomorrow' };

function toDate(value: DateValue): Date {
  return typeof value === 'number' ? new Date(value) : parseLocalDate(value);
}

export function createDateFormatter(
  locale: { languageTag: string; uses24HourClock: boolean },
  today: LocalDate,
): DateFormatter {
  const currentYear = parseLocalDate(today).getFullYear();
  // Hermes is slow to construct a format, and list rows need several each.
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();

  // A format keeps the time zone that it was created in, so each one formats wall-clock time as UTC.
  function formatDateParts(value: DateValue, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formatsByOptions.get(key) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
    formatsByOptions.set(key, format);
    const date = toDate(value);
    return format.format(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
  }

  function formatDay(value: DateValue, options?: Intl.DateTimeFormatOptions): string {
    const year = toDate(value).getFullYear() === currentYear ? undefined : 'numeric';
    return formatDateParts(value, { day: 'numeric', month: 'long', year, ...options });
  }

  function formatRelativeDay(value: DateValue): string {
    const daysSince = countDaysSince(toDate(value), today);
    const isWithinNextWeek = daysSince < 0 && daysSince > -7;
    return (
      RELATIVE_DAY_NAMES[daysSince] ??
      (isWithinNextWeek ? formatDateParts(value, { weekday: 'long' }) : formatDay(value))
    );
  }

  return {
    formatDate: value => formatDay(value),
    formatShortDate: value => formatDay(value, { month: 'short' }),
    formatLongDate: value => formatDay(value, { weekday: 'long' }),
    formatRelativeDay,
    formatTime: instant =>
      formatDateParts(instant, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }),
    formatDateParts,
  };
}
