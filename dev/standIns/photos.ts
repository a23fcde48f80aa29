import type { ImageResizer, JpegOptions, PhotoPicker } from '../../platform/photos';
import { CACHE_DIRECTORY } from '../../test/fakes/fakeFileStore';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { isFaultEnabled } from '../faults';
import { chooseFiles, createBlob, fetchBytes, readBlobBytes } from './browserFiles';

export function writeTemporaryImage(files: MemoryFileSystem, bytes: Uint8Array): string {
  const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.jpg`;
  files.writeBytes(path, bytes);
  return path;
}

/** The camera and the library both open the file chooser. */
export function createBrowserPhotoPicker(files: MemoryFileSystem): PhotoPicker {
  return {
    async pickPhotos(source, selectionLimit) {
      if (isFaultEnabled('denyPermissions')) return { status: 'denied' };
      const multiple = source === 'library' && selectionLimit > 1;
      const chosenFiles = await chooseFiles({ accept: 'image/*', multiple });
      if (chosenFiles.length === 0) return { status: 'cancelled' };
      const images = await Promise.all(chosenFiles.slice(0, selectionLimit).map(readBlobBytes));
      const temporaryPaths = images.map(bytes => writeTemporaryImage(files, bytes));
      return { status: 'picked', temporaryPaths };
    },
  };
}

export function createCanvasImageResizer(files: MemoryFileSystem): ImageResizer {
  async function encodeJpeg(sourcePath: string, { maxEdge, quality }: JpegOptions) {
    const bitmap = await createImageBitmap(createBlob(files.readBytes(sourcePath)));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    return { dataUri: canvas.toDataURL('image/jpeg', quality), width, height };
  }

  return {
    async resizeToJpeg(sourcePath, options) {
      const { dataUri, width, height } = await encodeJpeg(sourcePath, options);
      return {
        temporaryPath: writeTemporaryImage(files, await fetchBytes(dataUri)),
        width,
        height,
      };
    },
    createDataUri: async (sourcePath, options) => (await encodeJpeg(sourcePath, options)).dataUri,
  };
}
