import { unzipSync, zipSync } from 'fflate';
import { MemoryFileSystem } from '../test/fakes/memoryFileSystem';
import type { PreviewApi } from './previewApi';
import { loadSampleStudio } from './sample/loadSampleStudio';
import { downloadFile, fetchBytes } from './standIns/browserFiles';
import { OpfsMirror } from './standIns/opfsMirror';

function createSnapshot(files: MemoryFileSystem): Uint8Array {
  const entries = files.listFiles().map(path => [path, files.readBytes(path)] as const);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

async function loadSnapshot(files: MemoryFileSystem, url: string): Promise<void> {
  for (const [path, bytes] of Object.entries(unzipSync(await fetchBytes(url)))) {
    files.writeBytes(path, bytes);
  }
}

/** Returns the stored files, unless a `sample`, `snapshot` or `reset` parameter replaces them. */
export async function openPreviewFiles(parameters: URLSearchParams): Promise<MemoryFileSystem> {
  const files = new MemoryFileSystem();
  const mirror = await OpfsMirror.open(files);
  const snapshotUrl = parameters.get('snapshot');

  if (snapshotUrl !== null) {
    await loadSnapshot(files, snapshotUrl);
  } else if (parameters.has('sample')) {
    await loadSampleStudio(files);
  } else if (!parameters.has('reset')) {
    mirror.restoreFiles();
  }

  files.onChange = () => void mirror.flush();
  void mirror.flush();
  window.previewApi = {
    flushFiles: () => mirror.flush(),
    downloadSnapshot: () => downloadFile('snapshot.zip', createSnapshot(files), 'application/zip'),
  } satisfies PreviewApi;
  return files;
}
