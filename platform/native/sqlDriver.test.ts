import { NitroSQLite } from 'react-native-nitro-sqlite';
import { resetFiles } from '../../test/native/blobUtilMock';
import { describeOnBothSystems } from '../../test/native/operatingSystems';
import { fileStore } from './fileStore';
import { sqlDriver } from './sqlDriver';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
// Only the C++ object is replaced, so the library's own queue and checks run.
jest.mock('react-native-nitro-modules', () => {
  const openNames = new Set();
  const hybridObject = {
    open(name) {
      if (openNames.has(name)) throw new Error(`Database ${name} is already open.`);
      openNames.add(name);
    },
    close: name => openNames.delete(name),
    executeAsync: jest.fn(async name => ({ results: [{ name }] })),
  };
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const DATABASE_PATH = '/app/documents/studio.db';

beforeEach(resetFiles);

describeOnBothSystems(() => {
  test('passes positional parameters to the library', async () => {
    const connection = await sqlDriver.open(DATABASE_PATH);

    await connection.execute('SELECT ?, ?', ['mug', null]);

    expect(NitroSQLite.native.executeAsync).toHaveBeenLastCalledWith('studio.db', 'SELECT ?, ?', [
      'mug',
      null,
    ]);
  });

  test('keeps temporary tables and journals in memory', async () => {
    await sqlDriver.open(DATABASE_PATH);

    expect(NitroSQLite.native.executeAsync).toHaveBeenLastCalledWith(
      'studio.db',
      'PRAGMA temp_store = MEMORY',
      [],
    );
  });

  test('keeps equal file names in different directories apart', async () => {
    const first = await sqlDriver.open(DATABASE_PATH);
    const second = await sqlDriver.open('/app/documents/recovery/studio.db');

    expect(await first.execute('SELECT 1')).toEqual([{ name: 'studio.db' }]);
    expect(await second.execute('SELECT 1')).toEqual([{ name: 'recovery/studio.db' }]);
  });

  test('creates the directory of a new database', async () => {
    await sqlDriver.open('/app/documents/recovery/1/studio.db');

    expect(await fileStore.exists('/app/documents/recovery/1')).toBe(true);
  });

  test('rejects a path outside the documents directory', async () => {
    await expect(sqlDriver.open('/app/cache/studio.db')).rejects.toThrow('is not inside');
  });

  test('writes a snapshot to a bound path', async () => {
    const connection = await sqlDriver.open(DATABASE_PATH);

    await connection.writeSnapshot("/app/documents/potter's.db");

    expect(NitroSQLite.native.executeAsync).toHaveBeenLastCalledWith('studio.db', 'VACUUM INTO ?', [
      "/app/documents/potter's.db",
    ]);
  });

  test('finishes a running statement before closing', async () => {
    const connection = await sqlDriver.open(DATABASE_PATH);

    const [rows] = await Promise.all([connection.execute('SELECT 1'), connection.close()]);

    expect(rows).toHaveLength(1);
  });

  test('closes the earlier connection when a path is opened again', async () => {
    const earlier = await sqlDriver.open(DATABASE_PATH);

    await sqlDriver.open(DATABASE_PATH);

    await expect(earlier.execute('SELECT 1')).rejects.toThrow('is closed');
  });

  test('keeps the new connection open when the replaced one is closed', async () => {
    const earlier = await sqlDriver.open(DATABASE_PATH);
    const later = await sqlDriver.open(DATABASE_PATH);

    await earlier.close();

    expect(await later.execute('SELECT 1')).toHaveLength(1);
  });
});

test('reopens a database that a bundle reload left open', async () => {
  NitroSQLite.native.open('reloaded.db');

  const connection = await sqlDriver.open('/app/documents/reloaded.db');

  expect(await connection.execute('SELECT 1')).toHaveLength(1);
});
