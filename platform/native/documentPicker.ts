import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../documents';
import { fileStore } from './fileStore';
import { convertPathToUri, convertUriToPath, getBaseName, getParentDirectory } from './paths';

/** The library reports a cancelled picker as a rejection. This resolves to null instead. */
export async function catchCancellation<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickArchive(destinationPath) {
    // Android providers label zip files inconsistently.
    const type = Platform.OS === 'ios' ? types.zip : types.allFiles;
    // On iOS keepLocalCopy moves its source, so `open` mode would remove the user's own file.
    const documents = await catchCancellation(pick({ mode: 'import', type: [type] }));
    if (!documents) return 'cancelled';

    const [copy] = await keepLocalCopy({
      files: [{ uri: documents[0].uri, fileName: 'picked.zip' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

    const copyPath = convertUriToPath(copy.localUri);
    try {
      await fileStore.moveFile(copyPath, destinationPath);
    } finally {
      // The library creates a directory for each copy.
      await fileStore.remove(getParentDirectory(copyPath));
    }
    return 'picked';
  },

  async saveFile(sourcePath, mimeType) {
    const results = await catchCancellation(
      saveDocuments({
        sourceUris: [convertPathToUri(sourcePath)],
        fileName: getBaseName(sourcePath),
        mimeType,
        // iOS moves the source by default.
        copy: true,
      }),
    );
    if (!results) return 'cancelled';
    if (results[0].error) throw new Error(`Saving ${sourcePath} failed: ${results[0].error}`);
    return 'saved';
  },
};
