import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import sql from 'sql-template-tag';
import { readArchiveJson, readStudio, restoreBackupBytes } from '../../test/builders/backup';
import { createTestContext } from '../../test/testContext';
import { createTestPlatform } from '../../test/testPlatform';
import { RECORD_COUNT_NAMES } from '../backup/recordCounts';
import { getDatabasePath } from '../storage/storagePaths';
import { assertValidStudio } from './validateStudio';

// The database and the backup hold the same studio. Every later version must open both, whole.

function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, '../../test/fixtures/version1', fileName)));
}

const backupBytes = readFixture('backup.zip');
const storedRecords = readArchiveJson(backupBytes, 'data.json');

function openFixtureDatabase() {
  const platform = createTestPlatform();
  platform.device.files.writeBytes(
    getDatabasePath(platform.fileStore),
    readFixture('wareboard.db'),
  );
  return createTestContext(platform);
}

async function restoreFixtureBackup() {
  const context = await createTestContext();
  await restoreBackupBytes(context, backupBytes);
  return context;
}

/** The version 1 columns of every row, sorted. Notification ids belong to one device. */
function listVersion1Rows(records) {
  return Object.entries(storedRecords).flatMap(([tableName, storedRows]) => {
    const columnNames = Object.keys([storedRows].flat()[0]).filter(
      name => name !== 'notificationId',
    );
    const rows = [records[tableName]].flat();
    return rows.map(row => `${tableName} ${JSON.stringify(row, columnNames)}`).sort();
  });
}

test('the fixture has records of every kind', () => {
  const { counts } = readArchiveJson(backupBytes, 'manifest.json');

  expect(RECORD_COUNT_NAMES.filter(name => counts[name] === 0)).toEqual([]);
});

test('a version 1 database opens with every record', async () => {
  const context = await openFixtureDatabase();

  expect(listVersion1Rows(await readStudio(context))).toEqual(listVersion1Rows(storedRecords));
});

test('a version 1 database meets the rules of the current version', async () => {
  const context = await openFixtureDatabase();

  await expect(assertValidStudio(context.database)).resolves.toBeUndefined();
});

test('a version 1 database has the same schema as a new one once it is open', async () => {
  const [upgraded, created] = [await openFixtureDatabase(), await createTestContext()];
  const schemaQuery = sql`SELECT name, sql FROM sqlite_schema ORDER BY name`;

  expect(await upgraded.database.queryAll(schemaQuery)).toEqual(
    await created.database.queryAll(schemaQuery),
  );
});

test('a version 1 backup restores every record', async () => {
  const context = await restoreFixtureBackup();

  expect(listVersion1Rows(await readStudio(context))).toEqual(listVersion1Rows(storedRecords));
});

test('a version 1 backup restores every photo file', async () => {
  const archivedPhotos = Object.entries(unzipSync(backupBytes))
    .filter(([path]) => path.endsWith('.jpg'))
    .map(([path, bytes]) => [path.replace('photos/', ''), strFromU8(bytes)]);

  const { photoFiles } = await readStudio(await restoreFixtureBackup());

  expect(new Map(photoFiles)).toEqual(new Map(archivedPhotos));
});
