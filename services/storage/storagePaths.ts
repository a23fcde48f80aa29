import type { FileStore } from '../../platform/fileStore';

/** SQLite's files for one database, by the suffix of their path. */
export const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function getDatabasePath(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/wareboard.db`;
}

// Android's data_extraction_rules.xml names the next two directories.

export function getRecoveryDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/recovery`;
}

export function getLocalBackupDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/backups`;
}

/** Holds files that are offered to other apps. Each launch empties it. */
export function getExportDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/exports`;
}

/** Creates a directory for copies of the studio, which the system's own backup need not hold. */
export async function createExcludedDirectory(fileStore: FileStore, path: string): Promise<void> {
  await fileStore.createDirectory(path);
  await fileStore.excludeFromDeviceBackup(path);
}
