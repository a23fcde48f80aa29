import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows, selectValues } from '../../database/statements';
import { ServiceError } from '../errors/serviceError';

export interface VersionUsage {
  pieceCount: number;
  draftCount: number;
  tileCount: number;
}

/** Counts the records that use any of `versionIds`, each record once. */
export async function getVersionUsage(
  executor: SqlExecutor,
  versionIds: readonly string[],
): Promise<VersionUsage> {
  const usesVersion = sql`recipeVersionId IN ${selectValues(versionIds)}`;
  // Drafts are few, so subtracting them avoids reading the row of every saved piece.
  const draftCount = await countRows(
    executor,
    sql`pieces WHERE isDraft = 1
      AND EXISTS (SELECT 1 FROM pieceGlazes WHERE pieceId = pieces.id AND ${usesVersion})`,
  );
  const glazedCount = await countRows(
    executor,
    sql`(SELECT DISTINCT pieceId FROM pieceGlazes WHERE ${usesVersion})`,
  );
  const tileCount = await countRows(executor, sql`testTiles WHERE ${usesVersion}`);
  return { pieceCount: glazedCount - draftCount, draftCount, tileCount };
}

export function isInUse(usage: VersionUsage): boolean {
  return usage.pieceCount + usage.draftCount + usage.tileCount > 0;
}

export async function assertVersionsExist(
  executor: SqlExecutor,
  versionIds: readonly string[],
): Promise<void> {
  const rowCount = await countRows(
    executor,
    sql`recipeVersions WHERE id IN ${selectValues(versionIds)}`,
  );
  if (rowCount < new Set(versionIds).size) {
    throw new ServiceError('VERSION_DELETED', `no row for one of versionIds ${versionIds.join()}`);
  }
}
