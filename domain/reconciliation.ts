import { z } from 'zod';
import { createOptionalAmountSchema } from './inputSchemas';
import type { MoneyFormat } from './money';

export interface TillCounts<Amount = string> {
  countedCash: Amount;
  cardTotal: Amount;
}

/** A blank field means that the amount was not counted. */
export function createTillCountsSchema(
  format: MoneyFormat,
): z.ZodType<TillCounts<number | null>, TillCounts> {
  return z.object({
    countedCash: createOptionalAmountSchema(format),
    cardTotal: createOptionalAmountSchema(format),
  });
}

export function calculateExpectedCash(event: { openingFloat: number; cashSales: number }): number {
  return event.openingFloat + event.cashSales;
}

/** Positive for a surplus, negative for a shortfall, and null if nothing was counted. */
export function calculateDifference(counted: number | null, expected: number): number | null {
  return counted === null ? null : counted - expected;
}

export function calculateEventNet(event: { salesTotal: number; stallFee: number }): number {
  return event.salesTotal - event.stallFee;
}

/** The unsold pieces whose price equals a surplus, and whose sale may not have been recorded. */
export function findForgottenSaleCandidates<Piece extends { price: number | null }>(
  difference: number | null,
  unsoldPieces: readonly Piece[],
): Piece[] {
  if (difference === null || difference <= 0) return [];
  return unsoldPieces.filter(piece => piece.price === difference);
}
