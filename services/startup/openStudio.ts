import { Mutex } from 'async-mutex';
import { openDatabase, type Database } from '../../database/database';
import {
  getSchemaVersion,
  migrateDatabase,
  SUPPORTED_SCHEMA_VERSION,
} from '../../database/migrations';
import { FALLBACK_CURRENCY_CODE } from '../../domain/currencies';
import type { Platform } from '../../platform/platform';
import { ServiceError } from '../errors/serviceError';
import { releaseAllFormPhotoFiles } from '../photos/photoCleanup';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';

export function getDatabasePath(platform: Platform): string {
  return `${platform.fileStore.documentsDirectory}/wareboard.db`;
}

/** Opens the studio's database, creating or migrating it as needed. */
export async function openStudio(platform: Platform): Promise<ServiceContext> {
  const database = await openDatabase(platform.sqlDriver, getDatabasePath(platform));
  try {
    await upgradeSchema(platform, database);
  } catch (error) {
    await database.close();
    throw error;
  }
  await runAfterCommit(() => releaseAllFormPhotoFiles(database));
  return { platform, database, fileMutex: new Mutex(), reminderMutex: new Mutex() };
}

async function upgradeSchema(platform: Platform, database: Database): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > SUPPORTED_SCHEMA_VERSION) {
    throw new ServiceError(
      'DATABASE_FROM_NEWER_VERSION',
      `schemaVersion ${schemaVersion} exceeds SUPPORTED_SCHEMA_VERSION ${SUPPORTED_SCHEMA_VERSION}`,
    );
  }
  await migrateDatabase(database, schemaVersion, {
    currencyCode: platform.locale.currencyCode ?? FALLBACK_CURRENCY_CODE,
    createId: () => platform.createId(),
  });
}
