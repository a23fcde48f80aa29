import type { Database } from '../../database/database';
import { isDatabaseIntact } from '../../database/integrity';
import { getSchemaVersion } from '../../database/migrations';
import type { Platform } from '../../platform/platform';
import { countRecords, type RecordCounts } from '../backup/recordCounts';
import { ServiceError } from '../errors/serviceError';
import { getRecoveryPath, type RecoveryCopy } from '../recovery/recoveryFiles';
import { upgradeSchema } from '../startup/upgradeSchema';
import { assertFreeSpace, getDatabaseSizeBytes, withSnapshot } from '../storage/snapshots';
import type { Staging } from '../storage/staging';
import { DATABASE_FILE_SUFFIXES } from '../storage/storagePaths';
import { assertSupportedVersion } from './backupJson';
import type { RestoreSource } from './restoreSource';
import { assertValidStudio } from './validateStudio';

/** The staging database, the new rows and their write-ahead log. */
const REQUIRED_BYTES_PER_COPY_BYTE = 3;

/** Works on a duplicate in the staging directory, so that a migration leaves the copy unchanged. */
export async function openRecoveryCopy(
  platform: Platform,
  { fileName, createdAt, sizeBytes }: RecoveryCopy,
  staging: Staging,
): Promise<RestoreSource> {
  const { fileStore } = platform;
  const stagedDatabasePath = `${staging.directory}/staged.db`;
  await assertFreeSpace(
    fileStore,
    sizeBytes * REQUIRED_BYTES_PER_COPY_BYTE + (await getDatabaseSizeBytes(fileStore)),
  );
  // A database that was set aside may have committed rows in its write-ahead log.
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    const path = getRecoveryPath(fileStore, fileName + suffix);
    if (await fileStore.exists(path)) await fileStore.copyFile(path, stagedDatabasePath + suffix);
  }
  const counts = await withSnapshot(platform, stagedDatabasePath, staged =>
    prepareStagedCopy(platform, staged),
  );

  return {
    summary: { createdAt, sizeBytes, counts, missingPhotoCount: 0 },
    stagedDatabasePath,
    photoDirectory: null,
    async stageRecords(staged, onProgress) {
      onProgress({ step: 'validation' });
      await assertValidStudio(staged);
    },
  };
}

async function prepareStagedCopy(platform: Platform, staged: Database): Promise<RecordCounts> {
  const schemaVersion = (await isDatabaseIntact(staged)) ? await getSchemaVersion(staged) : 0;
  if (schemaVersion === 0) {
    throw new ServiceError(
      'RECOVERY_COPY_DAMAGED',
      'recovery copy fails its integrity check or has schemaVersion 0',
    );
  }
  assertSupportedVersion(schemaVersion);
  await upgradeSchema(platform, staged);
  return countRecords(staged);
}
