import { strToU8 } from 'fflate';
import type {
  ImageResizer,
  JpegOptions,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  ResizedImage,
} from '../../platform/photos';
import { CACHE_DIRECTORY } from './fakeFileStore';
import type { MemoryFileSystem } from './memoryFileSystem';

/** A fake image file is this record as JSON. `imageNumber` makes the bytes of each one unique. */
interface FakeImage {
  imageNumber: number;
  width: number;
  height: number;
  quality?: number;
}

export class FakePhotoPicker implements PhotoPicker {
  status: PhotoPickResult['status'] = 'picked';
  /** How many photos the user selects, up to `selectionLimit`. */
  photoCount = 1;
  readonly requests: { source: PhotoSource; selectionLimit: number }[] = [];

  private imageCount = 0;

  constructor(private readonly files: MemoryFileSystem) {}

  async pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PhotoPickResult> {
    this.requests.push({ source, selectionLimit });
    if (this.status !== 'picked') return { status: this.status };
    const length = source === 'camera' ? 1 : Math.min(this.photoCount, selectionLimit);
    return { status: 'picked', temporaryPaths: Array.from({ length }, () => this.writeImage()) };
  }

  /** Writes an image to the cache directory and returns its path. */
  writeImage(width = 4032, height = 3024): string {
    this.imageCount += 1;
    const path = `${CACHE_DIRECTORY}/picked-${this.imageCount}.jpg`;
    const image: FakeImage = { imageNumber: this.imageCount, width, height };
    this.files.writeBytes(path, strToU8(JSON.stringify(image)));
    return path;
  }
}

export class FakeImageResizer implements ImageResizer {
  private outputCount = 0;

  constructor(private readonly files: MemoryFileSystem) {}

  async resizeToJpeg(sourcePath: string, options: JpegOptions): Promise<ResizedImage> {
    const image = this.resizeImage(sourcePath, options);
    this.outputCount += 1;
    const temporaryPath = `${CACHE_DIRECTORY}/resized-${this.outputCount}.jpg`;
    this.files.writeBytes(temporaryPath, strToU8(JSON.stringify(image)));
    return { temporaryPath, width: image.width, height: image.height };
  }

  async createDataUri(sourcePath: string, options: JpegOptions): Promise<string> {
    return `data:image/jpeg;base64,${btoa(JSON.stringify(this.resizeImage(sourcePath, options)))}`;
  }

  private resizeImage(sourcePath: string, { maxEdge, quality }: JpegOptions): FakeImage {
    const image = JSON.parse(this.files.readText(sourcePath)) as FakeImage;
    const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
    return {
      ...image,
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
      quality,
    };
  }
}
