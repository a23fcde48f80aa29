import {
  closeUncountedEvent,
  insertEvent,
  insertStock,
  listStockOutcomes,
  sellPieces,
} from '../../test/builders/markets';
import { getStageName, insertBatch, insertPiece } from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { createCatalogItem } from '../catalog/catalogItems';
import { getEventOverview } from './eventQueries';
import {
  addStock,
  markStockBroken,
  removeStock,
  returnStock,
  setStockPacked,
  setStockPrice,
} from './stockChanges';
import { getEventStock, getSellableGroups, listAvailablePieceIds } from './stockQueries';

let context, eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
});

test('only finished, unsold pieces that are not pending anywhere are available', async () => {
  const availableId = await insertPiece(context, { stageName: 'Finished' });
  await insertPiece(context, { stageName: 'Glazed' });
  await sellPieces(context, [await insertPiece(context, { stageName: 'Finished' })]);
  await insertStock(context, eventId);

  expect(await listAvailablePieceIds(context.database, {})).toEqual([availableId]);
});

test('addStock refuses a piece that is pending at another event, and names that event', async () => {
  const pieceIds = await insertStock(context, await insertEvent(context, { name: 'Craft Fair' }));

  await expect(addStock(context, { eventId, pieceIds })).rejects.toMatchObject({
    code: 'PIECE_AT_OTHER_EVENT',
    details: { eventName: 'Craft Fair' },
  });
});

test('addStock adds nothing if one of the pieces is not finished', async () => {
  const pieceIds = [
    await insertPiece(context, { stageName: 'Finished' }),
    await insertPiece(context, { stageName: 'Glazed' }),
  ];

  await expect(addStock(context, { eventId, pieceIds })).rejects.toMatchObject({
    code: 'PIECE_NOT_FINISHED',
  });
  expect(await listStockOutcomes(context, eventId)).toEqual([]);
});

test('a piece returned from a closed event can join another', async () => {
  const pastEventId = await insertEvent(context);
  const pieceIds = await insertStock(context, pastEventId);
  await closeUncountedEvent(context, pastEventId);

  await addStock(context, { eventId, pieceIds });

  expect(await listStockOutcomes(context, eventId)).toEqual(['pending']);
});

test('a returned piece can be added to the same event again', async () => {
  const pieceIds = await insertStock(context, eventId);
  await returnStock(context, { eventId, pieceIds });

  await addStock(context, { eventId, pieceIds });

  expect(await listStockOutcomes(context, eventId)).toEqual(['pending']);
});

test('stock that is removed and put back keeps its packed ticks', async () => {
  const pieceIds = await insertStock(context, eventId, { pieceCount: 3 });
  await setStockPacked(context, { eventId, pieceIds: pieceIds.slice(0, 2), isPacked: true });

  await addStock(context, await removeStock(context, { eventId, pieceIds }));

  expect(await getEventOverview(context.database, eventId)).toMatchObject({
    pendingCount: 3,
    packedCount: 2,
  });
});

test('removeStock keeps the rows of sold pieces', async () => {
  const pieceIds = await insertStock(context, eventId, { pieceCount: 2 });
  await sellPieces(context, [pieceIds[0]], { eventId });

  await removeStock(context, { eventId, pieceIds });

  expect(await listStockOutcomes(context, eventId)).toEqual(['sold']);
});

test('the overview counts, values and finds the unpriced among pending stock', async () => {
  const mugIds = await insertStock(context, eventId, { pieceCount: 3, price: 3800 });
  await insertStock(context, eventId, { price: null });
  await setStockPacked(context, { eventId, pieceIds: mugIds, isPacked: true });
  await sellPieces(context, [mugIds[0]], { eventId });

  expect(await getEventOverview(context.database, eventId)).toMatchObject({
    stockCount: 4,
    soldCount: 1,
    pendingCount: 3,
    packedCount: 2,
    unpricedCount: 1,
    pendingValue: 7600,
  });
});

test('setStockPrice prices every selected piece', async () => {
  const pieceIds = await insertStock(context, eventId, { pieceCount: 2, price: null });

  await setStockPrice(context, { eventId, pieceIds, priceText: '26,50' });

  expect((await getEventOverview(context.database, eventId)).pendingValue).toBe(5300);
});

test('returnStock with a location returns the pieces to it', async () => {
  const pieceIds = await insertStock(context, eventId, { pieceCount: 2 });
  const { id: locationId } = await createCatalogItem(context, { kind: 'locations', name: 'Shop' });

  await returnStock(context, { eventId, pieceIds, locationId });

  expect((await getEventStock(context.database, eventId)).returned).toMatchObject([
    { pieceIds, locationId },
  ]);
});

test('a broken piece fails and leaves the stock as returned', async () => {
  const pieceIds = await insertStock(context, eventId);

  await markStockBroken(context, { eventId, pieceIds });

  expect(await getStageName(context, pieceIds[0])).toBe('Failed');
  expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
});

test('a search by number finds one piece of a batch', async () => {
  const pieceIds = await insertStock(context, eventId, { pieceCount: 3 });

  const { stock } = await getSellableGroups(context.database, { eventId, searchText: '#2' });

  expect(stock).toMatchObject([{ pieceIds: [pieceIds[1]] }]);
});

test('a search offers available pieces, but not the stock of another event', async () => {
  const availableId = await insertPiece(context, { stageName: 'Finished' });
  await insertStock(context, await insertEvent(context));

  const { others } = await getSellableGroups(context.database, { eventId, searchText: 'mug' });

  expect(others).toMatchObject([{ id: availableId }]);
});

test('stocking, selling and closing take as many statements for 500 pieces as for 2', async () => {
  async function countStatements(pieceCount) {
    const eventId = await insertEvent(context);
    const pieceIds = await insertBatch(context, pieceCount, { stageName: 'Finished' });
    const statements = await recordStatements(context, async () => {
      await addStock(context, { eventId, pieceIds });
      await sellPieces(context, pieceIds.slice(pieceCount / 2), { eventId });
      await closeUncountedEvent(context, eventId);
    });
    return statements.length;
  }

  expect(await countStatements(500)).toBe(await countStatements(2));
});
