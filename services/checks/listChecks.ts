import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { CheckRow } from '../../database/tables/checks';
import { createPage, PAGE_SIZE, type Page } from '../page';
import { COVER_FILE_NAME } from '../pieces/pieceColumns';

/** The piece fields are null for a check with no piece. */
export interface CheckSummary extends CheckRow {
  pieceName: string | null;
  stageId: string | null;
  coverFileName: string | null;
}

export type CheckStatus = 'open' | 'done';
export type CheckCursor = Pick<CheckRow, 'id' | 'dueAt' | 'doneAt'>;

const SELECT_CHECKS = sql`
  SELECT checks.*, pieces.name AS pieceName, pieces.stageId, ${COVER_FILE_NAME} AS coverFileName
  FROM checks LEFT JOIN pieces ON pieces.id = checks.pieceId`;

/** The open checks that meet `condition`, soonest first. */
export function listOpenChecks(
  executor: SqlExecutor,
  condition: Sql,
  limit = PAGE_SIZE,
): Promise<CheckSummary[]> {
  return executor.queryAll<CheckSummary>(sql`
    ${SELECT_CHECKS} WHERE doneAt IS NULL AND (${condition})
    ORDER BY dueAt, checks.id LIMIT ${limit}`);
}

export function listPieceChecks(executor: SqlExecutor, pieceId: string): Promise<CheckSummary[]> {
  return listOpenChecks(executor, sql`checks.pieceId = ${pieceId}`);
}

/** Open checks come soonest first, and done checks most recently done first. */
export async function listChecks(
  executor: SqlExecutor,
  status: CheckStatus,
  cursor: CheckCursor | null,
): Promise<Page<CheckSummary, CheckCursor>> {
  const checks =
    status === 'done'
      ? await listDoneChecks(executor, cursor)
      : await listOpenChecks(
          executor,
          cursor ? sql`(dueAt, checks.id) > (${cursor.dueAt}, ${cursor.id})` : sql`1`,
        );
  return createPage(checks, ({ id, dueAt, doneAt }) => ({ id, dueAt, doneAt }));
}

function listDoneChecks(
  executor: SqlExecutor,
  cursor: CheckCursor | null,
): Promise<CheckSummary[]> {
  const condition = cursor ? sql`(doneAt, checks.id) < (${cursor.doneAt}, ${cursor.id})` : sql`1`;
  return executor.queryAll<CheckSummary>(sql`
    ${SELECT_CHECKS} WHERE doneAt IS NOT NULL AND ${condition}
    ORDER BY doneAt DESC, checks.id DESC LIMIT ${PAGE_SIZE}`);
}

export function findCheck(executor: SqlExecutor, checkId: string): Promise<CheckRow | undefined> {
  return executor.queryFirst<CheckRow>(sql`SELECT * FROM checks WHERE id = ${checkId}`);
}
