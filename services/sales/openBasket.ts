import sql from 'sql-template-tag';
import { selectValues } from '../../database/statements';
import { basketSchema, createBasket, updateBasket, type Basket } from '../../domain/basket';
import { matchSellable } from '../markets/stockConditions';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';
import { isBasketRecorded } from './saleQueries';

// An event's open basket is kept outside the database, so it is checked against it on every read.

interface EventBasket {
  eventId: string;
  basket: Basket;
}

function getStorageKey(eventId: string): string {
  return `basket.${eventId}`;
}

/** The event's saved basket, brought up to date, or else an empty one. */
export async function loadBasket(context: ServiceContext, eventId: string): Promise<Basket> {
  const { database, platform } = context;
  const basketJson = await platform.keyValueStore.getItem(getStorageKey(eventId));
  const basket = basketSchema.safeParse(JSON.parse(basketJson ?? 'null')).data;
  if (basket) return refreshBasket(context, { eventId, basket });
  return createBasket(platform.createId(), (await getSettings(database)).currency);
}

/** Applies every change that the database has had since the basket was filled. */
export async function refreshBasket(
  { database, platform }: ServiceContext,
  { eventId, basket }: EventBasket,
): Promise<Basket> {
  const { currency: currencyCode } = await getSettings(database);
  if (await isBasketRecorded(database, basket.id)) {
    return createBasket(platform.createId(), currencyCode);
  }
  const pieceIds = basket.items.map(item => item.pieceId);
  const sellablePieces = await database.queryAll<{
    id: string;
    name: string;
    price: number | null;
  }>(sql`
    SELECT id, name, price FROM pieces
    WHERE id IN ${selectValues(pieceIds)} AND ${matchSellable(eventId)}`);
  return updateBasket(basket, { currencyCode, sellablePieces });
}

/** Never rejects: a basket that cannot be stored can still be sold. */
export function saveBasket(
  { platform }: ServiceContext,
  { eventId, basket }: EventBasket,
): Promise<void> {
  return runAfterCommit(() =>
    platform.keyValueStore.setItem(getStorageKey(eventId), JSON.stringify(basket)),
  );
}

export function discardBasket({ platform }: ServiceContext, eventId: string): Promise<void> {
  return runAfterCommit(() => platform.keyValueStore.removeItem(getStorageKey(eventId)));
}
