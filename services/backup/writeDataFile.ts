import sql, { raw } from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { readRowChunks } from '../../database/readRowChunks';
import { RECORD_TABLE_NAMES } from '../../database/recordTables';
import { studioSettingsSchema, type StudioSettings } from '../../database/tables/settings';
import type { FileStore } from '../../platform/fileStore';
import { requireRow } from '../errors/serviceError';

export async function getStudioSettings(executor: SqlExecutor): Promise<StudioSettings> {
  const columnNames = raw(Object.keys(studioSettingsSchema.shape).join(', '));
  return requireRow(
    await executor.queryFirst<StudioSettings>(sql`SELECT ${columnNames} FROM settings`),
    'settings',
  );
}

/** Writes data.json with one row on each line, holding one chunk of rows in memory at a time. */
export async function writeDataFile(
  fileStore: FileStore,
  snapshot: SqlExecutor,
  { path, signal }: { path: string; signal?: AbortSignal },
): Promise<void> {
  const settingsJson = JSON.stringify(await getStudioSettings(snapshot));
  await fileStore.writeText(path, `{\n"settings": ${settingsJson}`);

  for (const tableName of RECORD_TABLE_NAMES) {
    await fileStore.appendText(path, `,\n"${tableName}": [`);
    let separator = '\n';
    await readRowChunks(snapshot, tableName, async rowJsonTexts => {
      if (signal?.aborted) throw new Error(`writing ${path} was aborted`);
      await fileStore.appendText(path, separator + rowJsonTexts.join(',\n'));
      separator = ',\n';
    });
    await fileStore.appendText(path, '\n]');
  }
  await fileStore.appendText(path, '\n}\n');
}
