import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { joinConditions } from '../../database/statements';
import { sumAmounts } from '../../domain/sales';
import { fillMonthGaps, type PeriodTotal } from '../../domain/salesPeriods';
import type { LocalDate } from '../../utils/localDate';
import { matchSalesFilter, type SalesFilter } from './salesFilter';

/** The id, name and date are null for the sales that have no event. */
export interface EventTotal {
  eventId: string | null;
  name: string | null;
  date: LocalDate | null;
  saleCount: number;
  revenue: number;
}

export interface SalesSummary {
  saleCount: number;
  revenue: number;
  stallFees: number;
  /** From the first month with a sale to the last, including the empty months between them. */
  months: PeriodTotal[];
  /** Highest revenue first. */
  events: EventTotal[];
}

export async function getSalesSummary(
  executor: SqlExecutor,
  filter: SalesFilter,
): Promise<SalesSummary> {
  const months = await listMonthTotals(executor, filter);
  return {
    saleCount: sumAmounts(months.map(total => total.saleCount)),
    revenue: sumAmounts(months.map(total => total.revenue)),
    stallFees: await sumStallFees(executor, filter),
    months: fillMonthGaps(months),
    events: await listEventTotals(executor, filter),
  };
}

function listMonthTotals(executor: SqlExecutor, filter: SalesFilter): Promise<PeriodTotal[]> {
  // The inner query follows the date index, which leaves only one row per day to sort.
  return executor.queryAll<PeriodTotal>(sql`
    SELECT
      date(localDate, 'start of month') AS startDate,
      sum(saleCount) AS saleCount, sum(revenue) AS revenue
    FROM (
      SELECT localDate, count(*) AS saleCount, sum(price) AS revenue FROM sales
      WHERE ${matchSalesFilter(filter)} GROUP BY localDate)
    GROUP BY startDate ORDER BY startDate`);
}

export function listEventTotals(executor: SqlExecutor, filter: SalesFilter): Promise<EventTotal[]> {
  return executor.queryAll<EventTotal>(sql`
    SELECT eventId, name, date, saleCount, revenue
    FROM (
      SELECT eventId, count(*) AS saleCount, sum(price) AS revenue FROM sales
      WHERE ${matchSalesFilter(filter)} GROUP BY eventId)
    LEFT JOIN marketEvents ON marketEvents.id = eventId
    ORDER BY revenue DESC, date DESC`);
}

/** A fee counts on its event's first day, once the event has opened or closed. */
async function sumStallFees(
  executor: SqlExecutor,
  { dateRange, eventId }: SalesFilter,
): Promise<number> {
  const isMatch = joinConditions([
    sql`status <> 'planned'`,
    dateRange && sql`date BETWEEN ${dateRange.startDate} AND ${dateRange.endDate}`,
    eventId !== undefined && sql`id IS ${eventId}`,
  ]);
  const row = await executor.queryFirst<{ total: number | null }>(
    sql`SELECT sum(stallFee) AS total FROM marketEvents WHERE ${isMatch}`,
  );
  return row?.total ?? 0;
}
