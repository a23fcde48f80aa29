import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { Page } from '../page';
import { listPieceGroupPage, type PieceGroup } from '../pieces/pieceGroups';

/** The number of saved pieces in each stage, by stage id. */
export async function countPiecesByStage(executor: SqlExecutor): Promise<Record<string, number>> {
  const rows = await executor.queryAll<{ id: string; pieceCount: number }>(sql`
    SELECT id, (SELECT count(*) FROM pieces WHERE stageId = stages.id AND isDraft = 0) AS pieceCount
    FROM stages`);
  return Object.fromEntries(rows.map(row => [row.id, row.pieceCount]));
}

export function listStageCards(
  executor: SqlExecutor,
  stageId: string,
  cursor: number | null,
): Promise<Page<PieceGroup>> {
  return listPieceGroupPage(executor, sql`pieces.stageId = ${stageId}`, cursor);
}
