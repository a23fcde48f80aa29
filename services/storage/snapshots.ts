import { openSnapshotDatabase, type Database } from '../../database/database';
import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import { ServiceError } from '../errors/serviceError';
import { runAfterCommit } from '../runAfterCommit';
import { getDatabasePath } from './storagePaths';

/** Opens the database at `path`, creating it if it is missing, for the duration of `task`. */
export async function withSnapshot<Result>(
  { sqlDriver }: Platform,
  path: string,
  task: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  const snapshot = await openSnapshotDatabase(sqlDriver, path);
  try {
    return await task(snapshot);
  } finally {
    await runAfterCommit(() => snapshot.close());
  }
}

/** About the size of a snapshot of the studio. */
export async function getDatabaseSizeBytes(fileStore: FileStore): Promise<number> {
  const path = getDatabasePath(fileStore);
  return (await fileStore.exists(path)) ? fileStore.getSizeBytes(path) : 0;
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new ServiceError(
      'NOT_ENOUGH_SPACE',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
      { missingBytes: requiredBytes - freeBytes },
    );
  }
}
