import type { FileStore } from '../../platform/fileStore';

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
