import type { Database } from '../../database/database';
import {
  getSchemaVersion,
  migrateDatabase,
  SUPPORTED_SCHEMA_VERSION,
} from '../../database/migrations';
import { FALLBACK_CURRENCY_CODE } from '../../domain/currencies';
import type { Platform } from '../../platform/platform';
import { ServiceError } from '../errors/serviceError';

/** Brings an empty or older database to SUPPORTED_SCHEMA_VERSION. */
export async function upgradeSchema(platform: Platform, database: Database): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > SUPPORTED_SCHEMA_VERSION) {
    throw new ServiceError(
      'DATABASE_FROM_NEWER_VERSION',
      `schemaVersion ${schemaVersion} exceeds SUPPORTED_SCHEMA_VERSION ${SUPPORTED_SCHEMA_VERSION}`,
    );
  }
  await migrateDatabase(database, schemaVersion, {
    currencyCode: platform.locale.currencyCode ?? FALLBACK_CURRENCY_CODE,
    createdAt: platform.clock.now(),
    createId: () => platform.createId(),
  });
}
