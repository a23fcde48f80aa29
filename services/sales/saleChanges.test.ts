import sql from 'sql-template-tag';
import {
  insertEvent,
  insertStock,
  listStockOutcomes,
  sellPieces,
} from '../../test/builders/markets';
import { getStageId, getStageName, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { deleteEvent } from '../markets/eventChanges';
import { getEvent } from '../markets/eventQueries';
import { returnStock } from '../markets/stockChanges';
import { createStage, deleteStage } from '../stages/editStages';
import { deleteSale, undoSale, updateSale } from './saleChanges';
import { getSale, listEventSales } from './saleQueries';

let context, eventId, pieceId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
  [pieceId] = await insertStock(context, eventId);
});

function readMarketTables() {
  return context.database.queryFirst(sql`
    SELECT
      (SELECT json_group_array(json_array(id, stageId, stageChangedAt)) FROM pieces) AS pieces,
      (SELECT json_group_array(json_array(eventId, pieceId, outcome)) FROM eventStock) AS stock,
      (SELECT json_group_array(status) FROM marketEvents) AS statuses,
      (SELECT count(*) FROM journalEntries) AS journalEntryCount,
      (SELECT count(*) FROM sales) AS saleCount`);
}

test('updateSale saves the description, price, method and date', async () => {
  const [saleId] = (await sellPieces(context, [pieceId], { eventId })).saleIds;
  const values = { description: 'Seconds mug', method: 'card', localDate: '2026-03-09' };

  await updateSale(context, { saleId, values: { ...values, price: '30,5' } });

  expect(await getSale(context.database, saleId)).toMatchObject({ ...values, price: 3050 });
});

test.each([
  [true, 'Finished', 'pending'],
  [false, 'Sold', 'returned'],
])(
  'deleteSale with shouldRestoreStage %s leaves the piece %s and its stock row %s',
  async (shouldRestoreStage, expectedStageName, expectedOutcome) => {
    const [saleId] = (await sellPieces(context, [pieceId], { eventId })).saleIds;

    await deleteSale(context, { saleId, shouldRestoreStage });

    expect(await getStageName(context, pieceId)).toBe(expectedStageName);
    expect(await listStockOutcomes(context, eventId)).toEqual([expectedOutcome]);
  },
);

test('deleteSale restores an unfinished stage', async () => {
  const glazedId = await insertPiece(context, { stageName: 'Glazed' });
  const [saleId] = (await sellPieces(context, [glazedId])).saleIds;

  await deleteSale(context, { saleId, shouldRestoreStage: true });

  expect(await getStageName(context, glazedId)).toBe('Glazed');
});

test('deleteSale falls back to the finished stage for a piece that was already in Sold', async () => {
  const movedId = await insertPiece(context, { stageName: 'Sold' });
  const [saleId] = (await sellPieces(context, [movedId])).saleIds;

  await deleteSale(context, { saleId, shouldRestoreStage: true });

  expect(await getStageName(context, movedId)).toBe('Finished');
});

test('undoSale reverts a basket of pending, returned and unpacked pieces exactly', async () => {
  const [returnedId] = await insertStock(context, eventId);
  await returnStock(context, { eventId, pieceIds: [returnedId] });
  const unpackedId = await insertPiece(context, { stageName: 'Finished' });
  const expectedTables = await readMarketTables();
  const sale = await sellPieces(context, [pieceId, returnedId, unpackedId], { eventId });

  await undoSale(context, sale);

  expect(await readMarketTables()).toEqual(expectedTables);
});

test('undoSale of a sale with no event puts the piece back in the stock it left', async () => {
  const sale = await sellPieces(context, [pieceId]);

  await undoSale(context, sale);

  expect(await listStockOutcomes(context, eventId)).toEqual(['pending']);
});

test('undoSale keeps the event open if it has other sales', async () => {
  const firstSale = await sellPieces(context, [pieceId], { eventId });
  await sellPieces(context, await insertStock(context, eventId), { eventId });

  await undoSale(context, firstSale);

  expect((await getEvent(context.database, eventId)).status).toBe('open');
});

test('a repeated undoSale does not touch a later sale of the same piece', async () => {
  const firstSale = await sellPieces(context, [pieceId], { eventId });
  await undoSale(context, firstSale);
  await sellPieces(context, [pieceId], { eventId });

  await undoSale(context, firstSale);

  expect(await listEventSales(context.database, eventId)).toHaveLength(1);
  expect(await listStockOutcomes(context, eventId)).toEqual(['sold']);
});

test('undoSale works after the event has been deleted', async () => {
  const sale = await sellPieces(context, [pieceId], { eventId });
  await deleteEvent(context, eventId);

  await undoSale(context, sale);

  expect(await getStageName(context, pieceId)).toBe('Finished');
});

test('undoSale falls back to a stage of the same kind if the previous one was deleted', async () => {
  const sale = await sellPieces(context, [pieceId], { eventId });
  await createStage(context, { name: 'Ready', kind: 'finished', color: '#6E9468' });
  await deleteStage(context, await getStageId(context, 'Finished'));

  await undoSale(context, sale);

  expect(await getStageName(context, pieceId)).toBe('Ready');
});
