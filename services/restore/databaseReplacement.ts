import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import { createRecoveryFileName, getRecoveryPath } from '../recovery/recoveryFiles';
import {
  createExcludedDirectory,
  DATABASE_FILE_SUFFIXES,
  getDatabasePath,
  getRecoveryDirectory,
} from '../storage/storagePaths';

// An unusable database is replaced as a file, which takes several renames. The first rename puts
// the new database in this directory and commits the restore. Opening the studio does the others.
function getPendingDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/pending-restore`;
}

/** The pending file carries the name under which the old database is set aside. */
export async function scheduleDatabaseReplacement(
  platform: Platform,
  stagedDatabasePath: string,
): Promise<void> {
  const { fileStore } = platform;
  await completeDatabaseReplacement(fileStore);
  const fileName = createRecoveryFileName(platform, 'pre-restore');
  await fileStore.moveFile(stagedDatabasePath, `${getPendingDirectory(fileStore)}/${fileName}`);
}

/** Resumes from any interruption. The studio's database must be closed. */
export async function completeDatabaseReplacement(fileStore: FileStore): Promise<void> {
  const [fileName] = await fileStore.listDirectory(getPendingDirectory(fileStore));
  if (fileName === undefined) return;

  const databasePath = getDatabasePath(fileStore);
  await createExcludedDirectory(fileStore, getRecoveryDirectory(fileStore));
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    if (await fileStore.exists(databasePath + suffix)) {
      await fileStore.moveFile(
        databasePath + suffix,
        getRecoveryPath(fileStore, fileName + suffix),
      );
    }
  }
  await fileStore.moveFile(`${getPendingDirectory(fileStore)}/${fileName}`, databasePath);
}
