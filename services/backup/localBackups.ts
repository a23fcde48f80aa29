import { lightFormat } from 'date-fns/lightFormat';
import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import type { ServiceContext } from '../serviceContext';
import { assertFreeSpace } from '../storage/snapshots';
import {
  createExcludedDirectory,
  getExportDirectory,
  getLocalBackupDirectory,
} from '../storage/storagePaths';
import { BACKUP_MIME_TYPE } from './backupFormat';
import { recordBackup, type BackupPoint } from './backupStatus';

/** A backup inside the app. Its details are in its directory's name, so its own name stays plain. */
export interface LocalBackup extends BackupPoint {
  directoryName: string;
  fileName: string;
  sizeBytes: number;
}

const DIRECTORY_NAME_PATTERN = /^(\d+)_(\d+)_[\w-]+$/;

export function getLocalBackupPath(
  fileStore: FileStore,
  { directoryName, fileName }: Pick<LocalBackup, 'directoryName' | 'fileName'>,
): string {
  return `${getLocalBackupDirectory(fileStore)}/${directoryName}/${fileName}`;
}

/** Gives the verified archive at `archivePath` its final name. */
export async function storeLocalBackup(
  platform: Platform,
  archivePath: string,
  point: BackupPoint,
): Promise<LocalBackup> {
  const { fileStore } = platform;
  const backup = {
    ...point,
    directoryName: `${point.createdAt}_${point.changeCount}_${platform.createId()}`,
    fileName: `wareboard-backup-${lightFormat(point.createdAt, 'yyyy-MM-dd-HHmmss')}.zip`,
    sizeBytes: await fileStore.getSizeBytes(archivePath),
  };
  await createExcludedDirectory(fileStore, getLocalBackupDirectory(fileStore));
  await fileStore.moveFile(archivePath, getLocalBackupPath(fileStore, backup));
  return backup;
}

/** Newest first. */
export async function listLocalBackups(fileStore: FileStore): Promise<LocalBackup[]> {
  const rootDirectory = getLocalBackupDirectory(fileStore);
  const backups: LocalBackup[] = [];
  for (const directoryName of await fileStore.listDirectory(rootDirectory)) {
    const match = DIRECTORY_NAME_PATTERN.exec(directoryName);
    if (!match) continue;
    const point = { createdAt: Number(match[1]), changeCount: Number(match[2]) };
    for (const fileName of await fileStore.listDirectory(`${rootDirectory}/${directoryName}`)) {
      const path = getLocalBackupPath(fileStore, { directoryName, fileName });
      const sizeBytes = await fileStore.getSizeBytes(path);
      backups.push({ ...point, directoryName, fileName, sizeBytes });
    }
  }
  return backups.sort((first, second) => second.createdAt - first.createdAt);
}

/** Lets the user save a copy outside the app. Resolves to whether they did. */
export async function saveLocalBackup(
  { database, platform }: ServiceContext,
  backup: LocalBackup,
): Promise<boolean> {
  const path = getLocalBackupPath(platform.fileStore, backup);
  const isSaved = (await platform.documentPicker.saveFile(path, BACKUP_MIME_TYPE)) === 'saved';
  if (isSaved) await recordBackup(database, backup);
  return isSaved;
}

/** Leaves `lastBackupAt` unchanged, because a share sheet does not report delivery. */
export async function shareLocalBackup(
  { platform }: ServiceContext,
  backup: LocalBackup,
): Promise<void> {
  const { fileStore } = platform;
  const sharedPath = `${getExportDirectory(fileStore)}/${backup.fileName}`;
  await fileStore.remove(sharedPath);
  await assertFreeSpace(fileStore, backup.sizeBytes);
  await fileStore.copyFile(getLocalBackupPath(fileStore, backup), sharedPath);
  await platform.shareSheet.shareFile(sharedPath, BACKUP_MIME_TYPE);
}

export function deleteLocalBackup(
  { platform: { fileStore } }: ServiceContext,
  backup: LocalBackup,
): Promise<void> {
  return fileStore.remove(`${getLocalBackupDirectory(fileStore)}/${backup.directoryName}`);
}
