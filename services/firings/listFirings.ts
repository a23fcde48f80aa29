import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { FiringRow } from '../../database/tables/firings';
import { requireRow } from '../errors/serviceError';
import { createPage, PAGE_SIZE, type Page } from '../page';

export interface FiringSummary extends FiringRow {
  pieceCount: number;
  failedCount: number;
  refireCount: number;
}

export type FiringCursor = Pick<FiringRow, 'date' | 'createdAt' | 'id'>;

const MAX_LOADED_FIRINGS = 5;

function selectFirings(condition: Sql, limit = PAGE_SIZE): Sql {
  return sql`
    SELECT
      firings.*,
      (SELECT count(*) FROM firingPieces WHERE firingId = firings.id) AS pieceCount,
      (SELECT count(*) FROM firingPieces WHERE firingId = firings.id AND outcome = 'failed')
        AS failedCount,
      (SELECT count(*) FROM firingPieces WHERE firingId = firings.id AND outcome = 'refire')
        AS refireCount
    FROM firings WHERE ${condition}
    ORDER BY date DESC, createdAt DESC, id DESC LIMIT ${limit}`;
}

export async function getFiring(executor: SqlExecutor, firingId: string): Promise<FiringSummary> {
  const firing = await executor.queryFirst<FiringSummary>(selectFirings(sql`id = ${firingId}`));
  return requireRow(firing, `firingId ${firingId}`);
}

/** Latest date first. */
export async function listFirings(
  executor: SqlExecutor,
  cursor: FiringCursor | null,
): Promise<Page<FiringSummary, FiringCursor>> {
  const condition = cursor
    ? sql`(date, createdAt, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`
    : sql`1`;
  const firings = await executor.queryAll<FiringSummary>(selectFirings(condition));
  return createPage(firings, ({ date, createdAt, id }) => ({ date, createdAt, id }));
}

/** The latest firings that are not yet unloaded and hold at least one piece. */
export function listLoadedFirings(executor: SqlExecutor): Promise<FiringSummary[]> {
  return executor.queryAll<FiringSummary>(
    selectFirings(
      sql`
      unloadedAt IS NULL AND EXISTS (SELECT 1 FROM firingPieces WHERE firingId = firings.id)`,
      MAX_LOADED_FIRINGS,
    ),
  );
}
