import { unzipSync, zipSync } from 'fflate';
import {
  createBackupBytes,
  insertPhotographedPiece,
  readArchiveJson,
} from '../../test/builders/backup';
import { insertDraft } from '../../test/builders/drafts';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { getPhotoPath } from '../photos/photoPaths';
import { deletePieces } from '../pieces/deletePieces';
import { chooseBackupDirectory } from './backupDirectory';
import { getBackupStatus } from './backupStatus';
import { createBackup } from './createBackup';
import { listLocalBackups } from './localBackups';

test('the archive holds the manifest, the data and the photos', async () => {
  const context = await createTestContext();
  const { photo } = await insertPhotographedPiece(context);

  const files = unzipSync(await createBackupBytes(context));

  expect(Object.keys(files)).toEqual(['manifest.json', 'data.json', `photos/${photo.fileName}`]);
});

test('the manifest counts drafts apart from pieces', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  await insertDraft(context, { name: 'Teapot' });

  expect(readArchiveJson(await createBackupBytes(context), 'manifest.json')).toMatchObject({
    app: 'studio',
    schemaVersion: 1,
    createdAt: Date.now(),
    counts: { pieces: 1, drafts: 1, sales: 0 },
  });
});

test('the manifest records a missing photo', async () => {
  const context = await createTestContext();
  const { photo } = await insertPhotographedPiece(context);
  context.device.files.remove(getPhotoPath(context.device.fileStore, photo.fileName));

  expect(readArchiveJson(await createBackupBytes(context), 'manifest.json')).toMatchObject({
    missingPhotoCount: 1,
    missingPhotos: [photo.fileName],
  });
});

test('the backup holds none of this device’s settings', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);

  await createBackup(context);

  const [{ bytes }] = context.device.backupDirectory.copiedFiles;
  expect(readArchiveJson(bytes, 'data.json').settings).toEqual({
    currency: 'USD',
    lastSerialNumber: 0,
    lastTileNumber: 0,
  });
});

test('a backup reaches the backup directory after a relaunch', async () => {
  const firstRun = await createTestContext();
  await chooseBackupDirectory(firstRun);
  const context = await relaunchContext(firstRun);

  await createBackup(context);

  expect(context.device.backupDirectory.copiedFiles).toMatchObject([
    { name: 'wareboard-backup-2026-03-10-100000.zip' },
  ]);
});

test('a delivered backup leaves no local copy', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);

  await createBackup(context);

  expect(await listLocalBackups(context.platform.fileStore)).toEqual([]);
});

test('with an unreachable directory the backup stays local and does not count', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);
  context.device.backupDirectory.isReachable = false;

  const { delivery, backup } = await createBackup(context);

  expect(delivery).toBe('directoryUnreachable');
  expect(await listLocalBackups(context.platform.fileStore)).toEqual([backup]);
  expect((await getBackupStatus(context)).lastBackupAt).toBeNull();
});

test.each(['records', 'photos', 'verification'])(
  'cancelling at step %s leaves no file',
  async cancelledStep => {
    const context = await createTestContext();
    await insertPhotographedPiece(context);
    const pathsBefore = context.device.files.listFiles();
    const controller = new AbortController();

    const result = await createBackup(context, {
      signal: controller.signal,
      onProgress: ({ step }) => step === cancelledStep && controller.abort(),
    });

    expect(result).toBeNull();
    expect(context.device.files.listFiles()).toEqual(pathsBefore);
  },
);

test('a piece deleted during a backup is in it, and the deletion does not wait', async () => {
  const context = await createTestContext();
  const { pieceId, photo } = await insertPhotographedPiece(context);
  const { archiver } = context.device;
  const { createArchive } = archiver;
  jest.spyOn(archiver, 'createArchive').mockImplementation(async (...args) => {
    await deletePieces(context, [pieceId]);
    await createArchive(...args);
  });

  const bytes = await createBackupBytes(context);

  expect(readArchiveJson(bytes, 'data.json').pieces).toHaveLength(1);
  expect(unzipSync(bytes)[`photos/${photo.fileName}`]).toBeDefined();
});

test('an archive that lacks a photo fails verification and is not kept', async () => {
  const context = await createTestContext();
  const { photo } = await insertPhotographedPiece(context);
  const { archiver, files } = context.device;
  jest
    .spyOn(archiver, 'createArchive')
    .mockImplementation(async (_, path) => files.writeBytes(path, zipSync({})));

  await expect(createBackup(context)).rejects.toThrow(photo.fileName);

  expect(await listLocalBackups(context.platform.fileStore)).toEqual([]);
});

test('a full disk is refused', async () => {
  const context = await createTestContext();
  context.device.files.freeBytes = 1000;

  await expect(createBackup(context)).rejects.toMatchObject({ code: 'NOT_ENOUGH_SPACE' });
});

test('no photo is read into JavaScript', async () => {
  const context = await createTestContext();
  await insertPhotographedPiece(context);
  const calls = context.platform.appProcess.recordCalls();

  await createBackup(context);

  expect(calls.map(call => call.name)).not.toContain('fileStore.readText');
});
