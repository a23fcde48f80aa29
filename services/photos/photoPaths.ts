import type { FileStore } from '../../platform/fileStore';
import { getRecoveryDirectory } from '../storage/storagePaths';

/** Holds `photos/` and nothing else, so that archiving it yields the backup's `photos/` entries. */
export function getMediaDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/media`;
}

export function getPhotoDirectory(fileStore: FileStore): string {
  return `${getMediaDirectory(fileStore)}/photos`;
}

export function getPhotoPath(fileStore: FileStore, fileName: string): string {
  return `${getPhotoDirectory(fileStore)}/${fileName}`;
}

/** Holds the files of deleted photos for as long as a recovery copy refers to them. */
export function getRetainedPhotoDirectory(fileStore: FileStore): string {
  return `${getRecoveryDirectory(fileStore)}/photos`;
}
