import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver, ArchiveTaskOptions } from '../../platform/archiver';
import type { MemoryFileSystem } from './memoryFileSystem';
import { getBaseName } from './paths';
import { assertZipChecksums } from './zipChecksums';

function throwIfAborted({ signal }: ArchiveTaskOptions): void {
  if (signal?.aborted) throw new Error('archive task was aborted');
}

/** Reads and writes real zip files. */
export function createFakeArchiver(files: MemoryFileSystem): Archiver {
  function readEntries(sourcePath: string): [name: string, bytes: Uint8Array][] {
    if (!files.isDirectory(sourcePath)) {
      return [[getBaseName(sourcePath), files.readBytes(sourcePath)]];
    }
    return files
      .listFiles(sourcePath)
      .map(path => [path.slice(sourcePath.length + 1), files.readBytes(path)]);
  }

  return {
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },

    async createArchive(sourcePaths, archivePath, options = {}) {
      throwIfAborted(options);
      files.assertMissing(archivePath);
      const entries = Object.fromEntries(sourcePaths.flatMap(readEntries));
      files.writeBytes(archivePath, zipSync(entries, { level: 1 }));
      options.onProgress?.(1);
      throwIfAborted(options);
    },

    async extractArchive(archivePath, outputDirectory, options = {}) {
      throwIfAborted(options);
      const archiveBytes = files.readBytes(archivePath);
      const entries = unzipSync(archiveBytes, {
        filter: ({ name }) => !name.endsWith('/') && (options.entryPaths?.includes(name) ?? true),
      });
      const entryCount = Object.keys(entries).length;
      if (options.entryPaths && entryCount === 0) {
        throw new Error(`none of entryPaths exists: ${options.entryPaths.join(', ')}`);
      }
      assertZipChecksums(archiveBytes, entries);
      Object.entries(entries).forEach(([name, bytes], index) => {
        if (name.split('/').includes('..')) {
          throw new Error(`entry ${name} is outside outputDirectory`);
        }
        files.writeBytes(`${outputDirectory}/${name}`, bytes);
        options.onProgress?.((index + 1) / entryCount);
        throwIfAborted(options);
      });
    },
  };
}
