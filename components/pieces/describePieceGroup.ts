import pluralize from 'pluralize';
import { formatSerialNumber } from '../../domain/serialNumbers';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

/** `No. 142` for a single piece, and `12 pieces` for a batch. */
export function describePieceGroup({ serialNumbers }: Pick<PieceGroup, 'serialNumbers'>): string {
  const [serialNumber] = serialNumbers;
  return serialNumbers.length === 1 && serialNumber !== undefined
    ? formatSerialNumber(serialNumber)
    : pluralize('piece', serialNumbers.length, true);
}
