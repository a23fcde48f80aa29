import { strToU8, unzipSync, zipSync } from 'fflate';
import sql from 'sql-template-tag';
import {
  createBackupBytes,
  editArchive,
  getNewestRecoveryCopy,
  insertPhotographedPiece,
  listStagingFiles,
  readStudio,
  restoreBackupBytes,
  restoreConfirmed,
} from '../../test/builders/backup';
import { createContextWithReminders, planCheck } from '../../test/builders/checks';
import { hasPhotoFile } from '../../test/builders/photos';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { chooseBackupDirectory } from '../backup/backupDirectory';
import { getPhotoPath } from '../photos/photoPaths';
import { createManualRecoveryCopy } from '../recovery/recoveryCopies';
import { listRecoveryCopies } from '../recovery/recoveryFiles';
import { getSettings } from '../settings/getSettings';
import { restoreStudio } from './restoreStudio';

async function createSource() {
  const source = await createTestContext();
  const { photo } = await insertPhotographedPiece(source, 'Vase');
  return { source, photo, bytes: await createBackupBytes(source) };
}

function nestInDirectory(bytes) {
  return zipSync({ 'My backup': unzipSync(bytes) });
}

function addMacEntries(bytes) {
  return editArchive(bytes, files => {
    for (const path of Object.keys(files).filter(name => !name.endsWith('/'))) {
      files[`__MACOSX/${path.replace(/[^/]+$/, '._$&')}`] = strToU8('resource fork');
      files[path.replace(/[^/]+$/, '.DS_Store')] = strToU8('finder');
    }
  });
}

function addByteOrderMarks(bytes) {
  return editArchive(bytes, files => {
    for (const name of ['manifest.json', 'data.json']) {
      files[name] = Uint8Array.from([0xef, 0xbb, 0xbf, ...files[name]]);
    }
  });
}

test.each([
  ['inside one directory', nestInDirectory],
  ['with __MACOSX and .DS_Store entries', addMacEntries],
  ['inside one directory by Finder', bytes => addMacEntries(nestInDirectory(bytes))],
  ['with byte-order marks', addByteOrderMarks],
])('a backup zipped again %s restores', async (_, zipAgain) => {
  const { source, bytes } = await createSource();
  const context = await createTestContext();

  await restoreBackupBytes(context, zipAgain(bytes));

  expect(await readStudio(context)).toEqual(await readStudio(source));
});

test('tables of more than one chunk come back in order', async () => {
  const source = await createTestContext();
  await insertBatch(source, 2001);
  await source.database.execute(sql`INSERT INTO tags VALUES ('tag', 'mugs', 'mugs', 'mugs')`);
  await source.database.execute(sql`INSERT INTO pieceTags SELECT id, 'tag' FROM pieces`);
  const context = await createTestContext();

  await restoreBackupBytes(context, await createBackupBytes(source));

  expect(await readStudio(context)).toEqual(await readStudio(source));
});

test('the preview extracts only the manifest, and declining it changes nothing', async () => {
  const context = await createTestContext();
  await insertBatch(context, 3);
  context.device.documentPicker.archiveBytes = (await createSource()).bytes;
  const studioBefore = await readStudio(context);
  const calls = context.platform.appProcess.recordCalls();
  const confirmPreview = jest.fn(async () => false);

  await restoreStudio(context, { kind: 'pickedFile' }, { confirmPreview });

  expect(confirmPreview.mock.calls[0][0]).toMatchObject({
    createdAt: Date.now(),
    counts: { pieces: 1, photoFiles: 1 },
    currentCounts: { pieces: 3, photoFiles: 0 },
  });
  const extractions = calls.filter(call => call.name === 'archiver.extractArchive');
  expect(extractions.map(call => call.args[2].entryPaths)).toEqual([['manifest.json']]);
  expect(await readStudio(context)).toEqual(studioBefore);
  expect(listStagingFiles(context.device)).toEqual([]);
});

test('no recovery copy is made while a preview is open', async () => {
  const context = await createTestContext();
  context.device.documentPicker.archiveBytes = (await createSource()).bytes;
  let copiesDuringPreview;
  let copyCreation;

  await restoreStudio(
    context,
    { kind: 'pickedFile' },
    {
      async confirmPreview() {
        copyCreation = createManualRecoveryCopy(context);
        await jest.advanceTimersByTimeAsync(1000);
        copiesDuringPreview = await listRecoveryCopies(context.platform.fileStore);
        return false;
      },
    },
  );
  await copyCreation;

  expect(copiesDuringPreview).toEqual([]);
});

test('the pre-restore copy brings back the replaced studio with its photos', async () => {
  const context = await createTestContext();
  await insertPhotographedPiece(context, 'Bowl');
  const studioBefore = await readStudio(context);
  await restoreBackupBytes(context, (await createSource()).bytes);

  const copy = await getNewestRecoveryCopy(context.device);
  await restoreConfirmed(context, { kind: 'recoveryCopy', copy });

  expect(copy.reason).toBe('pre-restore');
  expect(await readStudio(context)).toEqual(studioBefore);
});

test('the photos of the replaced studio leave the photo directory', async () => {
  const context = await createTestContext();
  const { photo } = await insertPhotographedPiece(context, 'Bowl');

  await restoreBackupBytes(context, (await createSource()).bytes);

  expect(hasPhotoFile(context, photo)).toBe(false);
});

test('a backup that records a missing photo restores and reports it', async () => {
  const { source, photo } = await createSource();
  source.device.files.remove(getPhotoPath(source.device.fileStore, photo.fileName));

  const result = await restoreBackupBytes(
    await createTestContext(),
    await createBackupBytes(source),
  );

  expect(result).toMatchObject({ counts: { pieces: 1 }, missingPhotoCount: 1 });
});

test('a restore keeps this device’s backup directory', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);

  await restoreBackupBytes(context, (await createSource()).bytes);

  expect((await getSettings(context.database)).backupDirectoryName).toBe('Studio backups');
});

test.each([
  [5, 2],
  [2, 5],
])('device counter %i and backup counter %i give 5', async (deviceCount, backupCount) => {
  const source = await createTestContext();
  await insertBatch(source, backupCount);
  const context = await createTestContext();
  await insertBatch(context, deviceCount);

  await restoreBackupBytes(context, await createBackupBytes(source));

  expect((await getSettings(context.database)).lastSerialNumber).toBe(5);
});

test('a restore replaces the device’s reminders with those of the backup', async () => {
  const source = await createContextWithReminders();
  await planCheck(source, { title: 'Trim' });
  const context = await createContextWithReminders();
  await planCheck(context, { title: 'Unload' });

  await restoreBackupBytes(context, await createBackupBytes(source));

  expect(context.device.reminderScheduler.listScheduled()).toMatchObject([{ title: 'Trim' }]);
});

test('the notification ids of the backup are discarded', async () => {
  const source = await createContextWithReminders();
  await planCheck(source, { pieceId: await insertPiece(source) });
  const context = await createTestContext();
  context.platform.appProcess.failCalls(call => call.name.startsWith('reminderScheduler'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await restoreBackupBytes(context, await createBackupBytes(source));

  expect(await context.database.queryAll(sql`SELECT notificationId FROM checks`)).toEqual([
    { notificationId: null },
  ]);
});
