import sql from 'sql-template-tag';
import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import { insertRows, joinAssignments } from '../../database/statements';
import { notesSchema, optionalNameSchema } from '../../domain/inputSchemas';
import { parseInput, requireRow } from '../errors/serviceError';
import { removeUnreferencedPhotoFiles } from '../photos/photoCleanup';
import { photoFileSchema, replacePhotos } from '../photos/photoRows';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';
import { assertVersionsExist } from './versionUsage';

export const MAX_PHOTOS_PER_TILE = 10;

export const TILE_RATINGS = [1, 2, 3, 4, 5];

const ratingSchema = z.literal(TILE_RATINGS, 'TILE_RATING_OUT_OF_RANGE').nullable();

export const tileSchema = z.object({
  /** A blank code becomes the next in the sequence T1, T2, T3. */
  tileCode: optionalNameSchema,
  recipeVersionId: z.string().min(1, 'TILE_VERSION_REQUIRED'),
  clayBodyId: z.string().nullable(),
  firingId: z.string().nullable(),
  rating: ratingSchema,
  result: notesSchema,
  photos: z.array(photoFileSchema),
});

export type TileValues = z.input<typeof tileSchema>;

export const EMPTY_TILE: TileValues = {
  tileCode: '',
  recipeVersionId: '',
  clayBodyId: null,
  firingId: null,
  rating: null,
  result: '',
  photos: [],
};

export async function getNextTileCode(executor: SqlExecutor): Promise<string> {
  return `T${(await getSettings(executor)).lastTileNumber + 1}`;
}

/** Updates the tile `tileId`, or creates a tile if there is no `tileId`. Returns its id. */
export async function saveTile(
  context: ServiceContext,
  { tileId, values }: { tileId?: string; values: TileValues },
): Promise<string> {
  const { database, platform } = context;
  const { photos, ...fields } = parseInput(tileSchema, values);
  const id = tileId ?? platform.createId();

  await database.runTransaction(async transaction => {
    await assertVersionsExist(transaction, [fields.recipeVersionId]);
    const columns = { ...fields, tileCode: await reserveTileCode(transaction, fields.tileCode) };
    if (tileId === undefined) {
      const createdAt = platform.clock.now();
      await insertRows(transaction, 'testTiles', [{ ...columns, id, createdAt }]);
    } else {
      await updateTileRow(transaction, id, columns);
    }
    await replacePhotos(transaction, platform, {
      ownerColumn: 'testTileId',
      ownerIds: [id],
      photos,
    });
  });
  await removeUnreferencedPhotoFiles(context);
  return id;
}

export async function rateTile(
  { database }: ServiceContext,
  { tileId, rating }: { tileId: string; rating: number | null },
): Promise<void> {
  await updateTileRow(database, tileId, { rating: parseInput(ratingSchema, rating) });
}

export async function deleteTile(context: ServiceContext, tileId: string): Promise<void> {
  await context.database.execute(sql`DELETE FROM testTiles WHERE id = ${tileId}`);
  await removeUnreferencedPhotoFiles(context);
}

/** Moves the sequence past the code, so that no suggested code repeats one written on a tile. */
async function reserveTileCode(transaction: SqlExecutor, typedCode: string): Promise<string> {
  const tileCode = typedCode || (await getNextTileCode(transaction));
  const tileNumber = Number(/^T(\d{1,9})$/i.exec(tileCode)?.[1] ?? 0);
  await transaction.execute(
    sql`UPDATE settings SET lastTileNumber = max(lastTileNumber, ${tileNumber})`,
  );
  return tileCode;
}

async function updateTileRow(
  executor: SqlExecutor,
  tileId: string,
  columns: Partial<Omit<TileValues, 'photos'>>,
): Promise<void> {
  const row = await executor.queryFirst(
    sql`UPDATE testTiles SET ${joinAssignments(columns)} WHERE id = ${tileId} RETURNING id`,
  );
  requireRow(row, `tileId ${tileId}`);
}
