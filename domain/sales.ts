import { z } from 'zod';
import { createAmountSchema, localDateSchema, nameSchema } from './inputSchemas';
import type { MoneyFormat } from './money';

export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface SaleValues<Amount = string> {
  description: string;
  price: Amount;
  method: PaymentMethod;
  localDate: string;
}

export function createSaleSchema(format: MoneyFormat): z.ZodType<SaleValues<number>, SaleValues> {
  return z.object({
    description: nameSchema,
    price: createAmountSchema(format),
    method: z.enum(PAYMENT_METHODS),
    localDate: localDateSchema,
  });
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Splits `total` in proportion to `prices` by largest remainder, with ties going to the earlier
 * index. Prices that are all zero split equally. Uses BigInt because total × price can exceed 2^53.
 */
export function splitTotal(total: number, prices: readonly number[]): number[] {
  const weights = prices.some(price => price > 0) ? prices : prices.map(() => 1);
  const weightSum = BigInt(sumAmounts(weights));
  const shares = weights.map(weight => {
    const product = BigInt(total) * BigInt(weight);
    return { amount: Number(product / weightSum), remainder: Number(product % weightSum) };
  });

  const remainingUnits = total - sumAmounts(shares.map(share => share.amount));
  const sharesByRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of sharesByRemainder.slice(0, remainingUnits)) share.amount += 1;
  return shares.map(share => share.amount);
}
