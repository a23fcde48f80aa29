import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStore } from '../fileStore';
import { convertPathToUri, getParentDirectory } from './paths';

const { fs } = BlobUtil;

const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // mkdir rejects for an existing directory.
    if (!(await fs.isDir(path))) throw error;
  }
}

/** Creates the parent directory of a new file. Rejects if `path` exists, as only iOS does itself. */
export async function prepareDestination(path: string): Promise<void> {
  if (await fs.exists(path)) throw new Error(`Destination ${path} already exists`);
  await createDirectory(getParentDirectory(path));
}

export const fileStore: FileStore = {
  documentsDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,
  getFileUri: convertPathToUri,
  createDirectory,
  exists: path => fs.exists(path),
  readText: path => fs.readFile(path, 'utf8'),

  async writeText(path, text) {
    if (text.startsWith(BYTE_ORDER_MARK)) {
      // iOS drops a leading mark when it converts the argument to an NSString.
      await fs.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
      await fs.appendFile(path, text.slice(BYTE_ORDER_MARK.length), 'utf8');
    } else {
      await fs.writeFile(path, text, 'utf8');
    }
  },

  async appendText(path, text) {
    await fs.appendFile(path, text, 'utf8');
  },

  async moveFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.mv(sourcePath, destinationPath);
  },

  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(destinationPath);
    await fs.cp(sourcePath, destinationPath);
  },

  async remove(path) {
    // Android rejects for a missing path.
    if (await fs.exists(path)) await fs.unlink(path);
  },

  async listDirectory(path) {
    return (await fs.exists(path)) ? fs.ls(path) : [];
  },

  async getSizeBytes(path) {
    return (await fs.stat(path)).size;
  },

  async getFreeBytes() {
    const space = await fs.df();
    return Number(Platform.OS === 'ios' ? space.free : space.internal_free);
  },

  async excludeFromDeviceBackup(path) {
    // Android lists its exclusions in res/xml/data_extraction_rules.xml.
    if (Platform.OS !== 'ios') return;
    // The library parses the path as a URL without encoding it.
    await BlobUtil.ios.excludeFromBackupKey(encodeURI(path));
  },
};
