import { isDatabaseIntact } from '../../database/integrity';
import { toLocalDate } from '../../utils/localDate';
import { hasRecords } from '../backup/recordCounts';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { assertFreeSpace, getDatabaseSizeBytes, withSnapshot } from '../storage/snapshots';
import { withStaging } from '../storage/staging';
import { createExcludedDirectory, getRecoveryDirectory } from '../storage/storagePaths';
import {
  createRecoveryFileName,
  getRecoveryPath,
  listRecoveryFiles,
  removeRecoveryFile,
  type RecoveryReason,
} from './recoveryFiles';
import { pruneRetainedPhotos } from './retainedPhotos';

export const MAX_AUTOMATIC_COPIES = 7;
const LAST_AUTOMATIC_COPY_DATE_KEY = 'lastAutomaticRecoveryCopyDate';

/** Writes and verifies a copy, and returns its file name. The caller holds `fileMutex`. */
export async function writeRecoveryCopy(
  { database, platform }: ServiceContext,
  reason: RecoveryReason,
): Promise<string> {
  const { fileStore } = platform;
  const fileName = createRecoveryFileName(platform, reason);
  await assertFreeSpace(fileStore, await getDatabaseSizeBytes(fileStore));
  await withStaging(platform, async staging => {
    const snapshotPath = `${staging.directory}/snapshot.db`;
    await database.writeSnapshot(snapshotPath);
    if (!(await withSnapshot(platform, snapshotPath, isDatabaseIntact))) {
      throw new Error(`snapshot for ${fileName} failed its integrity check`);
    }
    await createExcludedDirectory(fileStore, getRecoveryDirectory(fileStore));
    await fileStore.moveFile(snapshotPath, getRecoveryPath(fileStore, fileName));
  });
  return fileName;
}

export async function createManualRecoveryCopy(context: ServiceContext): Promise<void> {
  await context.fileMutex.runExclusive(() => writeRecoveryCopy(context, 'manual'));
}

/** Makes the day's copy unless it exists. An empty studio gets none, and so displaces none. */
export function createDailyRecoveryCopy(context: ServiceContext): Promise<void> {
  const { clock, fileStore, keyValueStore } = context.platform;
  return context.fileMutex.runExclusive(async () => {
    const today = toLocalDate(clock.now());
    if ((await keyValueStore.getItem(LAST_AUTOMATIC_COPY_DATE_KEY)) === today) return;
    if (!(await hasRecords(context.database))) return;

    const newFileName = await writeRecoveryCopy(context, 'auto');
    await keyValueStore.setItem(LAST_AUTOMATIC_COPY_DATE_KEY, today);

    // The new copy is not the first in the list if the clock has been set back.
    const otherCopies = (await listRecoveryFiles(fileStore)).filter(
      ({ reason, fileName }) => reason === 'auto' && fileName !== newFileName,
    );
    for (const { fileName } of otherCopies.slice(MAX_AUTOMATIC_COPIES - 1)) {
      await removeRecoveryFile(fileStore, fileName);
    }
    await pruneRetainedPhotos(context.platform);
  });
}

export function deleteRecoveryCopy(context: ServiceContext, fileName: string): Promise<void> {
  return context.fileMutex.runExclusive(async () => {
    await removeRecoveryFile(context.platform.fileStore, fileName);
    await runAfterCommit(() => pruneRetainedPhotos(context.platform));
  });
}
