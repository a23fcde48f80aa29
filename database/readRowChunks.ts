import sql, { join, raw } from 'sql-template-tag';
import type { SqlRow } from '../platform/sqlDriver';
import type { SqlExecutor } from './database';
import { listColumnNames, type RecordTableName } from './recordTables';

export const ROWS_PER_CHUNK = 1000;

/** The columns by which SQLite stores the table's rows. */
async function listStorageKeyNames(executor: SqlExecutor, tableName: string): Promise<string[]> {
  const primaryKeyColumns = await executor.queryAll<{ name: string }>(sql`
    SELECT name FROM pragma_table_info(${tableName})
    WHERE pk > 0 AND (SELECT wr FROM pragma_table_list(${tableName})) ORDER BY pk`);
  return primaryKeyColumns.length > 0 ? primaryKeyColumns.map(({ name }) => name) : ['rowid'];
}

/**
 * Passes a whole table to `onChunk` in storage order, each row as the text of a JSON object. Each
 * chunk starts at the key where the last one ended, so the total cost is linear.
 */
export async function readRowChunks(
  executor: SqlExecutor,
  tableName: RecordTableName,
  onChunk: (rowJsonTexts: string[]) => Promise<void>,
): Promise<void> {
  const keyNames = await listStorageKeyNames(executor, tableName);
  const keys = raw(keyNames.join(', '));
  const members = listColumnNames(tableName).map(name => `'${name}', ${name}`);

  let condition = sql`1`;
  for (;;) {
    const rows = await executor.queryAll<SqlRow & { rowJson: string }>(sql`
      SELECT json_object(${raw(members.join(', '))}) AS rowJson, ${keys} FROM ${raw(tableName)}
      WHERE ${condition} ORDER BY ${keys} LIMIT ${ROWS_PER_CHUNK}`);
    if (rows.length > 0) await onChunk(rows.map(row => row.rowJson));

    const lastRow = rows[ROWS_PER_CHUNK - 1];
    if (!lastRow) return;
    condition = sql`(${keys}) > (${join(keyNames.map(name => lastRow[name]))})`;
  }
}
