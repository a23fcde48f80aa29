import sql from 'sql-template-tag';
import { compareByName, type CatalogItem } from '../catalog/catalogItems';
import { requireRow } from '../errors/serviceError';
import { listPieceGlazes, type PieceGlaze } from '../glazes/pieceGlazes';
import { listPhotos, type PhotoFile } from '../photos/photoRows';
import type { ServiceContext } from '../serviceContext';
import type { SavedPieceRow } from './pieceRecords';

interface PieceDetailRow extends SavedPieceRow {
  clayBodyName: string | null;
  locationName: string | null;
  saleId: string | null;
  editDraftId: string | null;
}

export interface PieceDetail extends PieceDetailRow {
  /** How many pieces of its batch remain, itself included. 0 for a single piece. */
  batchSize: number;
  /** The pieces of its batch that are in its stage, itself included. Empty for a single piece. */
  batchIdsInStage: string[];
  tagNames: string[];
  glazes: PieceGlaze[];
  photos: PhotoFile[];
}

export async function getPieceDetail(
  { database }: ServiceContext,
  pieceId: string,
): Promise<PieceDetail> {
  const row = await database.queryFirst<PieceDetailRow>(sql`
    SELECT *,
      (SELECT name FROM clayBodies WHERE id = pieces.clayBodyId) AS clayBodyName,
      (SELECT name FROM locations WHERE id = pieces.locationId) AS locationName,
      (SELECT id FROM sales WHERE pieceId = pieces.id) AS saleId,
      (SELECT id FROM pieces AS draft WHERE draft.sourcePieceId = pieces.id) AS editDraftId
    FROM pieces WHERE id = ${pieceId} AND isDraft = 0`);
  const piece = requireRow(row, `pieceId ${pieceId}`);
  const tags = await database.queryAll<CatalogItem>(
    sql`SELECT id, name FROM pieceTags JOIN tags ON tags.id = tagId WHERE pieceId = ${pieceId}`,
  );
  const batchPieces = await database.queryAll<{ id: string; stageId: string }>(
    sql`SELECT id, stageId FROM pieces WHERE groupNumber = ${piece.batchId}`,
  );
  return {
    ...piece,
    batchSize: batchPieces.length,
    batchIdsInStage: batchPieces.filter(row => row.stageId === piece.stageId).map(row => row.id),
    tagNames: tags.sort(compareByName).map(tag => tag.name),
    glazes: await listPieceGlazes(database, pieceId),
    photos: await listPhotos(database, 'pieceId', pieceId),
  };
}
