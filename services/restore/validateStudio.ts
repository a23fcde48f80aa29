import sql, { raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import type { TableName } from '../../database/schema';
import { countRows } from '../../database/statements';
import { FIRING_ROLES, STAGE_KINDS } from '../../domain/stages';
import { draftJsonSchema } from '../drafts/draftRecords';
import { ServiceError } from '../errors/serviceError';

interface Invariant {
  tableName: TableName;
  description: string;
  condition: Sql;
}

/** What the screens and services rely on, and no constraint on a single row can state. */
const INVARIANTS: Invariant[] = [
  {
    tableName: 'stages',
    description: 'every stage kind has a stage',
    condition: sql`(SELECT count(DISTINCT kind) FROM stages) = ${STAGE_KINDS.length}`,
  },
  {
    tableName: 'stages',
    description: 'every firing role has a stage',
    condition: sql`(SELECT count(firingRole) FROM stages) = ${FIRING_ROLES.length}`,
  },
  {
    tableName: 'settings',
    description: 'lastSerialNumber is at least every serialNumber and batchId',
    condition: sql`NOT EXISTS (
      SELECT 1 FROM pieces WHERE serialNumber > lastSerialNumber OR batchId > lastSerialNumber)`,
  },
  {
    tableName: 'settings',
    description: 'lastTileNumber is at least the number in every generated tileCode',
    condition: sql`NOT EXISTS (
      SELECT 1 FROM testTiles
      WHERE tileCode = 'T' || CAST(substr(tileCode, 2, 9) AS INTEGER)
        AND CAST(substr(tileCode, 2) AS INTEGER) > lastTileNumber)`,
  },
  {
    tableName: 'glazeRecipes',
    description: 'every recipe has a version',
    condition: sql`NOT EXISTS (
      SELECT 1 FROM glazeRecipes WHERE id NOT IN (SELECT recipeId FROM recipeVersions))`,
  },
];

const recipeRowsSchema = z.array(
  z.object({ material: z.string(), percent: z.number().nonnegative() }),
);

const JSON_COLUMNS: [tableName: TableName, columnName: string, schema: z.ZodType][] = [
  ['recipeVersions', 'ingredientsJson', recipeRowsSchema],
  ['recipeVersions', 'additionsJson', recipeRowsSchema],
  ['pieces', 'draftValuesJson', draftJsonSchema.partial()],
];

export function createRecordError(tableName: TableName, cause: string): ServiceError {
  return new ServiceError('BACKUP_RECORD_INVALID', `table ${tableName} is invalid: ${cause}`, {
    tableName,
  });
}

/** Checks what the row schemas cannot: references, rules across rows, and JSON inside columns. */
export async function assertValidStudio(executor: SqlExecutor): Promise<void> {
  const violation = await executor.queryFirst<{ table: string; parent: string }>(
    sql`SELECT "table", parent FROM pragma_foreign_key_check LIMIT 1`,
  );
  if (violation) {
    throw new ServiceError(
      'BACKUP_REFERENCE_DANGLING',
      `a row of ${violation.table} refers to a missing row of ${violation.parent}`,
      { tableName: violation.table },
    );
  }

  for (const { tableName, description, condition } of INVARIANTS) {
    if ((await countRows(executor, sql`settings WHERE ${condition}`)) === 0) {
      throw createRecordError(tableName, `expected that ${description}`);
    }
  }

  for (const [tableName, columnName, schema] of JSON_COLUMNS) {
    const rows = await executor.queryAll<{ json: string }>(
      sql`SELECT ${raw(columnName)} AS json FROM ${raw(tableName)} WHERE json IS NOT NULL`,
    );
    if (!rows.every(({ json }) => schema.safeParse(JSON.parse(json)).success)) {
      throw createRecordError(tableName, `${columnName} does not match its schema`);
    }
  }
}
