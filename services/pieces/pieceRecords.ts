import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { insertRows, selectValues } from '../../database/statements';
import type { PieceRow } from '../../database/tables/pieces';
import { formatFieldAmount } from '../../domain/money';
import type { Platform } from '../../platform/platform';
import { requireRow } from '../errors/serviceError';
import { listPieceGlazes, replacePieceGlazes } from '../glazes/pieceGlazes';
import { listPhotos, replacePhotos } from '../photos/photoRows';
import { getMoneyFormat } from '../settings/getSettings';
import { createPieceSearchText } from './pieceFilter';
import type { PieceValues } from './pieceValues';

export interface SavedPieceRow extends PieceRow {
  serialNumber: number;
}

export async function getSavedPiece(
  executor: SqlExecutor,
  pieceId: string,
): Promise<SavedPieceRow> {
  const piece = await executor.queryFirst<SavedPieceRow>(
    sql`SELECT * FROM pieces WHERE id = ${pieceId} AND isDraft = 0`,
  );
  return requireRow(piece, `pieceId ${pieceId}`);
}

/** A new row with the columns that pieces and drafts share. The caller overrides the others. */
export function createPieceRow(
  id: string,
  { name, notes, stageId, clayBodyId, locationId }: Omit<PieceValues, 'price' | 'quantity'>,
  now: number,
): PieceRow {
  return {
    id,
    name,
    notes,
    stageId,
    clayBodyId,
    locationId,
    searchText: createPieceSearchText({ name, notes }),
    stageChangedAt: now,
    createdAt: now,
    updatedAt: now,
    isDraft: 0,
    serialNumber: null,
    batchId: null,
    price: null,
    coverPhotoId: null,
    sourcePieceId: null,
    draftValuesJson: null,
  };
}

/** Reads a piece or a draft as editor values. */
export async function loadPieceValues(
  executor: SqlExecutor,
  platform: Platform,
  piece: PieceRow,
): Promise<PieceValues> {
  const { id, name, notes, stageId, clayBodyId, locationId, price } = piece;
  const moneyFormat = await getMoneyFormat(executor, platform.locale);
  const glazes = await listPieceGlazes(executor, id);
  const tags = await executor.queryAll<{ tagId: string }>(
    sql`SELECT tagId FROM pieceTags WHERE pieceId = ${id}`,
  );
  return {
    name,
    notes,
    stageId,
    clayBodyId,
    locationId,
    tagIds: tags.map(tag => tag.tagId),
    glazeLayers: glazes.map(({ recipeVersionId, applicationNotes }) => ({
      recipeVersionId,
      applicationNotes,
    })),
    photos: await listPhotos(executor, 'pieceId', id),
    price: formatFieldAmount(price, moneyFormat),
    quantity: '1',
  };
}

/** Replaces the tags, glazes and photos of each piece. A list that is undefined stays as it is. */
export async function replacePieceLists(
  transaction: SqlExecutor,
  platform: Platform,
  pieceIds: readonly string[],
  { tagIds, glazeLayers, photos }: Partial<Pick<PieceValues, 'tagIds' | 'glazeLayers' | 'photos'>>,
): Promise<void> {
  if (tagIds) {
    await transaction.execute(
      sql`DELETE FROM pieceTags WHERE pieceId IN ${selectValues(pieceIds)}`,
    );
    const rows = pieceIds.flatMap(pieceId => tagIds.map(tagId => ({ pieceId, tagId })));
    await insertRows(transaction, 'pieceTags', rows);
  }
  if (glazeLayers) await replacePieceGlazes(transaction, pieceIds, glazeLayers);
  if (photos) {
    await replacePhotos(transaction, platform, {
      ownerColumn: 'pieceId',
      ownerIds: pieceIds,
      photos,
    });
  }
}

/** Sets `updatedAt` on the saved pieces among `pieceIds`, and returns their ids. */
export async function markPiecesUpdated(
  transaction: SqlExecutor,
  pieceIds: readonly string[],
  updatedAt: number,
): Promise<string[]> {
  const rows = await transaction.queryAll<{ id: string }>(sql`
    UPDATE pieces SET updatedAt = ${updatedAt}
    WHERE id IN ${selectValues(pieceIds)} AND isDraft = 0 RETURNING id`);
  return rows.map(row => row.id);
}

export function deleteDraftRow(executor: SqlExecutor, draftId: string): Promise<void> {
  return executor.execute(sql`DELETE FROM pieces WHERE id = ${draftId} AND isDraft = 1`);
}
