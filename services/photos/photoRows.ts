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

/**
 * Gives each owner exactly `photos`, in order. The first photo of a piece becomes its cover. Call
 * `removeUnreferencedPhotoFiles` after the commit.
 */
export async function replacePhotos(
  transaction: SqlExecutor,
  platform: Platform,
  input: {
    ownerColumn: PhotoOwnerColumn;
    ownerIds: readonly string[];
    photos: readonly PhotoFile[];
  },
): Promise<void> {
  const { ownerColumn, ownerIds, photos } = input;
  await transaction.execute(
    sql`DELETE FROM photos WHERE ${raw(ownerColumn)} IN ${selectValues(ownerIds)}`,
  );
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
  await insertRows(transaction, 'photos', rows);
  if (ownerColumn === 'pieceId') {
    await transaction.execute(sql`
      UPDATE pieces
      SET coverPhotoId = (SELECT id FROM photos WHERE pieceId = pieces.id AND sortIndex = 0)
      WHERE id IN ${selectValues(ownerIds)}`);
  }
}
