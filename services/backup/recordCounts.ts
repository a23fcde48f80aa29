import sql, { raw } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { RECORD_TABLE_NAMES, type RecordTableName } from '../../database/recordTables';
import { countRows } from '../../database/statements';
import { requireRow } from '../errors/serviceError';

/** Rows by table, except that `pieces` leaves out the drafts. Rows may share a photo file. */
export type RecordCounts = Record<RecordTableName | 'drafts' | 'photoFiles', number>;

const COUNT_SOURCES = {
  ...Object.fromEntries(RECORD_TABLE_NAMES.map(tableName => [tableName, tableName])),
  pieces: 'pieces WHERE isDraft = 0',
  drafts: 'pieces WHERE isDraft = 1',
  photoFiles: '(SELECT DISTINCT fileName FROM photos)',
};

export const RECORD_COUNT_NAMES = Object.keys(COUNT_SOURCES) as (keyof RecordCounts)[];

/** A studio with only stages, clay bodies, locations and tags is set up but still empty. */
const WORK_TABLE_NAMES = ['pieces', 'glazeRecipes', 'firings', 'checks', 'marketEvents', 'sales'];

export async function countRecords(executor: SqlExecutor): Promise<RecordCounts> {
  const selections = Object.entries(COUNT_SOURCES).map(
    ([name, source]) => `(SELECT count(*) FROM ${source}) AS ${name}`,
  );
  return requireRow(
    await executor.queryFirst<RecordCounts>(sql`SELECT ${raw(selections.join(', '))}`),
    'record counts',
  );
}

export async function hasRecords(executor: SqlExecutor): Promise<boolean> {
  const conditions = WORK_TABLE_NAMES.map(tableName => `EXISTS (SELECT 1 FROM ${tableName})`);
  return (await countRows(executor, sql`settings WHERE ${raw(conditions.join(' OR '))}`)) > 0;
}

export async function listPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryAll<{ fileName: string }>(
    sql`SELECT DISTINCT fileName FROM photos`,
  );
  return rows.map(row => row.fileName);
}
