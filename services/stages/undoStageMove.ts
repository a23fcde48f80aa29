import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import { IS_UNSOLD } from '../pieces/pieceColumns';
import type { ServiceContext } from '../serviceContext';
import type { StageMove } from './stageMoves';

export function undoStageMove(context: ServiceContext, move: StageMove): Promise<void> {
  return context.database.runTransaction(transaction => revertStageMove(transaction, move));
}

/**
 * Reverts a move as if it had not happened. A piece stays as it is if it has since moved or sold,
 * or if its previous stage has been deleted.
 */
export async function revertStageMove(transaction: SqlExecutor, move: StageMove): Promise<void> {
  // The unary plus keeps the planner on the primary key instead of scanning the whole stage.
  const revertedRows = await transaction.queryAll<{ id: string }>(sql`
    UPDATE pieces SET
      stageId = moved.value ->> 'previousStageId',
      stageChangedAt = moved.value ->> 'previousStageChangedAt'
    FROM json_each(${JSON.stringify(move.movedPieces)}) AS moved
    WHERE pieces.id = moved.value ->> 'pieceId' AND +pieces.stageId = ${move.stageId}
      AND ${IS_UNSOLD}
      AND moved.value ->> 'previousStageId' IN (SELECT id FROM stages)
    RETURNING id`);
  const revertedIds = new Set(revertedRows.map(row => row.id));
  const revertedPieces = move.movedPieces.filter(piece => revertedIds.has(piece.pieceId));

  await transaction.execute(sql`
    DELETE FROM journalEntries
    WHERE id IN ${selectValues(revertedPieces.map(piece => piece.journalEntryId))}`);
  await transaction.execute(sql`
    UPDATE eventStock SET outcome = 'returned'
    WHERE outcome = 'pending' AND pieceId IN ${selectValues([...revertedIds])}
      AND (SELECT kind FROM pieces JOIN stages ON stages.id = stageId WHERE pieces.id = pieceId)
        <> 'finished'`);
  // OR IGNORE leaves the row returned if the piece has since joined another event.
  await transaction.execute(sql`
    UPDATE OR IGNORE eventStock SET outcome = 'pending'
    WHERE outcome = 'returned'
      AND (eventId, pieceId) IN (
        SELECT value ->> 'pendingEventId', value ->> 'pieceId'
        FROM json_each(${JSON.stringify(revertedPieces)}))
      AND (SELECT status FROM marketEvents WHERE id = eventId) <> 'closed'`);
}
