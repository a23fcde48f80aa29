import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows, selectValues } from '../../database/statements';
import { requireRow, ServiceError } from '../errors/serviceError';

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
  const usage = await executor.queryFirst<VersionUsage>(sql`
    SELECT
      count(*) FILTER (WHERE isDraft = 0) AS pieceCount,
      count(*) FILTER (WHERE isDraft = 1) AS draftCount,
      (SELECT count(*) FROM testTiles WHERE ${usesVersion}) AS tileCount
    FROM pieces WHERE id IN (SELECT pieceId FROM pieceGlazes WHERE ${usesVersion})`);
  return requireRow(usage, 'version usage');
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
