import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows } from '../../database/statements';
import type { MarketEventRow, SaleRow } from '../../database/tables/markets';
import { requireRow } from '../errors/serviceError';
import { COVER_FILE_NAME } from '../pieces/pieceColumns';

/** A sale, with the fields of its piece and event. Each is null if the sale has none. */
export interface SaleSummary extends SaleRow {
  serialNumber: number | null;
  coverFileName: string | null;
  eventName: string | null;
  eventStatus: MarketEventRow['status'] | null;
}

/** Selects `SaleSummary` rows. Append WHERE and ORDER BY, with columns qualified by `sales.`. */
export const SELECT_SALE_SUMMARIES = sql`
  SELECT
    sales.*, pieces.serialNumber, ${COVER_FILE_NAME} AS coverFileName,
    marketEvents.name AS eventName, marketEvents.status AS eventStatus
  FROM sales
    LEFT JOIN pieces ON pieces.id = sales.pieceId
    LEFT JOIN marketEvents ON marketEvents.id = sales.eventId`;

export async function getSale(executor: SqlExecutor, saleId: string): Promise<SaleSummary> {
  const sale = await executor.queryFirst<SaleSummary>(
    sql`${SELECT_SALE_SUMMARIES} WHERE sales.id = ${saleId}`,
  );
  return requireRow(sale, `saleId ${saleId}`);
}

/** Latest first. */
export function listEventSales(executor: SqlExecutor, eventId: string): Promise<SaleSummary[]> {
  return executor.queryAll<SaleSummary>(sql`
    ${SELECT_SALE_SUMMARIES} WHERE sales.eventId = ${eventId}
    ORDER BY sales.localDate DESC, sales.occurredAt DESC, sales.rowid DESC`);
}

export interface PieceSaleState {
  sale: SaleSummary | null;
  /** The event at which the piece is pending stock. */
  pendingEvent: MarketEventRow | null;
}

export async function getPieceSaleState(
  executor: SqlExecutor,
  pieceId: string,
): Promise<PieceSaleState> {
  const sale = await executor.queryFirst<SaleSummary>(
    sql`${SELECT_SALE_SUMMARIES} WHERE sales.pieceId = ${pieceId}`,
  );
  const pendingEvent = await executor.queryFirst<MarketEventRow>(sql`
    SELECT * FROM marketEvents
    WHERE id = (SELECT eventId FROM eventStock WHERE pieceId = ${pieceId} AND outcome = 'pending')`);
  return { sale: sale ?? null, pendingEvent: pendingEvent ?? null };
}

export async function isBasketRecorded(executor: SqlExecutor, basketId: string): Promise<boolean> {
  return (await countRows(executor, sql`sales WHERE basketId = ${basketId}`)) > 0;
}
