import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countRows, selectValues } from '../../database/statements';
import { createPage, PAGE_SIZE, type Page } from '../page';
import { COVER_FILE_NAME, IS_UNSOLD } from './pieceColumns';
import { matchPieceFilter, matchPieceFilterForPage, type PieceFilter } from './pieceFilter';

export interface PieceSummary {
  id: string;
  serialNumber: number;
  name: string;
  stageId: string;
  price: number | null;
  coverFileName: string | null;
}

const SUMMARY_COLUMNS = sql`id, serialNumber, name, stageId, price, ${COVER_FILE_NAME} AS coverFileName`;

/**
 * One page of the pieces that match `filter`, newest first. `cursor` is a serial number. The first
 * page of a search has `totalCount`, since a separate count would search the same text again.
 */
export async function listPieces(
  executor: SqlExecutor,
  filter: PieceFilter,
  cursor: number | null,
): Promise<Page<PieceSummary>> {
  const isMatch = await matchPieceFilterForPage(executor, filter, 'serialNumber');
  const pieces = await executor.queryAll<PieceSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM pieces
    WHERE ${isMatch} AND serialNumber < ${cursor ?? Number.MAX_SAFE_INTEGER}
    ORDER BY serialNumber DESC LIMIT ${PAGE_SIZE}`);
  const page = createPage(pieces, piece => piece.serialNumber);
  if (cursor !== null || !filter.searchText) return page;

  const olderCount =
    page.nextCursor === null ? 0 : await countOlderPieces(executor, filter, page.nextCursor);
  return { ...page, totalCount: pieces.length + olderCount };
}

function countOlderPieces(
  executor: SqlExecutor,
  filter: PieceFilter,
  serialNumber: number,
): Promise<number> {
  // The unary plus avoids the index on serialNumber, which is slower than reading the table.
  return countRows(
    executor,
    sql`pieces WHERE +serialNumber < ${serialNumber} AND ${matchPieceFilter(filter)}`,
  );
}

export function listPiecesById(
  executor: SqlExecutor,
  pieceIds: readonly string[],
): Promise<PieceSummary[]> {
  return executor.queryAll<PieceSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM pieces WHERE id IN ${selectValues(pieceIds)}
    ORDER BY serialNumber`);
}

export function countPieces(executor: SqlExecutor, filter: PieceFilter): Promise<number> {
  return countRows(executor, sql`pieces WHERE ${matchPieceFilter(filter)}`);
}

/** The id of every piece that matches `filter`, in serial number order. */
export function listPieceIds(executor: SqlExecutor, filter: PieceFilter): Promise<string[]> {
  return listPieceIdsWhere(executor, matchPieceFilter(filter));
}

/** The ids arrive as one value, since thousands of rows would each be built as an object. */
export async function listPieceIdsWhere(executor: SqlExecutor, condition: Sql): Promise<string[]> {
  const row = await executor.queryFirst<{ idsJson: string }>(sql`
    SELECT json_group_array(id) AS idsJson
    FROM (SELECT id FROM pieces WHERE ${condition} ORDER BY serialNumber)`);
  return JSON.parse(row?.idsJson ?? '[]') as string[];
}

/** Those of `pieceIds` that have no sale, in serial number order. */
export function listUnsoldPieceIds(
  executor: SqlExecutor,
  pieceIds: readonly string[],
): Promise<string[]> {
  return listPieceIdsWhere(
    executor,
    sql`id IN ${selectValues(pieceIds)}
      AND ${IS_UNSOLD}`,
  );
}
