import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sql, { raw } from 'sql-template-tag';
import { RECORD_TABLE_NAMES } from '../../database/recordTables';
import { createBackup } from '../../services/backup/createBackup';
import { deleteLocalBackup, getLocalBackupPath } from '../../services/backup/localBackups';
import { listPhotoFileNames } from '../../services/backup/recordCounts';
import { getStudioSettings } from '../../services/backup/writeDataFile';
import { requireRow } from '../../services/errors/serviceError';
import { getPhotoPath } from '../../services/photos/photoPaths';
import type { PhotoFile } from '../../services/photos/photoRows';
import { createPieces } from '../../services/pieces/createPieces';
import { listRecoveryCopies, type RecoveryCopy } from '../../services/recovery/recoveryFiles';
import {
  restoreStudio,
  type RestoreRequest,
  type RestoreResult,
  type RestoreTarget,
} from '../../services/restore/restoreStudio';
import { getDatabasePath } from '../../services/storage/storagePaths';
import type { TestContext } from '../testContext';
import type { TestDevice } from '../testDevice';
import { importTestPhoto } from './photos';

export type ArchiveFiles = Record<string, Uint8Array>;

export async function insertPhotographedPiece(
  context: TestContext,
  name = 'Mug',
): Promise<{ pieceId: string; photo: PhotoFile }> {
  const photo = await importTestPhoto(context);
  const [pieceId] = await createPieces(context, { name, photos: [photo] });
  return { pieceId: requireRow(pieceId, 'created piece'), photo };
}

/** Returns the bytes of a new backup, and leaves no local backup. Needs no backup directory. */
export async function createBackupBytes(context: TestContext): Promise<Uint8Array> {
  const { backup } = requireRow((await createBackup(context)) ?? undefined, 'backup');
  const { files, fileStore } = context.device;
  const bytes = files.readBytes(getLocalBackupPath(fileStore, backup));
  await deleteLocalBackup(context, backup);
  return bytes;
}

export function restoreConfirmed(
  target: RestoreTarget,
  request: RestoreRequest,
): Promise<RestoreResult | null> {
  return restoreStudio(target, request, { confirmPreview: async () => true });
}

export function restoreBackupBytes(
  context: TestContext,
  archiveBytes: Uint8Array,
): Promise<RestoreResult | null> {
  context.device.documentPicker.archiveBytes = archiveBytes;
  return restoreConfirmed(context, { kind: 'pickedFile' });
}

export async function getNewestRecoveryCopy(device: TestDevice): Promise<RecoveryCopy> {
  const [copy] = await listRecoveryCopies(device.fileStore);
  return requireRow(copy, 'newest recovery copy');
}

/** Zips the archive again after `edit` has changed its files. */
export function editArchive(bytes: Uint8Array, edit: (files: ArchiveFiles) => void): Uint8Array {
  const files = unzipSync(bytes);
  edit(files);
  return zipSync(files);
}

export function readArchiveJson(bytes: Uint8Array, fileName: string): unknown {
  return JSON.parse(strFromU8(requireRow(unzipSync(bytes)[fileName], fileName)));
}

/** Zips the archive again after `edit` has changed the parsed content of one JSON file. */
export function editArchiveJson(
  bytes: Uint8Array,
  fileName: string,
  edit: (json: unknown) => void,
): Uint8Array {
  const json = readArchiveJson(bytes, fileName);
  edit(json);
  return editArchive(bytes, files => {
    files[fileName] = strToU8(JSON.stringify(json));
  });
}

/** Every record in storage order, the studio's settings, and the content of each photo file. */
export async function readStudio({ database, device }: TestContext): Promise<object> {
  const tables: Record<string, unknown[]> = {};
  for (const tableName of RECORD_TABLE_NAMES) {
    const rows = await database.queryAll<object>(sql`SELECT * FROM ${raw(tableName)}`);
    tables[tableName] = rows.map(row => ({ ...row, notificationId: undefined }));
  }
  const photoFiles = (await listPhotoFileNames(database)).map(fileName => {
    const path = getPhotoPath(device.fileStore, fileName);
    return [fileName, device.files.exists(path) ? device.files.readText(path) : null];
  });
  return { ...tables, settings: await getStudioSettings(database), photoFiles };
}

export function listStagingFiles({ files }: TestDevice): string[] {
  return files.listFiles().filter(path => /\/(staging|pending-restore)\//.test(path));
}

export const CORRUPT_DATABASE_TEXT = 'These bytes are no SQLite database. '.repeat(200);

/** Ends the run that uses `context`, and overwrites its database file. */
export function corruptDatabaseFile({ platform, device }: TestContext): void {
  platform.appProcess.kill();
  device.files.writeBytes(getDatabasePath(device.fileStore), strToU8(CORRUPT_DATABASE_TEXT));
}
