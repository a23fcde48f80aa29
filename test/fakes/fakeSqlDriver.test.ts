import { createTestPlatform, restartPlatform } from '../testPlatform';

const DATABASE_PATH = '/documents/test.db';

async function openDatabase(platform = createTestPlatform()) {
  const connection = await platform.sqlDriver.open(DATABASE_PATH);
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute('CREATE TABLE IF NOT EXISTS item (value INTEGER) STRICT');
  return { platform, connection };
}

test('a relaunch keeps committed rows and drops an open transaction', async () => {
  const { platform, connection } = await openDatabase();
  await connection.execute('INSERT INTO item VALUES (1)');
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO item VALUES (2)');

  const relaunched = await openDatabase(restartPlatform(platform));

  expect(await relaunched.connection.execute('SELECT * FROM item')).toEqual([{ value: 1 }]);
});

test('a PRAGMA stays in effect after a commit', async () => {
  const { connection } = await openDatabase();

  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('a STRICT INTEGER column stores epoch milliseconds as an integer', async () => {
  const { connection } = await openDatabase();

  await connection.execute('INSERT INTO item VALUES (?)', [Date.now()]);

  const rows = await connection.execute('SELECT value, typeof(value) AS type FROM item');
  expect(rows).toEqual([{ value: Date.now(), type: 'integer' }]);
});

test('a snapshot does not change with later writes', async () => {
  const { platform, connection } = await openDatabase();
  await connection.writeSnapshot('/documents/snapshot.db');
  await connection.execute('INSERT INTO item VALUES (1)');

  const snapshot = await platform.sqlDriver.open('/documents/snapshot.db');

  expect(await snapshot.execute('SELECT * FROM item')).toEqual([]);
});

test('a corrupt file opens and rejects its first statement', async () => {
  const platform = createTestPlatform();
  await platform.fileStore.writeText(DATABASE_PATH, 'corrupt '.repeat(100));

  const connection = await platform.sqlDriver.open(DATABASE_PATH);

  await expect(connection.execute('SELECT * FROM sqlite_schema')).rejects.toThrow('not a database');
});

test('two statements in one call are rejected', async () => {
  const { connection } = await openDatabase();

  await expect(connection.execute('SELECT 1; SELECT 2')).rejects.toThrow('more than one');
});

test('an undefined parameter is rejected', async () => {
  const { connection } = await openDatabase();

  await expect(connection.execute('SELECT ?', [undefined])).rejects.toThrow('parameters[0]');
});
