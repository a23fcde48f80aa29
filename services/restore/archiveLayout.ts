import type { ArchiveEntry } from '../../platform/archiver';
import {
  DATA_FILE_NAME,
  MANIFEST_FILE_NAME,
  MAX_DATA_BYTES,
  MAX_MANIFEST_BYTES,
} from '../backup/backupFormat';
import { ServiceError } from '../errors/serviceError';

export type JsonFileName = typeof MANIFEST_FILE_NAME | typeof DATA_FILE_NAME;

export interface ArchiveLayout {
  /** Empty, or the one top-level directory with its slash if a person zipped the files again. */
  prefix: string;
  /** Null if the archive has no data.json. */
  dataBytes: number | null;
  extractedBytes: number;
}

const MAX_BYTES = { [MANIFEST_FILE_NAME]: MAX_MANIFEST_BYTES, [DATA_FILE_NAME]: MAX_DATA_BYTES };

/** An absolute path, a backslash or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|\\|(^|\/)\.\.(\/|$)/;
const NESTED_MANIFEST_PATTERN = /^([^/]+\/)manifest\.json$/;

export function assertJsonFileSize(fileName: JsonFileName, sizeBytes: number): void {
  if (sizeBytes > MAX_BYTES[fileName]) {
    throw new ServiceError(
      'BACKUP_ENTRY_TOO_LARGE',
      `${fileName} has ${sizeBytes} bytes, above the limit of ${MAX_BYTES[fileName]}`,
      { fileName },
    );
  }
}

/** Checks the names and declared sizes. Other entries, such as `__MACOSX/`, are never read. */
export function readArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const sizesByPath = new Map<string, number>();
  for (const { path, sizeBytes } of entries) {
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new ServiceError('BACKUP_FILE_NAME_UNSAFE', `entry path ${path} is unsafe`);
    }
    if (sizesByPath.has(path)) {
      throw new ServiceError('BACKUP_ARCHIVE_DAMAGED', `entry path ${path} occurs twice`);
    }
    sizesByPath.set(path, sizeBytes);
  }

  const prefix = findPrefix([...sizesByPath.keys()]);
  const dataBytes = sizesByPath.get(prefix + DATA_FILE_NAME) ?? null;
  assertJsonFileSize(MANIFEST_FILE_NAME, sizesByPath.get(prefix + MANIFEST_FILE_NAME) ?? 0);
  assertJsonFileSize(DATA_FILE_NAME, dataBytes ?? 0);
  const extractedBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  return { prefix, dataBytes, extractedBytes };
}

function findPrefix(paths: string[]): string {
  if (paths.includes(MANIFEST_FILE_NAME)) return '';
  const prefixes = paths.flatMap(path => NESTED_MANIFEST_PATTERN.exec(path)?.[1] ?? []);
  const [prefix] = prefixes;
  if (prefix === undefined || prefixes.length > 1) {
    throw new ServiceError(
      'BACKUP_MANIFEST_MISSING',
      `archive has ${prefixes.length} manifest.json entries, expected 1`,
    );
  }
  return prefix;
}
