import {
  closeUncountedEvent,
  insertEvent,
  insertStock,
  listStockOutcomes,
  sellPieces,
} from '../../test/builders/markets';
import { getStageName, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { setTimeZone } from '../../test/time';
import { reopenEvent } from '../markets/eventChanges';
import { getEvent } from '../markets/eventQueries';
import { addStock } from '../markets/stockChanges';
import { recordSale } from './recordSale';
import { getSale, listEventSales } from './saleQueries';

const CUSTOM_ITEM = { pieceId: null, description: 'Spoon rest', price: 1200 };

let context, eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
});

function sellItems(items, overrides = {}) {
  return recordSale(context, { basketId: 'basket', eventId, items, method: 'cash', ...overrides });
}

test('a sale moves the piece to the sold stage and marks its stock row sold', async () => {
  const pieceIds = await insertStock(context, eventId);

  await sellPieces(context, pieceIds, { eventId });

  expect(await getStageName(context, pieceIds[0])).toBe('Sold');
  expect(await listStockOutcomes(context, eventId)).toEqual(['sold']);
});

test('the first sale opens a planned event', async () => {
  await sellItems([CUSTOM_ITEM]);

  expect((await getEvent(context.database, eventId)).status).toBe('open');
});

test('an adjusted total is split between one sale per item', async () => {
  const items = [3200, 3200, 4500].map(price => ({ ...CUSTOM_ITEM, price }));

  await sellItems(items, { adjustedTotal: 10_000 });

  const sales = await listEventSales(context.database, eventId);
  expect(sales.map(sale => sale.price)).toEqual([4128, 2936, 2936]);
});

test('a total adjusted to zero gives the basket away', async () => {
  await sellItems([CUSTOM_ITEM], { adjustedTotal: 0 });

  expect(await listEventSales(context.database, eventId)).toMatchObject([{ price: 0 }]);
});

test('two concurrent calls with one basketId record once', async () => {
  const [, secondResult] = await Promise.all([sellItems([CUSTOM_ITEM]), sellItems([CUSTOM_ITEM])]);

  expect(secondResult).toBeNull();
  expect(await listEventSales(context.database, eventId)).toHaveLength(1);
});

test('a piece cannot be sold twice', async () => {
  const pieceIds = await insertStock(context, eventId);
  await sellPieces(context, pieceIds, { eventId });

  await expect(sellPieces(context, pieceIds)).rejects.toMatchObject({ code: 'PIECE_ALREADY_SOLD' });
});

test.each([
  ['BASKET_EMPTY', []],
  ['NUMBER_NEGATIVE', [{ ...CUSTOM_ITEM, price: -1 }]],
  ['NUMBER_MALFORMED', [{ ...CUSTOM_ITEM, price: 12.5 }]],
  ['AMOUNT_TOO_LARGE', [{ ...CUSTOM_ITEM, price: 10_000_000_000 }]],
  ['RECORD_NOT_FOUND', [{ ...CUSTOM_ITEM, pieceId: 'deleted' }]],
  ['BASKET_REPEATS_PIECE', Array(2).fill({ ...CUSTOM_ITEM, pieceId: 'same' })],
])('refuses a basket with %s', async (code, items) => {
  await expect(sellItems(items)).rejects.toMatchObject({ code });
});

test('a failure while writing the sales leaves the piece unsold', async () => {
  const pieceIds = await insertStock(context, eventId);
  context.platform.appProcess.failCalls(call => String(call.args[0]).includes('INSERT INTO sales'));

  await expect(sellPieces(context, pieceIds, { eventId })).rejects.toThrow();

  expect(await getStageName(context, pieceIds[0])).toBe('Finished');
  expect(await listStockOutcomes(context, eventId)).toEqual(['pending']);
});

test('an available piece that was not packed joins the stock as sold', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Finished' });

  await sellPieces(context, [pieceId], { eventId });

  expect(await listStockOutcomes(context, eventId)).toEqual(['sold']);
});

test('the stock of another event cannot be sold at this one', async () => {
  const pieceIds = await insertStock(context, await insertEvent(context));

  await expect(sellPieces(context, pieceIds, { eventId })).rejects.toMatchObject({
    code: 'PIECE_AT_OTHER_EVENT',
  });
});

test('a sale with no event takes the piece out of pending stock, and reports it', async () => {
  const pieceIds = await insertStock(context, eventId);

  const sale = await sellPieces(context, pieceIds);

  expect(sale.withdrawnEventNames).toEqual(['Spring Fair']);
  expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
});

test('a forgotten sale of a returned piece withdraws it from the event it has joined', async () => {
  const pieceIds = await insertStock(context, eventId);
  await closeUncountedEvent(context, eventId);
  const nextEventId = await insertEvent(context);
  await addStock(context, { eventId: nextEventId, pieceIds });
  await reopenEvent(context, eventId);

  await sellPieces(context, pieceIds, { eventId });

  expect(await listStockOutcomes(context, eventId)).toEqual(['sold']);
  expect(await listStockOutcomes(context, nextEventId)).toEqual(['returned']);
});

test('a sale entered after the last day of its event is dated that day', async () => {
  const pastEventId = await insertEvent(context, { date: '2026-02-27', endDate: '2026-02-28' });

  const { saleIds } = await sellItems([CUSTOM_ITEM], { eventId: pastEventId });

  expect((await getSale(context.database, saleIds[0])).localDate).toBe('2026-02-28');
});

test('a sale is dated by the local calendar day', async () => {
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(Date.UTC(2026, 3, 1, 6, 30));

  const { saleIds } = await sellItems([CUSTOM_ITEM], { eventId: null });

  expect((await getSale(context.database, saleIds[0])).localDate).toBe('2026-03-31');
});
