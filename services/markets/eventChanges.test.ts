import {
  closeUncountedEvent,
  EVENT_VALUES,
  insertEvent,
  insertStock,
  listStockOutcomes,
  sellPieces,
} from '../../test/builders/markets';
import { createTestContext } from '../../test/testContext';
import { deletePieces } from '../pieces/deletePieces';
import { deleteSale, undoSale, updateSale } from '../sales/saleChanges';
import { getSale } from '../sales/saleQueries';
import { closeEvent, deleteEvent, reopenEvent, updateEvent } from './eventChanges';
import { getEvent, getEventOverview, listClosedEvents } from './eventQueries';
import {
  addStock,
  markStockBroken,
  removeStock,
  returnStock,
  setStockPacked,
  setStockPrice,
} from './stockChanges';
import { countAvailablePieces } from './stockQueries';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('a new event is planned, with typed amounts in minor units and blank ones as zero', async () => {
  const eventId = await insertEvent(context, { stallFee: '12,50', openingFloat: ' ' });

  expect(await getEvent(context.database, eventId)).toMatchObject({
    status: 'planned',
    stallFee: 1250,
    openingFloat: 0,
  });
});

test.each([
  [{ name: '  ' }, 'NAME_REQUIRED'],
  [{ stallFee: '-5' }, 'NUMBER_NEGATIVE'],
  [{ date: '2026-02-30' }, 'DATE_INVALID'],
  [{ endDate: '2026-03-09' }, 'EVENT_ENDS_BEFORE_START'],
])('refuses an event with %j', async (overrides, code) => {
  await expect(insertEvent(context, overrides)).rejects.toMatchObject({ code });
});

test('updateEvent saves the edited fields', async () => {
  const eventId = await insertEvent(context);

  await updateEvent(context, { eventId, values: { ...EVENT_VALUES, endDate: '2026-03-11' } });

  expect((await getEvent(context.database, eventId)).endDate).toBe('2026-03-11');
});

test('closing stores the counts, and leaves a blank one uncounted', async () => {
  const eventId = await insertEvent(context);

  await closeEvent(context, { eventId, counts: { countedCash: '168', cardTotal: '' } });

  expect(await getEvent(context.database, eventId)).toMatchObject({
    status: 'closed',
    countedCash: 16_800,
    cardTotal: null,
  });
});

test('closed events are paged latest first, with none skipped on a shared date', async () => {
  for (let index = 0; index < 45; index++) {
    await closeUncountedEvent(context, await insertEvent(context));
  }

  const firstPage = await listClosedEvents(context.database, null);
  const secondPage = await listClosedEvents(context.database, firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(45);
});

describe('an event with one sold and one unsold piece', () => {
  let eventId, soldId, unsoldId, sale;

  beforeEach(async () => {
    eventId = await insertEvent(context);
    [soldId, unsoldId] = await insertStock(context, eventId, { pieceCount: 2 });
    sale = await sellPieces(context, [soldId], { eventId });
  });

  test('closing returns the unsold piece', async () => {
    await closeUncountedEvent(context, eventId);

    expect(await listStockOutcomes(context, eventId)).toEqual(['sold', 'returned']);
  });

  test('reopening leaves returned stock returned', async () => {
    await closeUncountedEvent(context, eventId);

    await reopenEvent(context, eventId);

    expect((await getEvent(context.database, eventId)).status).toBe('open');
    expect(await listStockOutcomes(context, eventId)).toEqual(['sold', 'returned']);
  });

  test('deleting keeps the sale, without the event', async () => {
    await deleteEvent(context, eventId);

    expect(await getSale(context.database, sale.saleIds[0])).toMatchObject({
      eventId: null,
      price: 3800,
    });
  });

  test('deleting makes the unsold piece available again', async () => {
    await deleteEvent(context, eventId);

    expect(await countAvailablePieces(context.database, {})).toBe(1);
  });

  test('deleting the sold piece after closing keeps the money totals', async () => {
    await closeUncountedEvent(context, eventId);

    await deletePieces(context, [soldId]);

    expect(await getEventOverview(context.database, eventId)).toMatchObject({
      salesTotal: 3800,
      cashSales: 3800,
    });
  });

  const getSelection = () => ({ eventId, pieceIds: [unsoldId] });
  const saleValues = { description: 'Mug', price: '1', method: 'card', localDate: '2026-03-10' };

  test.each(
    Object.entries({
      updateEvent: () => updateEvent(context, { eventId, values: EVENT_VALUES }),
      closeEvent: () => closeUncountedEvent(context, eventId),
      deleteEvent: () => deleteEvent(context, eventId),
      addStock: () => addStock(context, getSelection()),
      removeStock: () => removeStock(context, getSelection()),
      setStockPacked: () => setStockPacked(context, { ...getSelection(), isPacked: true }),
      setStockPrice: () => setStockPrice(context, { ...getSelection(), priceText: '1' }),
      returnStock: () => returnStock(context, getSelection()),
      markStockBroken: () => markStockBroken(context, getSelection()),
      recordSale: () => sellPieces(context, [unsoldId], { eventId }),
      updateSale: () => updateSale(context, { saleId: sale.saleIds[0], values: saleValues }),
      deleteSale: () => deleteSale(context, { saleId: sale.saleIds[0], shouldRestoreStage: true }),
      undoSale: () => undoSale(context, sale),
    }),
  )('once closed, refuses %s', async (_name, write) => {
    await closeUncountedEvent(context, eventId);

    await expect(write()).rejects.toMatchObject({ code: 'EVENT_CLOSED' });
  });
});
