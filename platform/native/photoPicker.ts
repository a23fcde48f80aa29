import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickResult } from '../photos';
import { fileStore } from './fileStore';
import { convertUriToPath } from './paths';

const TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
} as const;

// A second launch would replace the library's callback for the first.
const launchMutex = new Mutex();

function convertResponse(response: ImagePickerResponse): PhotoPickResult {
  const { didCancel, errorCode, errorMessage, assets = [] } = response;
  if (errorCode === 'permission') return { status: 'denied' };
  if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
  if (errorCode) throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  if (didCancel || assets.length === 0) return { status: 'cancelled' };

  const temporaryPaths = assets.map(({ uri }, index) => {
    if (!uri) throw new Error(`Picked asset ${index} has no uri`);
    return convertUriToPath(uri);
  });
  return { status: 'picked', temporaryPaths };
}

async function capturePhoto(): Promise<PhotoPickResult> {
  // The library shows a black preview on iOS without permission. Android needs none.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return convertResponse(await launchCamera(PICKER_OPTIONS));
}

async function selectPhotos(selectionLimit: number): Promise<PhotoPickResult> {
  return convertResponse(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit }));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    if (launchMutex.isLocked()) return { status: 'cancelled' };
    return launchMutex.runExclusive(() =>
      source === 'camera' ? capturePhoto() : selectPhotos(selectionLimit),
    );
  },
};

/** Android leaves a second copy of each picked photo in the cache. Call this at launch only. */
export async function removeStalePickerFiles(): Promise<void> {
  const fileNames = await fileStore.listDirectory(fileStore.cacheDirectory);
  await Promise.all(
    fileNames
      .filter(fileName => fileName.startsWith(TEMPORARY_FILE_PREFIX))
      .map(fileName => fileStore.remove(`${fileStore.cacheDirectory}/${fileName}`)),
  );
}
