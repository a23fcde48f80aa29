import type { MoneyFormatter } from '../../domain/moneyFormatter';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

/** `$38`, `$38 each` for a batch, or `No price`. */
export function describePrice({ price, pieceIds }: PieceGroup, money: MoneyFormatter): string {
  if (price === null) return 'No price';
  return `${money.formatShortAmount(price)}${pieceIds.length > 1 ? ' each' : ''}`;
}
