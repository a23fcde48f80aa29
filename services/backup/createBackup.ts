import { drainCleanupQueue } from '../photos/photoCleanup';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';
import { assertFreeSpace, getDatabaseSizeBytes, withSnapshot } from '../storage/snapshots';
import { withStaging } from '../storage/staging';
import { getBackupDirectory, storeBackupDirectory } from './backupDirectory';
import { recordBackup } from './backupStatus';
import {
  deleteLocalBackup,
  getLocalBackupPath,
  storeLocalBackup,
  type LocalBackup,
} from './localBackups';
import { writeArchive, type BackupOptions } from './writeArchive';

interface WrittenBackup {
  backup: LocalBackup;
  missingPhotoCount: number;
}

/** Unless it is `delivered` to the backup directory, the backup stays among the local backups. */
type Delivery = 'delivered' | 'noDirectory' | 'directoryUnreachable';

export interface BackupResult extends WrittenBackup {
  delivery: Delivery;
}

/** Resolves to null if `signal` aborts before the backup is complete. */
export function createBackup(
  context: ServiceContext,
  options: BackupOptions = {},
): Promise<BackupResult | null> {
  return context.fileMutex.runExclusive(async () => {
    try {
      const written = await writeLocalBackup(context, options);
      options.onProgress?.({ step: 'delivery' });
      return { ...written, delivery: await deliverBackup(context, written.backup) };
    } catch (error) {
      if (options.signal?.aborted) return null;
      throw error;
    }
  });
}

async function writeLocalBackup(
  context: ServiceContext,
  options: BackupOptions,
): Promise<WrittenBackup> {
  const { database, platform } = context;
  options.onProgress?.({ step: 'records' });
  // The archive takes the whole photo directory, so deleted photos leave it first.
  await runAfterCommit(() => drainCleanupQueue(context));
  // The snapshot, and data.json at about the same size.
  await assertFreeSpace(platform.fileStore, 2 * (await getDatabaseSizeBytes(platform.fileStore)));

  return withStaging(platform, async staging => {
    const snapshotPath = `${staging.directory}/snapshot.db`;
    await database.writeSnapshot(snapshotPath);
    return withSnapshot(platform, snapshotPath, async snapshot => {
      const { changeCount } = await getSettings(snapshot);
      const { archivePath, manifest } = await writeArchive(platform, snapshot, staging, options);
      const { createdAt, missingPhotoCount } = manifest;
      const backup = await storeLocalBackup(platform, archivePath, { createdAt, changeCount });
      return { backup, missingPhotoCount };
    });
  });
}

async function deliverBackup(context: ServiceContext, backup: LocalBackup): Promise<Delivery> {
  const { database, platform } = context;
  const directory = getBackupDirectory(await getSettings(database));
  if (!directory) return 'noDirectory';

  const path = getLocalBackupPath(platform.fileStore, backup);
  const renewedDirectory = await platform.backupDirectory
    .copyFile(directory, path)
    .catch(() => null);
  if (!renewedDirectory) return 'directoryUnreachable';

  await runAfterCommit(async () => {
    await recordBackup(database, backup);
    await storeBackupDirectory(database, renewedDirectory);
    await deleteLocalBackup(context, backup);
  });
  return 'delivered';
}
