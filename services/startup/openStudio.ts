import { Mutex } from 'async-mutex';
import { openDatabase, type Database } from '../../database/database';
import type { Platform } from '../../platform/platform';
import { releaseAllFormPhotoFiles } from '../photos/photoCleanup';
import { completeDatabaseReplacement } from '../restore/databaseReplacement';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { removeAbandonedStaging } from '../storage/staging';
import { getDatabasePath, getExportDirectory } from '../storage/storagePaths';
import { upgradeSchema } from './upgradeSchema';

/**
 * Opens the studio's database, creating or migrating it as needed. To open it again in the same
 * run, pass the same `fileMutex` and hold it.
 */
export async function openStudio(
  platform: Platform,
  fileMutex = new Mutex(),
): Promise<ServiceContext> {
  const { fileStore } = platform;
  const database = await openCurrentDatabase(platform).catch(async (error: unknown) => {
    // Maintenance needs the database, and a restore from the failure screen needs the space.
    await runAfterCommit(() => removeAbandonedStaging(fileStore));
    throw error;
  });
  // Both run before the first screen, where they cannot race a new form or a new export.
  await runAfterCommit(() => releaseAllFormPhotoFiles(database));
  await runAfterCommit(() => fileStore.remove(getExportDirectory(fileStore)));
  return { platform, database, fileMutex, reminderMutex: new Mutex() };
}

async function openCurrentDatabase(platform: Platform): Promise<Database> {
  await completeDatabaseReplacement(platform.fileStore);
  const database = await openDatabase(platform.sqlDriver, getDatabasePath(platform.fileStore));
  try {
    await upgradeSchema(platform, database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
