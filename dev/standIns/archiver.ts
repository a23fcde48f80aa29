import type { Archiver, ArchiveTaskOptions } from '../../platform/archiver';
import { createFakeArchiver } from '../../test/fakes/fakeArchiver';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { isFaultEnabled } from '../faults';

const POLL_INTERVAL_MS = 200;
const HELD_FRACTION = 0.6;

/** Holds a task part-way while the `stalledArchiver` fault is on, to show progress and Cancel. */
async function waitWhileStalled({ onProgress, signal }: ArchiveTaskOptions = {}): Promise<void> {
  while (onProgress && isFaultEnabled('stalledArchiver') && !signal?.aborted) {
    onProgress(HELD_FRACTION);
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export function createBrowserArchiver(files: MemoryFileSystem): Archiver {
  const archiver = createFakeArchiver(files);
  return {
    ...archiver,
    async createArchive(sourcePaths, archivePath, options) {
      await waitWhileStalled(options);
      await archiver.createArchive(sourcePaths, archivePath, options);
    },
    async extractArchive(archivePath, outputDirectory, options) {
      await waitWhileStalled(options);
      await archiver.extractArchive(archivePath, outputDirectory, options);
    },
  };
}
