import { strToU8 } from 'fflate';
import type { FileStore } from '../../platform/fileStore';
import type { MemoryFileSystem } from './memoryFileSystem';

export const DOCUMENTS_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

export interface FakeFileStore extends FileStore {
  pathsExcludedFromDeviceBackup: string[];
}

export function createFakeFileStore(files: MemoryFileSystem): FakeFileStore {
  const pathsExcludedFromDeviceBackup: string[] = [];
  files.createDirectory(DOCUMENTS_DIRECTORY);
  files.createDirectory(CACHE_DIRECTORY);

  return {
    pathsExcludedFromDeviceBackup,
    documentsDirectory: DOCUMENTS_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri: path => `file://${path}`,
    exists: async path => files.exists(path),
    readText: async path => files.readText(path),
    writeText: async (path, text) => files.writeBytes(path, strToU8(text)),
    async appendText(path, text) {
      const existingBytes = files.readBytes(path);
      const appendedBytes = strToU8(text);
      const bytes = new Uint8Array(existingBytes.length + appendedBytes.length);
      bytes.set(existingBytes);
      bytes.set(appendedBytes, existingBytes.length);
      files.writeBytes(path, bytes);
    },
    moveFile: async (sourcePath, destinationPath) => files.moveFile(sourcePath, destinationPath),
    async copyFile(sourcePath, destinationPath) {
      files.assertMissing(destinationPath);
      files.writeBytes(destinationPath, files.readBytes(sourcePath));
    },
    remove: async path => files.remove(path),
    createDirectory: async path => files.createDirectory(path),
    listDirectory: async path => files.listDirectory(path),
    getSizeBytes: async path => files.readBytes(path).length,
    getFreeBytes: async () => files.freeBytes,
    async excludeFromDeviceBackup(path) {
      files.assertDirectory(path);
      pathsExcludedFromDeviceBackup.push(path);
    },
  };
}
