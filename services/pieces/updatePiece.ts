import sql from 'sql-template-tag';
import { joinAssignments } from '../../database/statements';
import type { PieceRow } from '../../database/tables/pieces';
import { synchronizeReminders } from '../checks/synchronizeReminders';
import { parseInput } from '../errors/serviceError';
import { removeUnreferencedPhotoFiles } from '../photos/photoCleanup';
import type { ServiceContext } from '../serviceContext';
import { getMoneyFormat } from '../settings/getSettings';
import { applyStageMove } from '../stages/stageMoves';
import { createPieceSearchText } from './pieceFilter';
import { getSavedPiece, replacePieceLists } from './pieceRecords';
import { createPieceSchema, pickFields, type PieceField, type PieceValues } from './pieceValues';

/** A saved piece, and where it stood when an edit of it began. */
export type EditSource = Pick<PieceRow, 'id' | 'stageId' | 'stageChangedAt'>;

interface PieceUpdate {
  source: EditSource;
  values: PieceValues;
  editedFields: readonly PieceField[];
}

/** Applies only `editedFields`, and consumes the piece's edit draft. */
export async function updatePiece(context: ServiceContext, update: PieceUpdate): Promise<void> {
  const { database, platform } = context;
  await database.runTransaction(async transaction => {
    const piece = await getSavedPiece(transaction, update.source.id);
    const schema = createPieceSchema(await getMoneyFormat(transaction, platform.locale));
    const changes = pickFields(parseInput(schema, update.values), update.editedFields);
    const { name = piece.name, notes = piece.notes, clayBodyId, locationId, price } = changes;
    const assignments = joinAssignments({
      name,
      notes,
      clayBodyId,
      locationId,
      price,
      searchText: createPieceSearchText({ name, notes }),
      updatedAt: platform.clock.now(),
    });

    await transaction.execute(sql`UPDATE pieces SET ${assignments} WHERE id = ${piece.id}`);
    await replacePieceLists(transaction, platform, [piece.id], changes);
    if (changes.stageId !== undefined && !hasMovedSince(piece, update.source)) {
      await applyStageMove(transaction, platform, {
        pieceIds: [piece.id],
        stageId: changes.stageId,
      });
    }
    await transaction.execute(sql`DELETE FROM pieces WHERE sourcePieceId = ${piece.id}`);
  });
  await removeUnreferencedPhotoFiles(context);
  // A reminder shows the name of its piece.
  if (update.editedFields.includes('name')) await synchronizeReminders(context);
}

export function hasMovedSince(piece: PieceRow, source: Omit<EditSource, 'id'>): boolean {
  return piece.stageId !== source.stageId || piece.stageChangedAt !== source.stageChangedAt;
}
