import type { z } from 'zod';
import { SUPPORTED_SCHEMA_VERSION } from '../../database/migrations';
import type { FileStore } from '../../platform/fileStore';
import {
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from '../backup/backupFormat';
import { ServiceError } from '../errors/serviceError';
import { assertJsonFileSize, type JsonFileName } from './archiveLayout';

const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

function createJsonError(fileName: JsonFileName, cause: string): ServiceError {
  return new ServiceError('BACKUP_JSON_INVALID', `${fileName} is invalid: ${cause}`, { fileName });
}

/** Checks the size again, because an archive can declare a false one. */
export async function readJsonFile(
  fileStore: FileStore,
  directory: string,
  fileName: JsonFileName,
): Promise<unknown> {
  const path = `${directory}/${fileName}`;
  assertJsonFileSize(fileName, await fileStore.getSizeBytes(path));
  const text = await fileStore.readText(path);
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK_PATTERN, ''));
  } catch (error) {
    throw createJsonError(fileName, String(error));
  }
}

export function parseJsonValue<Value>(
  schema: z.ZodType<Value>,
  json: unknown,
  fileName: JsonFileName,
): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw createJsonError(fileName, result.error.message);
  return result.data;
}

export function assertSupportedVersion(schemaVersion: number): void {
  if (schemaVersion > SUPPORTED_SCHEMA_VERSION) {
    throw new ServiceError(
      'BACKUP_FROM_NEWER_VERSION',
      `schemaVersion ${schemaVersion} exceeds SUPPORTED_SCHEMA_VERSION ${SUPPORTED_SCHEMA_VERSION}`,
    );
  }
}

/** Reads the app and the version first, because they decide what the rest should look like. */
export function parseManifest(json: unknown): Manifest {
  if (!manifestHeaderSchema.pick({ app: true }).safeParse(json).success) {
    throw new ServiceError('BACKUP_FROM_OTHER_APP', 'manifest.app is not "studio"');
  }
  assertSupportedVersion(
    parseJsonValue(manifestHeaderSchema, json, MANIFEST_FILE_NAME).schemaVersion,
  );
  return parseJsonValue(manifestSchema, json, MANIFEST_FILE_NAME);
}
