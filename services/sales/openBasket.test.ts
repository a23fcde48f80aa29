import {
  closeUncountedEvent,
  insertEvent,
  insertStock,
  sellPieces,
} from '../../test/builders/markets';
import { getStageId } from '../../test/builders/pieces';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { reopenEvent } from '../markets/eventChanges';
import { addStock, removeStock, setStockPrice } from '../markets/stockChanges';
import { deletePieces } from '../pieces/deletePieces';
import { createManualRecoveryCopy } from '../recovery/recoveryCopies';
import { listRecoveryCopies } from '../recovery/recoveryFiles';
import { restoreStudio } from '../restore/restoreStudio';
import { changeCurrency } from '../settings/changeCurrency';
import { movePieces } from '../stages/stageMoves';
import { loadBasket, saveBasket } from './openBasket';
import { recordSale } from './recordSale';

const CUSTOM_ITEM = { pieceId: null, description: 'Spoon rest', price: 1200 };

let context, eventId, pieceIds, basket;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await insertEvent(context);
  pieceIds = await insertStock(context, eventId, { name: 'Mug', price: 3800 });
  basket = {
    id: 'basket',
    currencyCode: 'USD',
    items: [{ pieceId: pieceIds[0], description: 'Mug', price: 3800 }, CUSTOM_ITEM],
    adjustedTotal: 4500,
  };
  await saveBasket(context, { eventId, basket });
});

test('the basket survives a restart', async () => {
  expect(await loadBasket(await relaunchContext(context), eventId)).toEqual(basket);
});

test('each event has its own basket', async () => {
  expect((await loadBasket(context, await insertEvent(context))).items).toEqual([]);
});

test.each(
  Object.entries({
    sold: () => sellPieces(context, pieceIds),
    deleted: () => deletePieces(context, pieceIds),
    'moved to Failed': async () =>
      movePieces(context, { pieceIds, stageId: await getStageId(context, 'Failed') }),
    'moved to another event': async () => {
      await removeStock(context, { eventId, pieceIds });
      await addStock(context, { eventId: await insertEvent(context), pieceIds });
    },
  }),
)('a piece that is %s leaves the basket, and the adjusted total with it', async (_name, change) => {
  await change();

  expect(await loadBasket(context, eventId)).toMatchObject({
    items: [CUSTOM_ITEM],
    adjustedTotal: null,
  });
});

test('a piece in the basket follows a change of its price', async () => {
  await setStockPrice(context, { eventId, pieceIds, priceText: '40' });

  expect((await loadBasket(context, eventId)).items[0].price).toBe(4000);
});

test('a basket that was recorded just before the app was killed is not offered again', async () => {
  await recordSale(context, { basketId: basket.id, eventId, items: basket.items, method: 'cash' });

  const nextBasket = await loadBasket(await relaunchContext(context), eventId);

  expect(nextBasket.items).toEqual([]);
  expect(nextBasket.id).not.toBe(basket.id);
});

test.each([
  ['JPY', [38, 12], 45],
  ['KWD', [38_000, 12_000], 45_000],
])('a change to %s keeps the face values', async (currencyCode, prices, adjustedTotal) => {
  await changeCurrency(context, currencyCode);

  expect(await loadBasket(context, eventId)).toMatchObject({
    items: prices.map(price => ({ price })),
    adjustedTotal,
  });
});

test('an item whose price the new currency cannot express is dropped, not rounded', async () => {
  const items = [{ ...CUSTOM_ITEM, price: 1250 }];
  await saveBasket(context, { eventId, basket: { ...basket, items } });

  await changeCurrency(context, 'JPY');

  expect((await loadBasket(context, eventId)).items).toEqual([]);
});

test('a restore drops the pieces that the restored studio does not have', async () => {
  await createManualRecoveryCopy(context);
  const [copy] = await listRecoveryCopies(context.platform.fileStore);
  const [laterId] = await insertStock(context, eventId, { name: 'Bowl', price: 4500 });
  const items = [...basket.items, { pieceId: laterId, description: 'Bowl', price: 4500 }];
  await saveBasket(context, { eventId, basket: { ...basket, items } });

  await restoreStudio(
    context,
    { kind: 'recoveryCopy', copy },
    { confirmPreview: async () => true },
  );

  expect(await loadBasket(context, eventId)).toEqual({ ...basket, adjustedTotal: null });
});

test('closing the event discards its basket', async () => {
  await closeUncountedEvent(context, eventId);
  await reopenEvent(context, eventId);

  expect((await loadBasket(context, eventId)).items).toEqual([]);
});
