import { Mutex } from 'async-mutex';
import { strToU8 } from 'fflate';
import sql from 'sql-template-tag';
import {
  CORRUPT_DATABASE_TEXT,
  corruptDatabaseFile,
  createBackupBytes,
  getNewestRecoveryCopy,
  insertPhotographedPiece,
  readStudio,
  restoreConfirmed,
} from '../../test/builders/backup';
import { hasPhotoFile } from '../../test/builders/photos';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { restartPlatform } from '../../test/testPlatform';
import { HOUR_MS } from '../../test/time';
import { chooseBackupDirectory } from '../backup/backupDirectory';
import { createManualRecoveryCopy } from '../recovery/recoveryCopies';
import { getRecoveryPath } from '../recovery/recoveryFiles';
import { getSettings } from '../settings/getSettings';
import { runMaintenance } from '../startup/runMaintenance';

async function createStudioWithCopy() {
  const context = await createTestContext();
  await insertPhotographedPiece(context);
  await createManualRecoveryCopy(context);
  context.device.documentPicker.archiveBytes = await createBackupBytes(context);
  const copy = await getNewestRecoveryCopy(context.device);
  jest.setSystemTime(Date.now() + HOUR_MS);
  return { context, copy, savedStudio: await readStudio(context) };
}

/** Restores as the start-up failure screen does, and returns the studio that then opens. */
async function restoreWithoutDatabase(context, request) {
  const platform = restartPlatform(context.platform);
  await restoreConfirmed({ platform, fileMutex: new Mutex() }, request);
  return createTestContext(platform);
}

test.each(['recoveryCopy', 'pickedFile'])(
  'a %s restores when the database file is corrupt',
  async kind => {
    const { context, copy, savedStudio } = await createStudioWithCopy();
    corruptDatabaseFile(context);

    const restored = await restoreWithoutDatabase(context, { kind, copy });

    expect(await readStudio(restored)).toEqual(savedStudio);
  },
);

test('a copy restores when the database opens but has a corrupt page', async () => {
  const { context, copy, savedStudio } = await createStudioWithCopy();
  const { rootpage, page_size } = await context.database.queryFirst(
    sql`SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = 'pieces'`,
  );
  const bytes = context.device.files.readBytes('/documents/wareboard.db');
  bytes.fill(0xff, (rootpage - 1) * page_size, rootpage * page_size);
  const damaged = await relaunchContext(context);

  await restoreConfirmed(damaged, { kind: 'recoveryCopy', copy });

  expect(await readStudio(await relaunchContext(damaged))).toEqual(savedStudio);
});

test('the corrupt database and its write-ahead log become the pre-restore copy', async () => {
  const { context, copy } = await createStudioWithCopy();
  const { files, fileStore } = context.device;
  corruptDatabaseFile(context);
  files.writeBytes('/documents/wareboard.db-wal', strToU8('frames'));

  await restoreWithoutDatabase(context, { kind: 'recoveryCopy', copy });

  const { fileName, reason } = await getNewestRecoveryCopy(context.device);
  expect(reason).toBe('pre-restore');
  expect(files.readText(getRecoveryPath(fileStore, fileName))).toBe(CORRUPT_DATABASE_TEXT);
  expect(files.readText(getRecoveryPath(fileStore, `${fileName}-wal`))).toBe('frames');
  expect(files.exists('/documents/wareboard.db-wal')).toBe(false);
});

test('the backup directory and the counter come from the newest recovery copy', async () => {
  const { context } = await createStudioWithCopy();
  await chooseBackupDirectory(context);
  await insertPhotographedPiece(context, 'No. 2');
  await createManualRecoveryCopy(context);
  corruptDatabaseFile(context);

  const restored = await restoreWithoutDatabase(context, { kind: 'pickedFile' });

  expect(await getSettings(restored.database)).toMatchObject({
    backupDirectoryName: 'Studio backups',
    lastSerialNumber: 2,
  });
});

test('a photo that only the corrupt database refers to is kept', async () => {
  const { context, copy } = await createStudioWithCopy();
  const { photo } = await insertPhotographedPiece(context, 'Newer bowl');
  corruptDatabaseFile(context);

  const restored = await restoreWithoutDatabase(context, { kind: 'recoveryCopy', copy });
  await runMaintenance(restored);

  expect(hasPhotoFile(restored, photo)).toBe(true);
});

test.each([
  ['corrupt', corruptDatabaseFile, 'RECOVERY_COPY_DAMAGED'],
  [
    'newer',
    ({ database }) => database.execute(sql`UPDATE settings SET schemaVersion = 999`),
    'BACKUP_FROM_NEWER_VERSION',
  ],
])('a %s database that was set aside is refused as a copy', async (_, makeUnusable, code) => {
  const { context, copy } = await createStudioWithCopy();
  await makeUnusable(context);
  const restored = await restoreWithoutDatabase(context, { kind: 'recoveryCopy', copy });

  const setAsideCopy = await getNewestRecoveryCopy(context.device);

  await expect(
    restoreConfirmed(restored, { kind: 'recoveryCopy', copy: setAsideCopy }),
  ).rejects.toMatchObject({ code });
});
