import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getPhotoPath } from './photoPaths';

/** Removes the files that lost their last photo row. Call it after the commit. Never rejects. */
export function removeUnreferencedPhotoFiles(context: ServiceContext): Promise<void> {
  return runAfterCommit(() => context.fileMutex.runExclusive(() => drainCleanupQueue(context)));
}

/** At launch no form is open, so every imported file that was never saved can be removed. */
export function releaseAllFormPhotoFiles(executor: SqlExecutor): Promise<void> {
  return executor.execute(sql`UPDATE photoCleanupQueue SET isInForm = 0 WHERE isInForm = 1`);
}

async function drainCleanupQueue({ database, platform }: ServiceContext): Promise<void> {
  const rows = await database.queryAll<{ fileName: string }>(
    sql`SELECT fileName FROM photoCleanupQueue WHERE isInForm = 0`,
  );
  if (rows.length === 0) return;
  const fileNames = rows.map(row => row.fileName);
  for (const fileName of fileNames) {
    await platform.fileStore.remove(getPhotoPath(platform.fileStore, fileName));
  }
  await database.execute(
    sql`DELETE FROM photoCleanupQueue WHERE fileName IN ${selectValues(fileNames)}`,
  );
}
