import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { insertRows, selectValues } from '../../database/statements';
import type { FiringPieceRow, FiringRow } from '../../database/tables/firings';
import { describeFiring } from '../../domain/firings';
import type { Platform } from '../../platform/platform';
import { parseLocalDate, toLocalDate, type LocalDate } from '../../utils/localDate';
import { ServiceError } from '../errors/serviceError';

export function listFiringPieces(
  executor: SqlExecutor,
  firingId: string,
): Promise<FiringPieceRow[]> {
  return executor.queryAll<FiringPieceRow>(
    sql`SELECT * FROM firingPieces WHERE firingId = ${firingId}`,
  );
}

export async function listFiringPieceIds(
  executor: SqlExecutor,
  firingId: string,
): Promise<string[]> {
  return (await listFiringPieces(executor, firingId)).map(row => row.pieceId);
}

/**
 * Links and journals the saved pieces among `pieceIds` that are not linked yet. A piece that joins
 * an unloaded firing is a record of the past: it counts as passed, and keeps its stage.
 */
export async function addFiringPieces(
  transaction: SqlExecutor,
  platform: Platform,
  firing: FiringRow,
  pieceIds: readonly string[],
): Promise<void> {
  const isUnloaded = firing.unloadedAt !== null;
  if (!isUnloaded) await assertNotLoadedElsewhere(transaction, firing.id, pieceIds);

  const addedRows = await transaction.queryAll<{ pieceId: string }>(sql`
    INSERT INTO firingPieces (firingId, pieceId, outcome)
    SELECT ${firing.id}, id, ${isUnloaded ? 'passed' : null} FROM pieces
    WHERE id IN ${selectValues(pieceIds)} AND isDraft = 0
    ON CONFLICT (firingId, pieceId) DO NOTHING
    RETURNING pieceId`);
  const entry = {
    kind: 'firing' as const,
    text: describeFiring(firing),
    fromStage: null,
    toStage: null,
    firingId: firing.id,
    occurredAt: getJournalTime(firing.date, platform.clock.now()),
  };
  await insertRows(
    transaction,
    'journalEntries',
    addedRows.map(({ pieceId }) => ({ ...entry, id: platform.createId(), pieceId })),
  );
}

/** Unlinks the pieces, and removes the journal entries that linking wrote. */
export async function removeFiringPieces(
  transaction: SqlExecutor,
  firingId: string,
  pieceIds: readonly string[],
): Promise<void> {
  const condition = sql`firingId = ${firingId} AND pieceId IN ${selectValues(pieceIds)}`;
  await transaction.execute(sql`DELETE FROM firingPieces WHERE ${condition}`);
  await transaction.execute(sql`DELETE FROM journalEntries WHERE kind = 'firing' AND ${condition}`);
}

/** Rewrites the text of the firing's journal entries from the firing and each piece's outcome. */
export async function updateFiringEntries(
  transaction: SqlExecutor,
  firing: FiringRow,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE journalEntries SET text = ${describeFiring(firing)} ||
      CASE (
        SELECT outcome FROM firingPieces
        WHERE firingId = ${firing.id} AND pieceId = journalEntries.pieceId)
      WHEN 'refire' THEN '. Needs a refire' WHEN 'failed' THEN '. Lost' ELSE '' END
    WHERE kind = 'firing' AND firingId = ${firing.id}`);
}

/** A past firing is journaled at noon of its day, and any other firing when it is loaded. */
export function getJournalTime(firingDate: LocalDate, now: number): number {
  return firingDate < toLocalDate(now) ? parseLocalDate(firingDate).setHours(12) : now;
}

export async function assertNotLoadedElsewhere(
  transaction: SqlExecutor,
  firingId: string,
  pieceIds: readonly string[],
): Promise<void> {
  const piece = await transaction.queryFirst<{ id: string; name: string }>(sql`
    SELECT id, name FROM firingPieces JOIN pieces ON pieces.id = pieceId
    WHERE pieceId IN ${selectValues(pieceIds)} AND outcome IS NULL AND firingId <> ${firingId}
    LIMIT 1`);
  if (piece) {
    throw new ServiceError(
      'PIECE_IN_OTHER_FIRING',
      `pieceId ${piece.id} is in a loaded firing other than firingId ${firingId}`,
      { pieceName: piece.name },
    );
  }
}
