// An in-memory react-native-blob-util that reproduces where iOS and Android differ.
import { posix } from 'node:path';
import { Platform } from 'react-native';

export const files = new Map<string, string>();
const directories = new Set<string>();

export function resetFiles(): void {
  files.clear();
  directories.clear();
  addDirectory('/app/documents');
  addDirectory('/app/cache');
}

export function addFile(path: string, text = 'content'): void {
  addDirectory(posix.dirname(path));
  files.set(path, text);
}

function addDirectory(path: string): void {
  directories.add(path);
  if (path !== '/') addDirectory(posix.dirname(path));
}

function listPaths(): string[] {
  return [...files.keys(), ...directories];
}

function readFile(path: string): string {
  const text = files.get(path);
  if (text === undefined) throw new Error(`ENOENT ${path}`);
  return text;
}

function decodeData(data: string, encoding: string): string {
  if (encoding === 'base64') return Buffer.from(data, 'base64').toString();
  return Platform.OS === 'ios' ? data.replace(/^\uFEFF/, '') : data;
}

function copyFile(sourcePath: string, destinationPath: string): void {
  if (!directories.has(posix.dirname(destinationPath))) throw new Error('ENOENT');
  if (Platform.OS === 'ios' && files.has(destinationPath)) throw new Error('EUNSPECIFIED');
  files.set(destinationPath, readFile(sourcePath));
}

const fs = {
  dirs: { DocumentDir: '/app/documents', CacheDir: '/app/cache' },
  exists: async (path: string): Promise<boolean> => listPaths().includes(path),
  isDir: async (path: string): Promise<boolean> => directories.has(path),
  readFile: async (path: string): Promise<string> => readFile(path),
  writeFile: async (path: string, data: string, encoding: string): Promise<void> =>
    addFile(path, decodeData(data, encoding)),
  appendFile: async (path: string, data: string, encoding: string): Promise<void> =>
    addFile(path, readFile(path) + decodeData(data, encoding)),
  stat: async (path: string): Promise<object> => ({ size: Buffer.byteLength(readFile(path)) }),
  df: async (): Promise<object> =>
    Platform.OS === 'ios' ? { free: 5e9 } : { internal_free: '5000000000' },
  cp: async (sourcePath: string, destinationPath: string): Promise<void> =>
    copyFile(sourcePath, destinationPath),
  async mv(sourcePath: string, destinationPath: string): Promise<void> {
    copyFile(sourcePath, destinationPath);
    files.delete(sourcePath);
  },
  async mkdir(path: string): Promise<void> {
    if (listPaths().includes(path)) throw new Error('EEXIST');
    addDirectory(path);
  },
  async ls(path: string): Promise<string[]> {
    if (!directories.has(path)) throw new Error('ENOENT');
    return listPaths()
      .filter(childPath => posix.dirname(childPath) === path)
      .map(childPath => posix.basename(childPath));
  },
  async unlink(path: string): Promise<void> {
    const removedPaths = listPaths().filter(entry => `${entry}/`.startsWith(`${path}/`));
    if (Platform.OS === 'android' && removedPaths.length === 0) throw new Error('EUNSPECIFIED');
    for (const removedPath of removedPaths) {
      files.delete(removedPath);
      directories.delete(removedPath);
    }
  },
};

export const blobUtilMock = { fs, ios: { excludeFromBackupKey: jest.fn() } };
