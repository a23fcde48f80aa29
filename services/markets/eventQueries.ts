import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { MarketEventRow } from '../../database/tables/markets';
import { requireRow, ServiceError } from '../errors/serviceError';
import { createPage, PAGE_SIZE, type Page } from '../page';

export interface EventWithSales extends MarketEventRow {
  saleCount: number;
  salesTotal: number;
}

interface PaymentTotals {
  cashSales: number;
  cardSales: number;
  otherSales: number;
}

interface StockTotals {
  /** Every stock row, whatever its outcome. */
  stockCount: number;
  soldCount: number;
  pendingCount: number;
  /** This and the fields below cover pending stock only. */
  packedCount: number;
  unpricedCount: number;
  pendingValue: number;
}

export type EventOverview = EventWithSales & PaymentTotals & StockTotals;

// Money totals read only `sales`, so deleting a piece or a stage never changes them.
const SELECT_EVENTS_WITH_SALES = sql`
  SELECT
    marketEvents.*,
    (SELECT count(*) FROM sales WHERE eventId = marketEvents.id) AS saleCount,
    (SELECT coalesce(sum(price), 0) FROM sales WHERE eventId = marketEvents.id) AS salesTotal
  FROM marketEvents`;

export async function getEvent(executor: SqlExecutor, eventId: string): Promise<MarketEventRow> {
  const event = await executor.queryFirst<MarketEventRow>(
    sql`SELECT * FROM marketEvents WHERE id = ${eventId}`,
  );
  return requireRow(event, `eventId ${eventId}`);
}

/** Every write to an event, its stock or its sales calls this first. */
export async function requireUnclosedEvent(
  transaction: SqlExecutor,
  eventId: string,
): Promise<MarketEventRow> {
  const event = await getEvent(transaction, eventId);
  if (event.status === 'closed') {
    throw new ServiceError('EVENT_CLOSED', `eventId ${eventId} is closed`);
  }
  return event;
}

export async function getEventOverview(
  executor: SqlExecutor,
  eventId: string,
): Promise<EventOverview> {
  const overview = await executor.queryFirst<EventOverview>(sql`
    SELECT * FROM
      (${SELECT_EVENTS_WITH_SALES} WHERE id = ${eventId}),
      (SELECT
        coalesce(sum(price) FILTER (WHERE method = 'cash'), 0) AS cashSales,
        coalesce(sum(price) FILTER (WHERE method = 'card'), 0) AS cardSales,
        coalesce(sum(price) FILTER (WHERE method = 'other'), 0) AS otherSales
      FROM sales WHERE eventId = ${eventId}),
      (SELECT
        count(*) AS stockCount,
        count(*) FILTER (WHERE outcome = 'sold') AS soldCount,
        count(*) FILTER (WHERE outcome = 'pending') AS pendingCount,
        count(packedAt) FILTER (WHERE outcome = 'pending') AS packedCount,
        count(*) FILTER (WHERE outcome = 'pending' AND price IS NULL) AS unpricedCount,
        coalesce(sum(price) FILTER (WHERE outcome = 'pending'), 0) AS pendingValue
      FROM eventStock JOIN pieces ON pieces.id = pieceId WHERE eventId = ${eventId})`);
  return requireRow(overview, `eventId ${eventId}`);
}

/** The planned and open events, earliest first. */
export function listUnclosedEvents(executor: SqlExecutor): Promise<MarketEventRow[]> {
  return executor.queryAll<MarketEventRow>(
    sql`SELECT * FROM marketEvents WHERE status <> 'closed' ORDER BY date, name`,
  );
}

export type ClosedEventCursor = Pick<MarketEventRow, 'date' | 'id'>;

/** One page of the closed events, latest first. */
export async function listClosedEvents(
  executor: SqlExecutor,
  cursor: ClosedEventCursor | null,
): Promise<Page<EventWithSales, ClosedEventCursor>> {
  const isAfterCursor = cursor ? sql`(date, id) < (${cursor.date}, ${cursor.id})` : sql`1`;
  const events = await executor.queryAll<EventWithSales>(sql`
    ${SELECT_EVENTS_WITH_SALES} WHERE status = 'closed' AND ${isAfterCursor}
    ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`);
  return createPage(events, ({ date, id }) => ({ date, id }));
}
