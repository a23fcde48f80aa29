import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { parseLocalDate, toLocalDate, type LocalDate } from '../utils/localDate';

/** Both days are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const PERIOD_PRESETS = [
  'allTime',
  'thisMonth',
  'lastMonth',
  'last6Months',
  'last12Months',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type SalesPeriod = PeriodPreset | DateRange;

/** Presets cover whole calendar months, so that no bar of the monthly chart is cut short. */
export function getDateRange(period: SalesPeriod, today: LocalDate): DateRange | undefined {
  if (typeof period !== 'string') return period;
  const date = parseLocalDate(today);
  switch (period) {
    case 'allTime':
      return undefined;
    case 'thisMonth':
      return createMonthRange(date, date);
    case 'lastMonth':
      return createMonthRange(subMonths(date, 1), subMonths(date, 1));
    case 'last6Months':
      return createMonthRange(subMonths(date, 5), date);
    case 'last12Months':
      return createMonthRange(subMonths(date, 11), date);
    case 'thisYear':
      return createYearRange(date);
    case 'lastYear':
      return createYearRange(subYears(date, 1));
  }
}

function createMonthRange(firstMonth: Date, lastMonth: Date): DateRange {
  return {
    startDate: toLocalDate(startOfMonth(firstMonth)),
    endDate: toLocalDate(endOfMonth(lastMonth)),
  };
}

function createYearRange(date: Date): DateRange {
  return createMonthRange(startOfYear(date), endOfYear(date));
}

export interface PeriodTotal {
  /** The first day of the month or year. */
  startDate: LocalDate;
  saleCount: number;
  revenue: number;
}

export function getMonthStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getYearStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 'YYYY'.length)}-01-01`;
}

export function sumByYear(months: readonly PeriodTotal[]): PeriodTotal[] {
  const totalsByYear = new Map<LocalDate, PeriodTotal>();
  for (const month of months) {
    const startDate = getYearStart(month.startDate);
    const total = totalsByYear.get(startDate) ?? { startDate, saleCount: 0, revenue: 0 };
    total.saleCount += month.saleCount;
    total.revenue += month.revenue;
    totalsByYear.set(startDate, total);
  }
  return [...totalsByYear.values()];
}

/** Adds a zero total for each month missing between the ends of `totals`, which is in order. */
export function fillMonthGaps(totals: readonly PeriodTotal[]): PeriodTotal[] {
  const firstTotal = totals[0];
  const lastTotal = totals.at(-1);
  if (!firstTotal || !lastTotal) return [];

  const totalsByMonth = new Map(totals.map(total => [total.startDate, total]));
  return eachMonthOfInterval({
    start: parseLocalDate(firstTotal.startDate),
    // A month can start at 01:00 on a clock change, and each later step keeps that time.
    end: endOfMonth(parseLocalDate(lastTotal.startDate)),
  })
    .map(toLocalDate)
    .map(month => totalsByMonth.get(month) ?? { startDate: month, saleCount: 0, revenue: 0 });
}
