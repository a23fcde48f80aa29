import sql, { type Sql } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { StageRow } from '../../database/tables/catalog';
import type { StageKind } from '../../domain/stages';
import { requireRow } from '../errors/serviceError';

export function listStages(executor: SqlExecutor): Promise<StageRow[]> {
  return executor.queryAll<StageRow>(sql`SELECT * FROM stages ORDER BY sortIndex`);
}

export function getStage(executor: SqlExecutor, stageId: string): Promise<StageRow> {
  return getFirstStage(executor, sql`id = ${stageId}`, `stageId ${stageId}`);
}

export function getFirstStageOfKind(executor: SqlExecutor, kind: StageKind): Promise<StageRow> {
  return getFirstStage(executor, sql`kind = ${kind}`, `stage kind ${kind}`);
}

/** A condition on `pieces` that holds for pieces in any stage of `kind`. */
export function matchStageKind(kind: StageKind): Sql {
  return sql`pieces.stageId IN (SELECT id FROM stages WHERE kind = ${kind})`;
}

async function getFirstStage(
  executor: SqlExecutor,
  condition: Sql,
  description: string,
): Promise<StageRow> {
  const stage = await executor.queryFirst<StageRow>(
    sql`SELECT * FROM stages WHERE ${condition} ORDER BY sortIndex LIMIT 1`,
  );
  return requireRow(stage, description);
}
