export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; temporaryPaths: string[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** The caller removes the files in `temporaryPaths`. */
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PhotoPickResult>;
}

export interface JpegOptions {
  /** Upper bound of the long edge in pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ResizedImage {
  temporaryPath: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Always re-encodes, which drops metadata. The caller moves or removes `temporaryPath`. */
  resizeToJpeg(sourcePath: string, options: JpegOptions): Promise<ResizedImage>;
  /** Returns a `data:image/jpeg` URI, for embedding a thumbnail in a document. */
  createDataUri(sourcePath: string, options: JpegOptions): Promise<string>;
}
