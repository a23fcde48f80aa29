import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import { insertRows, selectValues } from '../../database/statements';
import { photoRowSchema } from '../../database/tables/photos';
import { MAX_PHOTOS_PER_PIECE } from '../../domain/limits';
import type { Platform } from '../../platform/platform';

export const photoFileSchema = photoRowSchema.pick({
  fileName: true,
  width: true,
  height: true,
  takenAt: true,
});

/** A stored image, apart from the record that owns it. Forms hold lists of these. */
export type PhotoFile = z.infer<typeof photoFileSchema>;

export const photoListSchema = z
  .array(photoFileSchema)
  .max(MAX_PHOTOS_PER_PIECE, 'TOO_MANY_PHOTOS');

type PhotoOwnerColumn = 'pieceId' | 'journalEntryId' | 'testTileId';

export function listPhotos(
  executor: SqlExecutor,
  ownerColumn: PhotoOwnerColumn,
  ownerId: string,
): Promise<PhotoFile[]> {
  return executor.queryAll<PhotoFile>(sql`
    SELECT fileName, width, height, takenAt FROM photos
    WHERE ${raw(ownerColumn)} = ${ownerId} ORDER BY sortIndex`);
}

interface OwnedPhotos {
  ownerColumn: PhotoOwnerColumn;
  ownerIds: readonly string[];
  photos: readonly PhotoFile[];
}

/**
 * Gives each owner exactly `photos`, in order. The first photo of a piece becomes its cover. Call
 * `removeUnreferencedPhotoFiles` after the commit.
 */
export async function replacePhotos(
  transaction: SqlExecutor,
  platform: Platform,
  input: OwnedPhotos,
): Promise<void> {
  const { ownerColumn, ownerIds } = input;
  await transaction.execute(
    sql`DELETE FROM photos WHERE ${raw(ownerColumn)} IN ${selectValues(ownerIds)}`,
  );
  await insertPhotos(transaction, platform, input);
  if (ownerColumn === 'pieceId') await updateCoverPhotoIds(transaction, ownerIds);
}

/** Gives each owner a row for each of `photos`, with `sortIndex` counting from 0. */
export function insertPhotos(
  transaction: SqlExecutor,
  platform: Platform,
  { ownerColumn, ownerIds, photos }: OwnedPhotos,
): Promise<void> {
  const rows = ownerIds.flatMap(ownerId =>
    photos.map((photo, sortIndex) => ({
      ...photo,
      id: platform.createId(),
      pieceId: null,
      journalEntryId: null,
      testTileId: null,
      [ownerColumn]: ownerId,
      sortIndex,
    })),
  );
  return insertRows(transaction, 'photos', rows);
}

/** Makes each piece's first photo its cover. */
export function updateCoverPhotoIds(
  transaction: SqlExecutor,
  pieceIds: readonly string[],
): Promise<void> {
  return transaction.execute(sql`
    UPDATE pieces
    SET coverPhotoId = (SELECT id FROM photos WHERE pieceId = pieces.id AND sortIndex = 0)
    WHERE id IN ${selectValues(pieceIds)}`);
}
