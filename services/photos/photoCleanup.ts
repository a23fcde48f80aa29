import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import { findRetainedFileNames, retainPhotoFile } from '../recovery/retainedPhotos';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getPhotoPath } from './photoPaths';

/**
 * Removes the files that lost their last photo row. Call it after the commit. Never rejects. While
 * a backup or another file task runs, the removal follows that task and the caller does not wait.
 */
export async function removeUnreferencedPhotoFiles(context: ServiceContext): Promise<void> {
  const isBusy = context.fileMutex.isLocked();
  const removal = runAfterCommit(() =>
    context.fileMutex.runExclusive(() => drainCleanupQueue(context)),
  );
  if (!isBusy) await removal;
}

/** At launch no form is open, so every imported file that was never saved can be removed. */
export function releaseAllFormPhotoFiles(executor: SqlExecutor): Promise<void> {
  return executor.execute(sql`UPDATE photoCleanupQueue SET isInForm = 0 WHERE isInForm = 1`);
}

/** The caller holds `fileMutex`. */
export async function drainCleanupQueue({ database, platform }: ServiceContext): Promise<void> {
  const { fileStore } = platform;
  const rows = await database.queryAll<{ fileName: string }>(
    sql`SELECT fileName FROM photoCleanupQueue WHERE isInForm = 0`,
  );
  if (rows.length === 0) return;

  const fileNames = rows.map(row => row.fileName);
  const retainedFileNames = await findRetainedFileNames(platform, fileNames);
  for (const fileName of fileNames) {
    if (retainedFileNames.has(fileName)) await retainPhotoFile(fileStore, fileName);
    else await fileStore.remove(getPhotoPath(fileStore, fileName));
  }
  await database.execute(
    sql`DELETE FROM photoCleanupQueue WHERE fileName IN ${selectValues(fileNames)}`,
  );
}
