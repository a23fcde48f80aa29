import type { Archiver, ArchiveTaskOptions } from '../../platform/archiver';
import { createFakeArchiver } from '../../test/fakes/fakeArchiver';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { isFaultEnabled, waitWhileFaultEnabled } from '../faults';

const HELD_FRACTION = 0.6;

/** Holds a task part-way while the `stalledArchiver` fault is on, to show progress and Cancel. */
async function waitWhileStalled({ onProgress, signal }: ArchiveTaskOptions = {}): Promise<void> {
  if (!onProgress || !isFaultEnabled('stalledArchiver')) return;
  onProgress(HELD_FRACTION);
  await waitWhileFaultEnabled('stalledArchiver', signal);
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
