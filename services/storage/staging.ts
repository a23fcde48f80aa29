import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import { runAfterCommit } from '../runAfterCommit';

/** Empty directories for one task's unfinished files. */
export interface Staging {
  /** For databases, which the driver opens only inside the documents directory. */
  directory: string;
  /** For extracted archives, which iOS extracts reliably only inside the cache directory. */
  cacheDirectory: string;
}

function getStagingRoots({ documentsDirectory, cacheDirectory }: FileStore): Staging {
  return {
    directory: `${documentsDirectory}/staging`,
    cacheDirectory: `${cacheDirectory}/staging`,
  };
}

/** Removes the directories when `task` ends. The caller holds `fileMutex`. */
export async function withStaging<Result>(
  platform: Platform,
  task: (staging: Staging) => Promise<Result>,
): Promise<Result> {
  const { fileStore } = platform;
  const roots = getStagingRoots(fileStore);
  const id = platform.createId();
  const staging = {
    directory: `${roots.directory}/${id}`,
    cacheDirectory: `${roots.cacheDirectory}/${id}`,
  };
  try {
    await fileStore.createDirectory(staging.directory);
    await fileStore.createDirectory(staging.cacheDirectory);
    return await task(staging);
  } finally {
    await runAfterCommit(() => removeStaging(fileStore, staging));
  }
}

/** Removes what an interrupted task left. The caller holds `fileMutex`, so no task is running. */
export function removeAbandonedStaging(fileStore: FileStore): Promise<void> {
  return removeStaging(fileStore, getStagingRoots(fileStore));
}

async function removeStaging(fileStore: FileStore, staging: Staging): Promise<void> {
  await fileStore.remove(staging.directory);
  await fileStore.remove(staging.cacheDirectory);
}
