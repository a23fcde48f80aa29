/** Reads how many pieces of a batch were typed. Null unless it is from 1 to `pieceCount`. */
export function parseBatchCount(text: string, pieceCount: number): number | null {
  const count = Number(text);
  return /^\s*\d+\s*$/.test(text) && count >= 1 && count <= pieceCount ? count : null;
}
