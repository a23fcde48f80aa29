import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { joinConditions } from '../../database/statements';
import type { TestTileRow } from '../../database/tables/glazes';
import { requireRow } from '../errors/serviceError';
import { createPage, PAGE_SIZE, type Page } from '../page';
import { listPhotos, type PhotoFile } from '../photos/photoRows';
import { JOIN_RECIPE, VERSION_LABEL } from './versionColumns';

export interface TileSummary extends TestTileRow {
  /** Orders the tiles that share a `createdAt`. */
  rowNumber: number;
  recipeId: string;
  versionLabel: string;
  clayBodyName: string | null;
  coverFileName: string | null;
}

export interface Tile extends TileSummary {
  photos: PhotoFile[];
}

export interface TileFilter {
  minRating?: number;
  recipeId?: string;
  versionId?: string;
  clayBodyId?: string;
  firingId?: string;
}

export type TileCursor = Pick<TileSummary, 'createdAt' | 'rowNumber'>;

const SELECT_TILES = sql`
  SELECT
    testTiles.*, testTiles.rowid AS rowNumber, recipeId, ${VERSION_LABEL} AS versionLabel,
    (SELECT name FROM clayBodies WHERE id = clayBodyId) AS clayBodyName,
    (SELECT fileName FROM photos WHERE testTileId = testTiles.id AND sortIndex = 0) AS coverFileName
  FROM testTiles JOIN recipeVersions ON recipeVersions.id = recipeVersionId ${JOIN_RECIPE}`;

/** Newest first. */
export async function listTiles(
  executor: SqlExecutor,
  { minRating, recipeId, versionId, clayBodyId, firingId }: TileFilter,
  cursor: TileCursor | null,
): Promise<Page<TileSummary, TileCursor>> {
  const condition = joinConditions([
    minRating !== undefined && sql`rating >= ${minRating}`,
    recipeId !== undefined && sql`recipeId = ${recipeId}`,
    versionId !== undefined && sql`recipeVersionId = ${versionId}`,
    clayBodyId !== undefined && sql`clayBodyId = ${clayBodyId}`,
    firingId !== undefined && sql`firingId = ${firingId}`,
    cursor !== null &&
      sql`(testTiles.createdAt, testTiles.rowid) < (${cursor.createdAt}, ${cursor.rowNumber})`,
  ]);
  const tiles = await executor.queryAll<TileSummary>(sql`
    ${SELECT_TILES} WHERE ${condition}
    ORDER BY testTiles.createdAt DESC, testTiles.rowid DESC LIMIT ${PAGE_SIZE}`);
  return createPage(tiles, ({ createdAt, rowNumber }) => ({ createdAt, rowNumber }));
}

export async function getTile(executor: SqlExecutor, tileId: string): Promise<Tile> {
  const tile = await executor.queryFirst<TileSummary>(
    sql`${SELECT_TILES} WHERE testTiles.id = ${tileId}`,
  );
  return {
    ...requireRow(tile, `tileId ${tileId}`),
    photos: await listPhotos(executor, 'testTileId', tileId),
  };
}

/** The highest-rated tile of a version, preferring one with a photo. Null if it has no tiles. */
export async function findBestTile(
  executor: SqlExecutor,
  versionId: string,
): Promise<TileSummary | null> {
  const tile = await executor.queryFirst<TileSummary>(sql`
    ${SELECT_TILES} WHERE recipeVersionId = ${versionId}
    ORDER BY coverFileName IS NULL, rating DESC, testTiles.createdAt DESC LIMIT 1`);
  return tile ?? null;
}
