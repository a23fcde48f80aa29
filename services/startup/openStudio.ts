import { Mutex } from 'async-mutex';
import { openDatabase } from '../../database/database';
import type { Platform } from '../../platform/platform';
import { releaseAllFormPhotoFiles } from '../photos/photoCleanup';
import { completeDatabaseReplacement } from '../restore/databaseReplacement';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getDatabasePath, getExportDirectory } from '../storage/storagePaths';
import { upgradeSchema } from './upgradeSchema';

/**
 * Opens the studio's database, creating or migrating it as needed. To open it again in the same
 * run, pass the same `fileMutex`.
 */
export async function openStudio(
  platform: Platform,
  fileMutex = new Mutex(),
): Promise<ServiceContext> {
  const { fileStore } = platform;
  await completeDatabaseReplacement(fileStore);
  const database = await openDatabase(platform.sqlDriver, getDatabasePath(fileStore));
  try {
    await upgradeSchema(platform, database);
  } catch (error) {
    await database.close();
    throw error;
  }
  // Both run before the first screen, where they cannot race a new form or a new export.
  await runAfterCommit(() => releaseAllFormPhotoFiles(database));
  await runAfterCommit(() => fileStore.remove(getExportDirectory(fileStore)));
  return { platform, database, fileMutex, reminderMutex: new Mutex() };
}
