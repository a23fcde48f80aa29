import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { PAGE_SIZE, type Page } from '../page';
import { COVER_FILE_NAME } from './pieceColumns';

/** A single piece, or the pieces of one batch that are still identical. */
export interface PieceGroup {
  /** The first of `pieceIds`. */
  id: string;
  /** In serial number order. */
  pieceIds: string[];
  serialNumbers: number[];
  name: string;
  stageId: string;
  /** The earliest among the group's pieces. */
  stageChangedAt: number;
  price: number | null;
  clayBodyId: string | null;
  locationId: string | null;
  coverFileName: string | null;
}

interface PieceGroupRow extends Omit<PieceGroup, 'pieceIds' | 'serialNumbers'> {
  groupNumber: number;
  pieceIdsJson: string;
  serialNumbersJson: string;
}

/** Every group of the saved pieces that meet `condition`, newest first. For bounded sets only. */
export async function listPieceGroups(
  executor: SqlExecutor,
  condition: Sql,
): Promise<PieceGroup[]> {
  return (await queryGroupRows(executor, condition)).map(toPieceGroup);
}

/** One page of the same list. A page holds whole batches, so no group is split. */
export async function listPieceGroupPage(
  executor: SqlExecutor,
  condition: Sql,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  const rows = await queryGroupRows(
    executor,
    sql`(${condition}) AND pieces.groupNumber IN (
      SELECT DISTINCT pieces.groupNumber FROM pieces
      WHERE pieces.isDraft = 0 AND (${condition})
        AND pieces.groupNumber < ${cursor ?? Number.MAX_SAFE_INTEGER}
      ORDER BY pieces.groupNumber DESC LIMIT ${PAGE_SIZE})`,
  );
  const groupNumbers = [...new Set(rows.map(row => row.groupNumber))];
  return { items: rows.map(toPieceGroup), nextCursor: groupNumbers[PAGE_SIZE - 1] ?? null };
}

function queryGroupRows(executor: SqlExecutor, condition: Sql): Promise<PieceGroupRow[]> {
  return executor.queryAll<PieceGroupRow>(sql`
    SELECT
      pieces.groupNumber, pieces.name, pieces.stageId, pieces.price, pieces.clayBodyId,
      pieces.locationId,
      min(pieces.stageChangedAt) AS stageChangedAt,
      max(${COVER_FILE_NAME}) AS coverFileName,
      json_group_array(pieces.id ORDER BY pieces.serialNumber) ->> 0 AS id,
      json_group_array(pieces.id ORDER BY pieces.serialNumber) AS pieceIdsJson,
      json_group_array(pieces.serialNumber ORDER BY pieces.serialNumber) AS serialNumbersJson
    FROM pieces
    WHERE pieces.isDraft = 0 AND (${condition})
    GROUP BY
      pieces.groupNumber, pieces.name, pieces.stageId, pieces.price, pieces.clayBodyId,
      pieces.locationId,
      (SELECT group_concat(recipeVersionId ORDER BY layer) FROM pieceGlazes WHERE pieceId = pieces.id)
    ORDER BY pieces.groupNumber DESC, min(pieces.serialNumber)`);
}

function toPieceGroup({ pieceIdsJson, serialNumbersJson, ...row }: PieceGroupRow): PieceGroup {
  return {
    ...row,
    pieceIds: JSON.parse(pieceIdsJson) as string[],
    serialNumbers: JSON.parse(serialNumbersJson) as number[],
  };
}
