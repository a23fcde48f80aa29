import { getBaseName, getParentPath } from './paths';

/** Like an inode, a file keeps its identity when it is moved. */
export interface MemoryFile {
  bytes: Uint8Array;
}

/** The synchronous storage under the fake file store, SQL driver and archiver. */
export class MemoryFileSystem {
  /** A write that grows a file by more than this fails. Writes do not decrease it. */
  freeBytes = 32 * 1024 ** 3;
  /** Called after every mutation. */
  onChange?: () => void;

  private readonly files = new Map<string, MemoryFile>();
  private readonly directories = new Set<string>();

  isDirectory(path: string): boolean {
    return this.directories.has(path);
  }

  exists(path: string): boolean {
    return this.files.has(path) || this.directories.has(path);
  }

  assertMissing(path: string): void {
    if (this.exists(path)) throw new Error(`EEXIST: path ${path} already exists`);
  }

  assertDirectory(path: string): void {
    if (!this.isDirectory(path)) throw new Error(`ENOENT: path ${path} is not a directory`);
  }

  getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: path ${path} is not a file`);
    return file;
  }

  readBytes(path: string): Uint8Array {
    return this.getFile(path).bytes;
  }

  /** Keeps a leading byte-order mark. */
  readText(path: string): string {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.readBytes(path));
  }

  /** Creates or replaces the file, and creates its parent directories. */
  writeBytes(path: string, bytes: Uint8Array): void {
    const growthBytes = bytes.length - (this.files.get(path)?.bytes.length ?? 0);
    if (growthBytes > this.freeBytes) {
      throw new Error(`ENOSPC: ${growthBytes} bytes exceed freeBytes ${this.freeBytes}`);
    }
    this.linkFile(path, { bytes });
    this.onChange?.();
  }

  moveFile(sourcePath: string, destinationPath: string): void {
    this.assertMissing(destinationPath);
    this.linkFile(destinationPath, this.getFile(sourcePath));
    this.remove(sourcePath);
  }

  createDirectory(path: string): void {
    if (path === '' || this.directories.has(path)) return;
    if (!path.startsWith('/') || path.endsWith('/')) {
      throw new Error(`EINVAL: path ${path} must be absolute, with no trailing slash`);
    }
    this.assertMissing(path);
    this.createDirectory(getParentPath(path));
    this.directories.add(path);
  }

  remove(path: string): void {
    this.files.delete(path);
    if (this.directories.delete(path)) {
      for (const name of this.listDirectory(path)) this.remove(`${path}/${name}`);
    }
    this.onChange?.();
  }

  listDirectory(path: string): string[] {
    return [...this.directories, ...this.files.keys()]
      .filter(childPath => getParentPath(childPath) === path)
      .map(getBaseName);
  }

  /** Returns the sorted absolute paths of all files under `directory`, at any depth. */
  listFiles(directory = ''): string[] {
    return [...this.files.keys()].filter(path => path.startsWith(`${directory}/`)).sort();
  }

  private linkFile(path: string, file: MemoryFile): void {
    if (this.directories.has(path)) throw new Error(`EISDIR: path ${path} is a directory`);
    this.createDirectory(getParentPath(path));
    this.files.set(path, file);
  }
}
