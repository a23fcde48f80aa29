import type { PieceMarketState } from '../../../services/markets/pieceMarketStates';

/** Pieces with the same name and price, which share one price field. */
export interface SaleLine {
  firstPiece: PieceMarketState;
  pieceIds: string[];
}

export function groupIntoSaleLines(pieces: readonly PieceMarketState[]): SaleLine[] {
  const linesByKey = new Map<string, SaleLine>();
  for (const piece of pieces) {
    const key = JSON.stringify([piece.name, piece.price]);
    const line = linesByKey.get(key) ?? { firstPiece: piece, pieceIds: [] };
    line.pieceIds.push(piece.id);
    linesByKey.set(key, line);
  }
  return [...linesByKey.values()];
}
