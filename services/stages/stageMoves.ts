import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { insertRows, selectValues } from '../../database/statements';
import type { Platform } from '../../platform/platform';
import { ServiceError } from '../errors/serviceError';
import type { ServiceContext } from '../serviceContext';
import { getStage } from './stageQueries';

export interface StageMoveInput {
  pieceIds: readonly string[];
  stageId: string;
  /** Text for each journal entry, such as the reason for a failure. */
  journalText?: string;
}

interface MovedPiece {
  pieceId: string;
  pieceName: string;
  previousStageId: string;
  previousStageChangedAt: number;
  journalEntryId: string;
  /** The event at which the piece was pending stock before the move. */
  pendingEventId: string | null;
}

/** What a move changed, which is all that `undoStageMove` needs. */
export interface StageMove {
  stageId: string;
  movedPieces: MovedPiece[];
}

interface MoveCandidate extends Omit<MovedPiece, 'journalEntryId'> {
  previousStageName: string;
  saleId: string | null;
}

export function movePieces(context: ServiceContext, input: StageMoveInput): Promise<StageMove> {
  return context.database.runTransaction(transaction =>
    applyStageMove(transaction, context.platform, input),
  );
}

/**
 * The only writer of a stage change. It journals each move, skips pieces that are already in the
 * stage, refuses a piece that has a sale, and returns pending stock that stops being finished.
 */
export async function applyStageMove(
  transaction: SqlExecutor,
  platform: Platform,
  { pieceIds, stageId, journalText = '' }: StageMoveInput,
): Promise<StageMove> {
  const stage = await getStage(transaction, stageId);
  const candidates = await listMoveCandidates(transaction, pieceIds, stageId);
  const soldPiece = candidates.find(candidate => candidate.saleId !== null);
  if (soldPiece) {
    throw new ServiceError('PIECE_HAS_SALE', `pieceId ${soldPiece.pieceId} has a sale`, {
      pieceName: soldPiece.pieceName,
    });
  }

  const now = platform.clock.now();
  const movedPieces = candidates.map(piece => ({ ...piece, journalEntryId: platform.createId() }));
  const movedPieceIds = selectValues(movedPieces.map(piece => piece.pieceId));
  await transaction.execute(sql`
    UPDATE pieces SET stageId = ${stageId}, stageChangedAt = ${now}, updatedAt = ${now}
    WHERE id IN ${movedPieceIds}`);
  await insertRows(
    transaction,
    'journalEntries',
    movedPieces.map(piece => ({
      id: piece.journalEntryId,
      pieceId: piece.pieceId,
      kind: 'stage' as const,
      text: journalText,
      fromStage: piece.previousStageName,
      toStage: stage.name,
      firingId: null,
      occurredAt: now,
    })),
  );
  if (stage.kind !== 'finished') {
    await transaction.execute(sql`
      UPDATE eventStock SET outcome = 'returned'
      WHERE outcome = 'pending' AND pieceId IN ${movedPieceIds}`);
  }
  return { stageId, movedPieces };
}

function listMoveCandidates(
  transaction: SqlExecutor,
  pieceIds: readonly string[],
  stageId: string,
): Promise<MoveCandidate[]> {
  return transaction.queryAll<MoveCandidate>(sql`
    SELECT
      pieces.id AS pieceId,
      pieces.name AS pieceName,
      pieces.stageId AS previousStageId,
      pieces.stageChangedAt AS previousStageChangedAt,
      (SELECT name FROM stages WHERE id = pieces.stageId) AS previousStageName,
      (SELECT id FROM sales WHERE pieceId = pieces.id) AS saleId,
      (SELECT eventId FROM eventStock WHERE pieceId = pieces.id AND outcome = 'pending')
        AS pendingEventId
    FROM pieces
    WHERE pieces.id IN ${selectValues(pieceIds)} AND pieces.isDraft = 0
      AND pieces.stageId <> ${stageId}`);
}
