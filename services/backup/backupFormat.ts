import { z } from 'zod';
import { instantColumn } from '../../database/tables/columns';
import { RECORD_COUNT_NAMES } from './recordCounts';

// docs/backup-format.md describes this format.

export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const DATA_FILE_NAME = 'data.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

export const MAX_MANIFEST_BYTES = 1024 ** 2;
export const MAX_DATA_BYTES = 256 * 1024 ** 2;
/** Keeps the manifest within MAX_MANIFEST_BYTES however many photos are missing. */
export const MAX_LISTED_MISSING_PHOTOS = 10_000;

/** The members that the manifest of every version has. */
export const manifestHeaderSchema = z.object({
  app: z.literal('studio'),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantColumn,
  counts: z.record(z.enum(RECORD_COUNT_NAMES), z.int().nonnegative()),
  /** How many photo files were already missing from the device. */
  missingPhotoCount: z.int().nonnegative(),
  /** The names of the first MAX_LISTED_MISSING_PHOTOS of them. */
  missingPhotos: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
