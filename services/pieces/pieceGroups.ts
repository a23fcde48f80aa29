import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { type Page } from '../page';
import { COVER_FILE_NAME } from './pieceColumns';

/** Fewer than the rows on a page of another list, because each batch holds several pieces. */
export const BATCHES_PER_PAGE = 20;

/** Tells the pieces of a batch apart by their layers. A single piece is a group of its own. */
const BATCH_GLAZE_KEY = sql`iif(pieces.batchId IS NULL, NULL,
  (SELECT group_concat(recipeVersionId ORDER BY layer) FROM pieceGlazes WHERE pieceId = pieces.id))`;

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

type Member = [serialNumber: number, id: string];

interface PieceGroupRow extends Omit<PieceGroup, 'id' | 'pieceIds' | 'serialNumbers'> {
  groupNumber: number;
  /** JSON: `[[serialNumber, id]]`, in any order. An ordered aggregate is slower than a sort here. */
  membersJson: string;
}

/** Every group of the saved pieces that meet `condition`, newest first. For bounded sets only. */
export async function listPieceGroups(
  executor: SqlExecutor,
  condition: Sql,
): Promise<PieceGroup[]> {
  return (await queryGroupRows(executor, condition)).map(toPieceGroup);
}

/**
 * One page of the same list. A page holds whole batches, so no group is split. A list that spans
 * some of the stages passes `stageCondition`, a condition on `stages`.
 */
export async function listPieceGroupPage(
  executor: SqlExecutor,
  condition: Sql,
  cursor: number | null,
  stageCondition?: Sql,
): Promise<Page<PieceGroup>> {
  const isAfterCursor = sql`(${condition}) AND pieces.groupNumber < ${cursor ?? Number.MAX_SAFE_INTEGER}`;
  const pageGroupNumbers = stageCondition
    ? selectNewestGroupsInStages(stageCondition, isAfterCursor, BATCHES_PER_PAGE)
    : selectNewestGroups(isAfterCursor, BATCHES_PER_PAGE);
  // The unary plus keeps the planner from reading the pieces by any index but the group's.
  const rows = await queryGroupRows(
    executor,
    sql`pieces.groupNumber IN (${pageGroupNumbers}) AND +(${condition})`,
  );
  const groupNumbers = [...new Set(rows.map(row => row.groupNumber))];
  return { items: rows.map(toPieceGroup), nextCursor: groupNumbers[BATCHES_PER_PAGE - 1] ?? null };
}

function selectNewestGroups(condition: Sql, limit: number): Sql {
  return sql`
    SELECT DISTINCT pieces.groupNumber FROM pieces WHERE pieces.isDraft = 0 AND ${condition}
    ORDER BY pieces.groupNumber DESC LIMIT ${limit}`;
}

/** Selects `groupNumber`. Takes the newest of each stage first, so that no stage is read whole. */
export function selectNewestGroupsInStages(
  stageCondition: Sql,
  condition: Sql,
  limit: number,
): Sql {
  const newestInStage = selectNewestGroups(sql`pieces.stageId = stages.id AND ${condition}`, limit);
  return sql`
    SELECT DISTINCT newest.value AS groupNumber
    FROM stages, json_each((SELECT json_group_array(groupNumber) FROM (${newestInStage}))) AS newest
    WHERE ${stageCondition}
    ORDER BY groupNumber DESC LIMIT ${limit}`;
}

function queryGroupRows(executor: SqlExecutor, condition: Sql): Promise<PieceGroupRow[]> {
  return executor.queryAll<PieceGroupRow>(sql`
    SELECT
      pieces.groupNumber, pieces.name, pieces.stageId, pieces.price, pieces.clayBodyId,
      pieces.locationId,
      min(pieces.stageChangedAt) AS stageChangedAt,
      max(${COVER_FILE_NAME}) AS coverFileName,
      json_group_array(json_array(pieces.serialNumber, pieces.id)) AS membersJson
    FROM pieces
    WHERE pieces.isDraft = 0 AND (${condition})
    GROUP BY
      pieces.groupNumber, pieces.name, pieces.stageId, pieces.price, pieces.clayBodyId,
      pieces.locationId, ${BATCH_GLAZE_KEY}
    ORDER BY pieces.groupNumber DESC, min(pieces.serialNumber)`);
}

function toPieceGroup({ membersJson, ...row }: PieceGroupRow): PieceGroup {
  const members = JSON.parse(membersJson) as [Member, ...Member[]];
  members.sort(([first], [second]) => first - second);
  return {
    ...row,
    id: members[0][1],
    pieceIds: members.map(([, id]) => id),
    serialNumbers: members.map(([serialNumber]) => serialNumber),
  };
}
