import type { SqlExecutor } from '../../database/database';
import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import { ServiceError } from '../errors/serviceError';
import { getMediaDirectory, getPhotoDirectory, getPhotoPath } from '../photos/photoPaths';
import { getSettings } from '../settings/getSettings';
import { assertFreeSpace } from '../storage/snapshots';
import type { Staging } from '../storage/staging';
import {
  DATA_FILE_NAME,
  MANIFEST_FILE_NAME,
  MAX_DATA_BYTES,
  MAX_LISTED_MISSING_PHOTOS,
  PHOTO_DIRECTORY_NAME,
  type Manifest,
} from './backupFormat';
import { countRecords, listPhotoFileNames } from './recordCounts';
import { writeDataFile } from './writeDataFile';

export interface BackupProgress {
  step: 'records' | 'photos' | 'verification' | 'delivery';
  /** From 0 to 1, if the step reports it. */
  fraction?: number;
}

export interface BackupOptions {
  onProgress?: (progress: BackupProgress) => void;
  signal?: AbortSignal;
}

/** The size of each file that the archive must hold, by its entry path. */
type EntrySizes = Map<string, number>;

/** Writes and verifies the backup of `snapshot`, inside the staging directory. */
export async function writeArchive(
  platform: Platform,
  snapshot: SqlExecutor,
  staging: Staging,
  { onProgress, signal }: BackupOptions,
): Promise<{ archivePath: string; manifest: Manifest }> {
  const { archiver, fileStore } = platform;
  const manifestPath = `${staging.directory}/${MANIFEST_FILE_NAME}`;
  const dataPath = `${staging.directory}/${DATA_FILE_NAME}`;
  const archivePath = `${staging.directory}/backup.zip`;

  const { entrySizes, missingFileNames } = await measurePhotos(fileStore, snapshot, signal);
  const manifest = await createManifest(platform, snapshot, missingFileNames);
  await fileStore.writeText(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
  await writeDataFile(fileStore, snapshot, { path: dataPath, signal });

  const dataBytes = await fileStore.getSizeBytes(dataPath);
  if (dataBytes > MAX_DATA_BYTES) {
    throw new ServiceError(
      'STUDIO_TOO_LARGE',
      `dataBytes ${dataBytes} exceeds MAX_DATA_BYTES ${MAX_DATA_BYTES}`,
    );
  }
  entrySizes.set(DATA_FILE_NAME, dataBytes);
  entrySizes.set(MANIFEST_FILE_NAME, await fileStore.getSizeBytes(manifestPath));
  const archiveBytes = [...entrySizes.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  await assertFreeSpace(fileStore, archiveBytes + dataBytes);

  onProgress?.({ step: 'photos' });
  const sourcePaths = [manifestPath, dataPath, getMediaDirectory(fileStore)];
  await archiver.createArchive(sourcePaths, archivePath, {
    signal,
    onProgress: fraction => onProgress?.({ step: 'photos', fraction }),
  });

  onProgress?.({ step: 'verification' });
  await assertEntrySizes(platform, archivePath, entrySizes);
  await archiver.extractArchive(archivePath, staging.cacheDirectory, {
    entryPaths: [MANIFEST_FILE_NAME, DATA_FILE_NAME],
    signal,
  });
  return { archivePath, manifest };
}

async function measurePhotos(
  fileStore: FileStore,
  snapshot: SqlExecutor,
  signal: AbortSignal | undefined,
): Promise<{ entrySizes: EntrySizes; missingFileNames: string[] }> {
  await fileStore.createDirectory(getPhotoDirectory(fileStore));
  const presentFileNames = new Set(await fileStore.listDirectory(getPhotoDirectory(fileStore)));
  const entrySizes: EntrySizes = new Map();
  const missingFileNames: string[] = [];

  for (const fileName of await listPhotoFileNames(snapshot)) {
    if (signal?.aborted) throw new Error('measuring photos was aborted');
    if (presentFileNames.has(fileName)) {
      const sizeBytes = await fileStore.getSizeBytes(getPhotoPath(fileStore, fileName));
      entrySizes.set(`${PHOTO_DIRECTORY_NAME}/${fileName}`, sizeBytes);
    } else {
      missingFileNames.push(fileName);
    }
  }
  return { entrySizes, missingFileNames };
}

async function createManifest(
  platform: Platform,
  snapshot: SqlExecutor,
  missingFileNames: string[],
): Promise<Manifest> {
  return {
    app: 'studio',
    schemaVersion: (await getSettings(snapshot)).schemaVersion,
    createdAt: platform.clock.now(),
    counts: await countRecords(snapshot),
    missingPhotoCount: missingFileNames.length,
    missingPhotos: missingFileNames.slice(0, MAX_LISTED_MISSING_PHOTOS),
  };
}

async function assertEntrySizes(
  { archiver }: Platform,
  archivePath: string,
  expectedSizes: EntrySizes,
): Promise<void> {
  const entries = await archiver.listEntries(archivePath);
  const actualSizes: EntrySizes = new Map(entries.map(entry => [entry.path, entry.sizeBytes]));
  for (const [entryPath, expectedBytes] of expectedSizes) {
    if (actualSizes.get(entryPath) !== expectedBytes) {
      throw new Error(`archive has no entry ${entryPath} of ${expectedBytes} bytes`);
    }
  }
}
