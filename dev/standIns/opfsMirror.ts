import { Mutex } from 'async-mutex';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { createBlob, readBlobBytes } from './browserFiles';

/** Copies an in-memory file system to the origin private file system, which survives a reload. */
export class OpfsMirror {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly files: MemoryFileSystem,
    private readonly directory: FileSystemDirectoryHandle,
    private readonly storedFiles: Map<string, Uint8Array>,
  ) {}

  static async open(files: MemoryFileSystem): Promise<OpfsMirror> {
    const directory = await navigator.storage.getDirectory();
    const storedFiles = new Map<string, Uint8Array>();
    for await (const [name, handle] of directory.entries()) {
      // Chromium lists the swap file of a write that a reload interrupted.
      if (handle.kind !== 'file' || name.endsWith('.crswap')) continue;
      storedFiles.set(decodeURIComponent(name), await readBlobBytes(await handle.getFile()));
    }
    return new OpfsMirror(files, directory, storedFiles);
  }

  restoreFiles(): void {
    for (const [path, bytes] of this.storedFiles) this.files.writeBytes(path, bytes);
  }

  flush(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const currentFiles = new Map(
        this.files.listFiles().map(path => [path, this.files.readBytes(path)]),
      );
      const changedFiles = [...currentFiles].filter(
        ([path, bytes]) => this.storedFiles.get(path) !== bytes,
      );
      const removedPaths = [...this.storedFiles.keys()].filter(path => !currentFiles.has(path));
      await Promise.all(changedFiles.map(([path, bytes]) => this.storeFile(path, bytes)));
      await Promise.all(removedPaths.map(path => this.removeFile(path)));
    });
  }

  private async storeFile(path: string, bytes: Uint8Array): Promise<void> {
    const handle = await this.directory.getFileHandle(encodeURIComponent(path), { create: true });
    const stream = await handle.createWritable();
    await stream.write(createBlob(bytes));
    await stream.close();
    this.storedFiles.set(path, bytes);
  }

  private async removeFile(path: string): Promise<void> {
    await this.directory.removeEntry(encodeURIComponent(path));
    this.storedFiles.delete(path);
  }
}
