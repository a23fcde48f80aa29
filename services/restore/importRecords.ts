import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Database, SqlExecutor } from '../../database/database';
import { ROWS_PER_CHUNK } from '../../database/readRowChunks';
import { RECORD_TABLE_NAMES, type RecordTableName } from '../../database/recordTables';
import { ROW_SCHEMAS } from '../../database/schema';
import { insertRows, joinAssignments } from '../../database/statements';
import { studioSettingsSchema } from '../../database/tables/settings';
import type { Platform } from '../../platform/platform';
import { splitIntoChunks } from '../../utils/chunks';
import { DATA_FILE_NAME } from '../backup/backupFormat';
import { ServiceError } from '../errors/serviceError';
import { upgradeSchema } from '../startup/upgradeSchema';
import { parseJsonValue } from './backupJson';
import { assertValidStudio, createRecordError } from './validateStudio';

/** The rows are validated chunk by chunk, so that the JavaScript thread is never blocked for long. */
const dataFileSchema = z.strictObject({
  ...(Object.fromEntries(RECORD_TABLE_NAMES.map(name => [name, z.array(z.unknown())])) as Record<
    RecordTableName,
    z.ZodArray<z.ZodUnknown>
  >),
  settings: studioSettingsSchema,
});

/** Fills the new database `staged` from the content of data.json, or rejects with the reason not to. */
export async function importRecords(
  platform: Platform,
  staged: Database,
  json: unknown,
): Promise<void> {
  const data = parseJsonValue(dataFileSchema, json, DATA_FILE_NAME);
  await upgradeSchema(platform, staged);
  await staged.runTransaction(async transaction => {
    await transaction.execute(sql`DELETE FROM stages`);
    await transaction.execute(sql`UPDATE settings SET ${joinAssignments(data.settings)}`);
    for (const tableName of RECORD_TABLE_NAMES) {
      for (const chunk of splitIntoChunks(data[tableName], ROWS_PER_CHUNK)) {
        await importChunk(transaction, tableName, chunk);
      }
    }
  });
  await assertValidStudio(staged);
}

async function importChunk(
  transaction: SqlExecutor,
  tableName: RecordTableName,
  values: unknown[],
): Promise<void> {
  const rows = values.map(value => {
    const result = ROW_SCHEMAS[tableName].safeParse(value);
    if (result.success) return result.data;
    if (result.error.issues.some(issue => issue.path[0] === 'fileName')) {
      throw new ServiceError('BACKUP_FILE_NAME_UNSAFE', `${tableName}.fileName is not a base name`);
    }
    throw createRecordError(tableName, result.error.message);
  });
  try {
    await insertRows(transaction, tableName, rows);
  } catch (error) {
    // The phone's driver reports a violated constraint as message text only.
    if (!String(error).includes('constraint failed')) throw error;
    throw createRecordError(tableName, String(error));
  }
}
