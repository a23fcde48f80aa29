import { importPhotoFile } from '../../services/photos/importPhotos';
import { getPhotoPath } from '../../services/photos/photoPaths';
import type { PhotoFile } from '../../services/photos/photoRows';
import type { TestContext } from '../testContext';

/** Stores a new image, as a form does before it is saved. */
export function importTestPhoto(context: TestContext): Promise<PhotoFile> {
  return importPhotoFile(context, context.device.photoPicker.writeImage());
}

export function hasPhotoFile({ device }: TestContext, photo: PhotoFile): boolean {
  return device.files.exists(getPhotoPath(device.fileStore, photo.fileName));
}
