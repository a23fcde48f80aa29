import sql from 'sql-template-tag';
import type { EventValues } from '../../domain/marketEvents';
import { requireRow } from '../../services/errors/serviceError';
import { closeEvent, createEvent } from '../../services/markets/eventChanges';
import { getPieceMarketStates } from '../../services/markets/pieceMarketStates';
import { addStock } from '../../services/markets/stockChanges';
import { recordSale, type RecordedSale, type SaleInput } from '../../services/sales/recordSale';
import type { ServiceContext } from '../../services/serviceContext';
import { insertBatch } from './pieces';

/** A one-day event on the day that every test starts. */
export const EVENT_VALUES: EventValues = {
  name: 'Spring Fair',
  date: '2026-03-10',
  endDate: null,
  venue: 'Town Hall',
  stallFee: '',
  openingFloat: '',
};

export function insertEvent(
  context: ServiceContext,
  overrides: Partial<EventValues> = {},
): Promise<string> {
  return createEvent(context, { ...EVENT_VALUES, ...overrides });
}

interface StockOptions {
  name?: string;
  price?: number | null;
  pieceCount?: number;
  /** Null inserts separate pieces instead of a batch. */
  batchId?: null;
}

/** Inserts finished pieces, as one batch, and adds them to the event's stock. Returns their ids. */
export async function insertStock(
  context: ServiceContext,
  eventId: string,
  { name = 'Mug', price = 3800, pieceCount = 1, ...overrides }: StockOptions = {},
): Promise<string[]> {
  const pieceIds = await insertBatch(context, pieceCount, {
    ...overrides,
    name,
    price,
    stageName: 'Finished',
  });
  await addStock(context, { eventId, pieceIds });
  return pieceIds;
}

/** Sells the pieces at their own prices as one basket, by default for cash and with no event. */
export async function sellPieces(
  context: ServiceContext,
  pieceIds: string[],
  overrides: Partial<SaleInput> = {},
): Promise<RecordedSale> {
  const pieces = await getPieceMarketStates(context.database, pieceIds);
  const recordedSale = await recordSale(context, {
    basketId: context.platform.createId(),
    eventId: null,
    items: pieces.map(({ id, name, price }) => ({
      pieceId: id,
      description: name,
      price: price ?? 0,
    })),
    method: 'cash',
    ...overrides,
  });
  return requireRow(recordedSale ?? undefined, 'recorded sale');
}

export function closeUncountedEvent(context: ServiceContext, eventId: string): Promise<void> {
  return closeEvent(context, { eventId, counts: { countedCash: '', cardTotal: '' } });
}

/** The outcome of each of the event's stock rows, in serial number order. */
export async function listStockOutcomes(
  context: ServiceContext,
  eventId: string,
): Promise<string[]> {
  const rows = await context.database.queryAll<{ outcome: string }>(sql`
    SELECT outcome FROM eventStock JOIN pieces ON pieces.id = pieceId
    WHERE eventId = ${eventId} ORDER BY serialNumber`);
  return rows.map(row => row.outcome);
}

/** Makes the piece pending stock at a new planned event, and returns the event's id. */
export async function insertPendingStock(
  context: ServiceContext,
  pieceId: string,
): Promise<string> {
  const eventId = await insertEvent(context);
  await context.database.execute(
    sql`INSERT INTO eventStock (eventId, pieceId, outcome) VALUES (${eventId}, ${pieceId}, 'pending')`,
  );
  return eventId;
}
