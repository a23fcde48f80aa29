import { strToU8 } from 'fflate';
import {
  getNewestRecoveryCopy,
  insertPhotographedPiece,
  readStudio,
  restoreConfirmed,
} from '../../test/builders/backup';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { DAY_MS, HOUR_MS, setTimeZone, TEST_START_TIME } from '../../test/time';
import { deletePieces } from '../pieces/deletePieces';
import {
  createDailyRecoveryCopy,
  createManualRecoveryCopy,
  deleteRecoveryCopy,
} from './recoveryCopies';
import { getRecoveryPath, listRecoveryCopies } from './recoveryFiles';

async function createDailyCopies(context, dayCount) {
  for (let index = 0; index < dayCount; index++) {
    jest.setSystemTime(Date.now() + DAY_MS);
    await createDailyRecoveryCopy(context);
  }
}

async function listCopyDays({ platform }) {
  const copies = await listRecoveryCopies(platform.fileStore);
  return copies.map(copy => (copy.createdAt - TEST_START_TIME) / DAY_MS);
}

function listPhotoPaths({ device }) {
  return device.files.listFiles().filter(path => path.endsWith('.jpg'));
}

test('one automatic copy is made per local calendar day', async () => {
  setTimeZone('Pacific/Auckland'); // The clock starts at 23:00 here.
  const context = await createTestContext();
  await insertPiece(context);

  for (const hourCount of [0, 0.5, 6, 12]) {
    jest.setSystemTime(TEST_START_TIME + hourCount * HOUR_MS);
    await createDailyRecoveryCopy(context);
  }

  expect(await listCopyDays(context)).toEqual([0.25, 0]);
});

test('the last seven automatic copies are kept, and so is an older manual one', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  await createManualRecoveryCopy(context);

  await createDailyCopies(context, 9);

  expect(await listCopyDays(context)).toEqual([9, 8, 7, 6, 5, 4, 3, 0]);
});

test('a new copy is kept when the clock has been set back', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  await createDailyCopies(context, 7);

  jest.setSystemTime(TEST_START_TIME - DAY_MS);
  await createDailyRecoveryCopy(context);

  expect(await listCopyDays(context)).toEqual([7, 6, 5, 4, 3, 2, -1]);
});

test('an empty studio never displaces a copy with records', async () => {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  await createDailyRecoveryCopy(context);
  await deletePieces(context, [pieceId]);

  await createDailyCopies(context, 8);

  expect(await listCopyDays(context)).toEqual([0]);
});

test('a piece deleted today comes back with its photo from yesterday’s copy', async () => {
  const context = await createTestContext();
  const { pieceId } = await insertPhotographedPiece(context);
  await createDailyRecoveryCopy(context);
  const studioYesterday = await readStudio(context);
  jest.setSystemTime(Date.now() + DAY_MS);
  await deletePieces(context, [pieceId]);

  const copy = await getNewestRecoveryCopy(context.device);
  await restoreConfirmed(context, { kind: 'recoveryCopy', copy });

  expect(await readStudio(context)).toEqual(studioYesterday);
});

test('eight days of copies store each photo once', async () => {
  const context = await createTestContext();
  const kept = await insertPhotographedPiece(context);
  const deleted = await insertPhotographedPiece(context);

  await createDailyCopies(context, 4);
  await deletePieces(context, [deleted.pieceId]);
  await createDailyCopies(context, 4);

  expect(listPhotoPaths(context)).toEqual([
    `/documents/media/photos/${kept.photo.fileName}`,
    `/documents/recovery/photos/${deleted.photo.fileName}`,
  ]);
});

test('a retained photo is removed when its last copy expires', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  const { pieceId } = await insertPhotographedPiece(context);
  await createDailyRecoveryCopy(context);
  await deletePieces(context, [pieceId]);

  await createDailyCopies(context, 7);

  expect(listPhotoPaths(context)).toEqual([]);
});

test('deleting a copy removes the photos that only it retained', async () => {
  const context = await createTestContext();
  const { pieceId } = await insertPhotographedPiece(context);
  await createManualRecoveryCopy(context);
  await deletePieces(context, [pieceId]);

  await deleteRecoveryCopy(context, (await getNewestRecoveryCopy(context.device)).fileName);

  expect(context.device.files.listFiles('/documents/recovery')).toEqual([]);
});

test('a deleted photo that no copy refers to is not retained', async () => {
  const context = await createTestContext();
  await createManualRecoveryCopy(context);
  const { pieceId } = await insertPhotographedPiece(context);

  await deletePieces(context, [pieceId]);

  expect(listPhotoPaths(context)).toEqual([]);
});

test('an unreadable copy retains every deleted photo', async () => {
  const context = await createTestContext();
  const { files, fileStore } = context.device;
  await createManualRecoveryCopy(context);
  const { fileName } = await getNewestRecoveryCopy(context.device);
  files.writeBytes(getRecoveryPath(fileStore, fileName), strToU8('damaged'.repeat(100)));
  const { pieceId, photo } = await insertPhotographedPiece(context);

  await deletePieces(context, [pieceId]);

  expect(listPhotoPaths(context)).toEqual([`/documents/recovery/photos/${photo.fileName}`]);
});

test('the daily copy reads no records into JavaScript', async () => {
  const context = await createTestContext();
  await insertBatch(context, 500);

  const statements = await recordStatements(context, () => createDailyRecoveryCopy(context));

  expect(statements).toEqual([expect.stringMatching(/^SELECT count/), 'PRAGMA quick_check(1)']);
});

test('recovery copies are excluded from the system’s device backup', async () => {
  const context = await createTestContext();

  await createManualRecoveryCopy(context);

  expect(context.device.fileStore.pathsExcludedFromDeviceBackup).toEqual(['/documents/recovery']);
});
