import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import { DATABASE_FILE_SUFFIXES, getRecoveryDirectory } from '../storage/storagePaths';

export type RecoveryReason = 'auto' | 'pre-restore' | 'manual';

/** A copy's name holds its details, so the list needs no database and cannot disagree with it. */
export interface RecoveryFile {
  id: string;
  fileName: string;
  createdAt: number;
  reason: RecoveryReason;
}

export interface RecoveryCopy extends RecoveryFile {
  sizeBytes: number;
}

const FILE_NAME_PATTERN = /^(\d+)_(auto|pre-restore|manual)_([\w-]+)\.db$/;

export function createRecoveryFileName(platform: Platform, reason: RecoveryReason): string {
  return `${platform.clock.now()}_${reason}_${platform.createId()}.db`;
}

export function getRecoveryPath(fileStore: FileStore, fileName: string): string {
  return `${getRecoveryDirectory(fileStore)}/${fileName}`;
}

/** Newest first. */
export async function listRecoveryFiles(fileStore: FileStore): Promise<RecoveryFile[]> {
  const fileNames = await fileStore.listDirectory(getRecoveryDirectory(fileStore));
  return fileNames
    .flatMap(fileName => {
      const [, createdAt, reason, id] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (id === undefined) return [];
      return { id, fileName, createdAt: Number(createdAt), reason: reason as RecoveryReason };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** Newest first. */
export async function listRecoveryCopies(fileStore: FileStore): Promise<RecoveryCopy[]> {
  const files = await listRecoveryFiles(fileStore);
  return Promise.all(
    files.map(async file => ({
      ...file,
      sizeBytes: await fileStore.getSizeBytes(getRecoveryPath(fileStore, file.fileName)),
    })),
  );
}

export async function removeRecoveryFile(fileStore: FileStore, fileName: string): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await fileStore.remove(getRecoveryPath(fileStore, fileName + suffix));
  }
}
