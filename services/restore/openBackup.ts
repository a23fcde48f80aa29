import type { SqlExecutor } from '../../database/database';
import type { ExtractOptions } from '../../platform/archiver';
import type { FileStore } from '../../platform/fileStore';
import type { Platform } from '../../platform/platform';
import {
  DATA_FILE_NAME,
  MANIFEST_FILE_NAME,
  PHOTO_DIRECTORY_NAME,
  type Manifest,
} from '../backup/backupFormat';
import { countRecords, listPhotoFileNames, RECORD_COUNT_NAMES } from '../backup/recordCounts';
import { ServiceError } from '../errors/serviceError';
import { assertFreeSpace, getDatabaseSizeBytes } from '../storage/snapshots';
import type { Staging } from '../storage/staging';
import { readArchiveLayout } from './archiveLayout';
import { parseManifest, readJsonFile } from './backupJson';
import { importRecords } from './importRecords';
import type { RestoreSource } from './restoreSource';

/** The staging database, the new rows and their write-ahead log, each about twice data.json. */
const DATABASE_BYTES_PER_DATA_BYTE = 6;

/** The archive library's error codes differ by platform, so none of them is relied on. */
function throwDamagedArchiveError(error: unknown): never {
  throw new ServiceError('BACKUP_ARCHIVE_DAMAGED', `archive is unreadable: ${String(error)}`);
}

/** Reads only the list of entries and the manifest, until `stageRecords` is called. */
export async function openBackup(
  platform: Platform,
  archivePath: string,
  staging: Staging,
): Promise<RestoreSource> {
  const { archiver, fileStore } = platform;
  const { prefix, dataBytes, extractedBytes } = readArchiveLayout(
    await archiver.listEntries(archivePath).catch(throwDamagedArchiveError),
  );
  const requiredBytes =
    extractedBytes +
    (dataBytes ?? 0) * DATABASE_BYTES_PER_DATA_BYTE +
    (await getDatabaseSizeBytes(fileStore));

  const getBackupRoot = (name: string): string =>
    `${staging.cacheDirectory}/${name}/${prefix}`.slice(0, -1);
  async function extractEntries(name: string, options: ExtractOptions): Promise<string> {
    await assertFreeSpace(fileStore, requiredBytes);
    await archiver
      .extractArchive(archivePath, `${staging.cacheDirectory}/${name}`, options)
      .catch(throwDamagedArchiveError);
    return getBackupRoot(name);
  }

  const previewRoot = await extractEntries('preview', {
    entryPaths: [prefix + MANIFEST_FILE_NAME],
  });
  const manifest = parseManifest(await readJsonFile(fileStore, previewRoot, MANIFEST_FILE_NAME));
  if (dataBytes === null) {
    throw new ServiceError('BACKUP_DATA_MISSING', `archive has no ${prefix}${DATA_FILE_NAME}`);
  }
  const { createdAt, counts, missingPhotoCount } = manifest;
  const sizeBytes = await fileStore.getSizeBytes(archivePath);
  const photoDirectory = `${getBackupRoot('contents')}/${PHOTO_DIRECTORY_NAME}`;

  return {
    summary: { createdAt, sizeBytes, counts, missingPhotoCount },
    stagedDatabasePath: `${staging.directory}/staged.db`,
    photoDirectory,
    async stageRecords(staged, onProgress) {
      onProgress({ step: 'extraction' });
      const root = await extractEntries('contents', {
        onProgress: fraction => onProgress({ step: 'extraction', fraction }),
      });
      onProgress({ step: 'validation' });
      await importRecords(platform, staged, await readJsonFile(fileStore, root, DATA_FILE_NAME));
      await assertCountsMatch(staged, manifest);
      await assertPhotosPresent(fileStore, staged, { photoDirectory, manifest });
    },
  };
}

async function assertCountsMatch(staged: SqlExecutor, manifest: Manifest): Promise<void> {
  const counts = await countRecords(staged);
  const name = RECORD_COUNT_NAMES.find(key => counts[key] !== manifest.counts[key]);
  if (name !== undefined) {
    throw new ServiceError(
      'BACKUP_COUNTS_MISMATCH',
      `counts.${name} is ${manifest.counts[name]}, but data.json has ${counts[name]}`,
    );
  }
}

async function assertPhotosPresent(
  fileStore: FileStore,
  staged: SqlExecutor,
  { photoDirectory, manifest }: { photoDirectory: string; manifest: Manifest },
): Promise<void> {
  const accountedFileNames = new Set([
    ...(await fileStore.listDirectory(photoDirectory)),
    ...manifest.missingPhotos,
  ]);
  const absentFileNames = (await listPhotoFileNames(staged)).filter(
    fileName => !accountedFileNames.has(fileName),
  );
  const unlistedCount = Math.max(0, manifest.missingPhotoCount - manifest.missingPhotos.length);
  const photoCount = absentFileNames.length - unlistedCount;
  if (photoCount > 0) {
    throw new ServiceError(
      'BACKUP_PHOTOS_MISSING',
      `${photoCount} photo files are neither in the archive nor in missingPhotos`,
      { photoCount },
    );
  }
}
