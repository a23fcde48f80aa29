import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { SqlValue } from '../platform/sqlDriver';
import type { SqlExecutor } from './database';
import { listColumnNames } from './recordTables';
import type { TableName, TableRow } from './schema';

/** The right side of `IN`, as one parameter however long the list: `id IN ${selectValues(ids)}`. */
export function selectValues(values: readonly SqlValue[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Joins the conditions that are present with AND. */
export function joinConditions(conditions: readonly (Sql | false | undefined)[]): Sql {
  const presentConditions = conditions.filter(condition => !!condition);
  return join([sql`1`, ...presentConditions.map(condition => sql`(${condition})`)], ' AND ');
}

/** Inserts any number of rows with one statement. */
export async function insertRows<Table extends TableName>(
  executor: SqlExecutor,
  tableName: Table,
  rows: readonly TableRow<Table>[],
): Promise<void> {
  const columnNames = listColumnNames(tableName);
  const selections = columnNames.map(columnName => `value ->> '${columnName}'`);
  await executor.execute(sql`
    INSERT INTO ${raw(tableName)} (${raw(columnNames.join(', '))})
    SELECT ${raw(selections.join(', '))} FROM json_each(${JSON.stringify(rows)})`);
}

/** The body of `SET`. Entries that are undefined are skipped, and at least one must remain. */
export function joinAssignments(valuesByColumnName: Record<string, SqlValue | undefined>): Sql {
  return join(
    Object.entries(valuesByColumnName)
      .filter(([, value]) => value !== undefined)
      .map(([columnName, value]) => sql`${raw(columnName)} = ${value}`),
  );
}

/** Runs `SELECT count(*) FROM ${source}`, where `source` is a table with any joins and WHERE. */
export async function countRows(executor: SqlExecutor, source: Sql): Promise<number> {
  const row = await executor.queryFirst<{ rowCount: number }>(
    sql`SELECT count(*) AS rowCount FROM ${source}`,
  );
  return row?.rowCount ?? 0;
}
