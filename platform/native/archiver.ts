import { Mutex } from 'async-mutex';
import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { Archiver, ArchiveTaskOptions } from '../archiver';
import { fileStore, prepareDestination } from './fileStore';

// The library has one cancellation flag and one progress event for all of its calls.
const mutex = new Mutex();

function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Archive task was aborted');
}

/** The library's own `signal` option is not used: it rejects before the native work has stopped. */
function runTask(
  task: () => Promise<unknown>,
  { onProgress, signal }: ArchiveTaskOptions,
): Promise<void> {
  return mutex.runExclusive(async () => {
    throwIfAborted(signal);
    const cancelTask = (): void => void cancel();
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    signal?.addEventListener('abort', cancelTask);
    try {
      await task();
      throwIfAborted(signal);
    } finally {
      signal?.removeEventListener('abort', cancelTask);
      subscription.remove();
    }
  });
}

export const archiver: Archiver = {
  async listEntries(archivePath) {
    const entries = await mutex.runExclusive(() => listContents(archivePath));
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },

  async createArchive(sourcePaths, archivePath, options = {}) {
    // Android would add to an existing archive.
    await prepareDestination(archivePath);
    await runTask(() => zip(sourcePaths, archivePath, { compressionLevel: BEST_SPEED }), options);
  },

  async extractArchive(archivePath, outputDirectory, options = {}) {
    await fileStore.createDirectory(outputDirectory);
    await runTask(
      () => unzip(archivePath, outputDirectory, { entries: options.entryPaths }),
      options,
    );
  },
};
