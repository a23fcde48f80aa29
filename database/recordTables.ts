import { ROW_SCHEMAS, type TableName } from './schema';

/** A table of the user's records, as opposed to the settings and this device's bookkeeping. */
export type RecordTableName = Exclude<TableName, 'settings' | 'photoCleanupQueue'>;

/** A table follows the tables that it references. */
export const RECORD_TABLE_NAMES = (Object.keys(ROW_SCHEMAS) as TableName[]).filter(
  tableName => tableName !== 'settings' && tableName !== 'photoCleanupQueue',
);

export function listColumnNames(tableName: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[tableName].shape);
}
