import { z } from 'zod';
import { getCurrencyExponent } from './currencies';
import { sumAmounts } from './sales';

const basketItemSchema = z.object({
  /** Null for a custom item. */
  pieceId: z.string().nullable(),
  description: z.string(),
  price: z.int().nonnegative(),
});
export type BasketItem = z.infer<typeof basketItemSchema>;

export const basketSchema = z.object({
  /** Becomes the `basketId` of the sales, so that a basket is recorded at most once. */
  id: z.string(),
  /** The currency whose minor units the amounts are in. */
  currencyCode: z.string(),
  items: z.array(basketItemSchema),
  /** Replaces the subtotal. It was agreed for exactly these items. */
  adjustedTotal: z.int().nonnegative().nullable(),
});
export type Basket = z.infer<typeof basketSchema>;

export function createBasket(id: string, currencyCode: string): Basket {
  return { id, currencyCode, items: [], adjustedTotal: null };
}

export function calculateSubtotal(items: readonly { price: number }[]): number {
  return sumAmounts(items.map(item => item.price));
}

export function calculateBasketTotal(basket: Basket): number {
  return basket.adjustedTotal ?? calculateSubtotal(basket.items);
}

export function addBasketItem(basket: Basket, item: BasketItem): Basket {
  return { ...basket, items: [...basket.items, item], adjustedTotal: null };
}

export function removeBasketItem(basket: Basket, item: BasketItem): Basket {
  return { ...basket, items: basket.items.filter(other => other !== item), adjustedTotal: null };
}

export function listItemsOfPieces(basket: Basket, pieceIds: readonly string[]): BasketItem[] {
  return basket.items.filter(item => item.pieceId !== null && pieceIds.includes(item.pieceId));
}

interface BasketUpdate {
  currencyCode: string;
  /** The basket's pieces that can still be sold. */
  sellablePieces: readonly { id: string; name: string; price: number | null }[];
}

/**
 * Applies the current names, prices and currency. Drops an item whose piece can no longer be sold
 * or whose price the currency cannot express, and with it the adjusted total.
 */
export function updateBasket(basket: Basket, update: BasketUpdate): Basket {
  const { currencyCode, sellablePieces } = update;
  const exponentChange =
    getCurrencyExponent(currencyCode) - getCurrencyExponent(basket.currencyCode);

  const items = basket.items.flatMap(item => {
    const piece = sellablePieces.find(({ id }) => id === item.pieceId);
    const price = piece?.price ?? rescaleAmount(item.price, exponentChange);
    if (price === null || (item.pieceId !== null && !piece)) return [];
    return [{ pieceId: item.pieceId, description: piece?.name ?? item.description, price }];
  });
  const adjustedTotal =
    basket.adjustedTotal !== null && items.length === basket.items.length
      ? rescaleAmount(basket.adjustedTotal, exponentChange)
      : null;
  return { id: basket.id, currencyCode, items, adjustedTotal };
}

/** Keeps the face value. Returns null if that would need rounding. */
function rescaleAmount(minorUnits: number, exponentChange: number): number | null {
  const factor = 10 ** Math.abs(exponentChange);
  if (exponentChange >= 0) return minorUnits * factor;
  return minorUnits % factor === 0 ? minorUnits / factor : null;
}
