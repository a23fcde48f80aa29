import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImageResizer, JpegOptions } from '../photos';
import { fileStore } from './fileStore';
import { convertPathToUri, convertUriToPath } from './paths';

async function saveJpeg(
  sourcePath: string,
  { maxEdge, quality, base64 }: JpegOptions & { base64: boolean },
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(convertPathToUri(sourcePath));
  // Each object holds a decoded bitmap, which is too large to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    // resize() would enlarge a smaller image.
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, options) {
    const { uri, width, height } = await saveJpeg(sourcePath, { ...options, base64: false });
    return { temporaryPath: convertUriToPath(uri), width, height };
  },

  async createDataUri(sourcePath, options) {
    const { uri, base64 } = await saveJpeg(sourcePath, { ...options, base64: true });
    await fileStore.remove(convertUriToPath(uri));
    return `data:image/jpeg;base64,${base64}`;
  },
};
