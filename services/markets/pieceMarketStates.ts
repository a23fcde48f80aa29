import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import type { StageKind } from '../../domain/stages';
import { ServiceError } from '../errors/serviceError';
import { COVER_FILE_NAME } from '../pieces/pieceColumns';

/** A saved piece, with what decides whether it can be stocked or sold. */
export interface PieceMarketState {
  id: string;
  serialNumber: number;
  name: string;
  price: number | null;
  coverFileName: string | null;
  stageId: string;
  stageKind: StageKind;
  saleId: string | null;
  /** The event at which the piece is pending stock. */
  pendingEventId: string | null;
  pendingEventName: string | null;
}

/** In serial number order. Throws RECORD_NOT_FOUND unless every id is a saved piece. */
export async function getPieceMarketStates(
  executor: SqlExecutor,
  pieceIds: readonly string[],
): Promise<PieceMarketState[]> {
  const pieces = await executor.queryAll<PieceMarketState>(sql`
    SELECT
      pieces.id, pieces.serialNumber, pieces.name, pieces.price, pieces.stageId,
      ${COVER_FILE_NAME} AS coverFileName,
      (SELECT kind FROM stages WHERE id = pieces.stageId) AS stageKind,
      (SELECT id FROM sales WHERE pieceId = pieces.id) AS saleId,
      marketEvents.id AS pendingEventId,
      marketEvents.name AS pendingEventName
    FROM pieces
      LEFT JOIN eventStock ON eventStock.pieceId = pieces.id AND eventStock.outcome = 'pending'
      LEFT JOIN marketEvents ON marketEvents.id = eventStock.eventId
    WHERE pieces.id IN ${selectValues(pieceIds)} AND pieces.isDraft = 0
    ORDER BY pieces.serialNumber`);
  const missingCount = new Set(pieceIds).size - pieces.length;
  if (missingCount > 0) {
    throw new ServiceError('RECORD_NOT_FOUND', `${missingCount} of pieceIds are not saved pieces`);
  }
  return pieces;
}

export function assertUnsold(piece: PieceMarketState): void {
  if (piece.saleId === null) return;
  throw new ServiceError('PIECE_ALREADY_SOLD', `pieceId ${piece.id} has saleId ${piece.saleId}`, {
    pieceName: piece.name,
  });
}

/** Throws unless the piece is finished, unsold, and not pending at an event other than `eventId`. */
export function assertAvailable(piece: PieceMarketState, eventId: string): void {
  assertUnsold(piece);
  const details = { pieceName: piece.name, eventName: piece.pendingEventName ?? '' };
  if (piece.stageKind !== 'finished') {
    const message = `pieceId ${piece.id} has stageKind ${piece.stageKind}`;
    throw new ServiceError('PIECE_NOT_FINISHED', message, details);
  }
  if (piece.pendingEventId !== null && piece.pendingEventId !== eventId) {
    const message = `pieceId ${piece.id} is pending at eventId ${piece.pendingEventId}`;
    throw new ServiceError('PIECE_AT_OTHER_EVENT', message, details);
  }
}
