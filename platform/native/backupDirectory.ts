import {
  pickDirectory,
  releaseLongTermAccess,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupDirectory } from '../documents';
import { catchCancellation } from './documentPicker';
import { convertPathToUri, getBaseName } from './paths';

/** Implemented in modules/bookmarked-directory, for iOS only. */
interface BookmarkedDirectoryModule {
  /** Resolves to the bookmark to store, which is a new one if `bookmark` was stale. */
  copyFileToBookmarkedDirectory(
    bookmark: string,
    sourcePath: string,
    fileName: string,
  ): Promise<string>;
}

/** Other Android providers use opaque document ids, from which no name can be read. */
const NAMED_URI_PATTERN = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;
const ICLOUD_DRIVE_DIRECTORY_NAME = 'com~apple~CloudDocs';
const FALLBACK_DISPLAY_NAME = 'Chosen folder';

function getDisplayName(uri: string): string {
  if (!NAMED_URI_PATTERN.test(uri)) return FALLBACK_DISPLAY_NAME;
  const name = decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1);
  return name === ICLOUD_DRIVE_DIRECTORY_NAME ? 'iCloud Drive' : (name ?? FALLBACK_DISPLAY_NAME);
}

/** Another app may write to the directory during a copy, and its files must not be deleted. */
function findPartialFile(newFiles: File[], fileName: string): File | undefined {
  return newFiles.find(({ uri }) =>
    NAMED_URI_PATTERN.test(uri) ? getDisplayName(uri) === fileName : newFiles.length === 1,
  );
}

async function copyToDocumentTree(treeUri: string, sourcePath: string): Promise<void> {
  const directory = new Directory(treeUri);
  if (!directory.exists) throw new Error(`Directory ${treeUri} is unreachable`);

  // A provider may rename the new document, so it is found by comparing listings.
  const previousUris = new Set(directory.list().map(entry => entry.uri));
  const listNewFiles = (): File[] =>
    directory
      .list()
      .filter(entry => entry instanceof File)
      .filter(file => !previousUris.has(file.uri));

  const source = new File(convertPathToUri(sourcePath));
  try {
    await source.copy(directory);
    if (!listNewFiles().some(file => file.size === source.size)) {
      throw new Error(`No new file in ${treeUri} has the expected size of ${source.size} bytes`);
    }
  } catch (error) {
    findPartialFile(listNewFiles(), getBaseName(sourcePath))?.delete();
    throw error;
  }
}

export const backupDirectory: BackupDirectory = {
  async pickDirectory() {
    const result = await catchCancellation(pickDirectory({ requestLongTermAccess: true }));
    if (!result) return null;
    if (result.bookmarkStatus === 'error') {
      throw new Error(`Long-term access to ${result.uri} was refused: ${result.bookmarkError}`);
    }
    return { uri: result.uri, bookmark: result.bookmark, displayName: getDisplayName(result.uri) };
  },

  async copyFile(reference, sourcePath) {
    if (Platform.OS === 'android') {
      await copyToDocumentTree(reference.uri, sourcePath);
      return reference;
    }
    const bookmark = await requireNativeModule<BookmarkedDirectoryModule>(
      'BookmarkedDirectory',
    ).copyFileToBookmarkedDirectory(reference.bookmark, sourcePath, getBaseName(sourcePath));
    return { ...reference, bookmark };
  },

  async releaseDirectory({ uri }) {
    await (Platform.OS === 'android' ? releaseLongTermAccess([uri]) : releaseSecureAccess([uri]));
  },
};
