import { strToU8 } from 'fflate';
import type { FileStore } from '../../platform/fileStore';
import type { MemoryFileSystem } from './memoryFileSystem';

export const DOCUMENTS_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';

export interface FakeFileStore extends FileStore {
  pathsExcludedFromDeviceBackup: string[];
}

/** The arrays that `appendBytes` may extend in place, because their buffer's remainder is unused. */
const extensibleArrays = new WeakSet<Uint8Array>();

/** Doubles the buffer as needed, so that many appends take linear time, as they do on a disk. */
function appendBytes(head: Uint8Array, tail: Uint8Array): Uint8Array {
  const length = head.length + tail.length;
  const hasCapacity = extensibleArrays.delete(head) && length <= head.buffer.byteLength;
  const bytes = new Uint8Array(hasCapacity ? head.buffer : new ArrayBuffer(2 * length), 0, length);
  if (!hasCapacity) bytes.set(head);
  bytes.set(tail, head.length);
  extensibleArrays.add(bytes);
  return bytes;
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
    appendText: async (path, text) =>
      files.writeBytes(path, appendBytes(files.readBytes(path), strToU8(text))),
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
