import { insertRows } from '../../database/statements';
import type { PhotoSource } from '../../platform/photos';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getPhotoPath } from './photoPaths';
import type { PhotoFile } from './photoRows';

const PHOTO_JPEG_OPTIONS = { maxEdge: 2048, quality: 0.8 };

export interface PhotoImportInput {
  source: PhotoSource;
  selectionLimit: number;
}

export type PhotoImportResult =
  | { status: 'imported'; photos: PhotoFile[]; failedCount: number }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Opens the camera or the library. One unreadable image does not lose the others. */
export async function importPhotos(
  context: ServiceContext,
  { source, selectionLimit }: PhotoImportInput,
): Promise<PhotoImportResult> {
  const selection = await context.platform.photoPicker.pickPhotos(source, selectionLimit);
  if (selection.status !== 'picked') return selection;

  const photos: PhotoFile[] = [];
  for (const temporaryPath of selection.temporaryPaths.slice(0, selectionLimit)) {
    try {
      photos.push(await importPhotoFile(context, temporaryPath));
    } catch (error) {
      console.warn(`import of temporaryPath ${temporaryPath} failed`, error);
    }
  }
  return {
    status: 'imported',
    photos,
    failedCount: selection.temporaryPaths.length - photos.length,
  };
}

/** Stores a resized copy and removes `temporaryPath`. The next launch removes it if it is unsaved. */
export async function importPhotoFile(
  { platform, database }: ServiceContext,
  temporaryPath: string,
): Promise<PhotoFile> {
  const { fileStore, imageResizer } = platform;
  const image = await imageResizer.resizeToJpeg(temporaryPath, PHOTO_JPEG_OPTIONS);
  const fileName = `${platform.createId()}.jpg`;
  await insertRows(database, 'photoCleanupQueue', [{ fileName, isInForm: 1 }]);
  await fileStore.moveFile(image.temporaryPath, getPhotoPath(fileStore, fileName));
  await runAfterCommit(() => fileStore.remove(temporaryPath));
  return { fileName, width: image.width, height: image.height, takenAt: platform.clock.now() };
}
