import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { fileStore } from './fileStore';
import { convertPathToUri } from './paths';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    // The library's Android FileProvider would share nothing, and report no error.
    if (!path.startsWith(`${fileStore.cacheDirectory}/`)) {
      throw new Error(`Shared path ${path} is not inside ${fileStore.cacheDirectory}`);
    }
    const result = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return result.success ? 'shared' : 'dismissed';
  },
};
