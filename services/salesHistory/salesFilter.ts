import sql, { type Sql } from 'sql-template-tag';
import { joinConditions } from '../../database/statements';
import type { DateRange } from '../../domain/salesPeriods';

/** An absent field matches every sale. */
export interface SalesFilter {
  dateRange?: DateRange;
  /** Null matches the sales that have no event. */
  eventId?: string | null;
}

/** A condition on `sales`. */
export function matchSalesFilter({ dateRange, eventId }: SalesFilter): Sql {
  return joinConditions([
    dateRange && sql`sales.localDate BETWEEN ${dateRange.startDate} AND ${dateRange.endDate}`,
    eventId !== undefined && sql`sales.eventId IS ${eventId}`,
  ]);
}
