import { Mutex } from 'async-mutex';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '../sqlDriver';
import { fileStore, prepareDestination } from './fileStore';
import { getParentDirectory } from './paths';

const connectionsByName = new Map<string, SqlConnection>();

/**
 * The library identifies a connection by `name` alone and joins it to the documents directory.
 * Using the relative path keeps equal file names in different directories apart.
 */
function getDatabaseName(path: string): string {
  const prefix = `${fileStore.documentsDirectory}/`;
  if (!path.startsWith(prefix)) throw new Error(`Database path ${path} is not inside ${prefix}`);
  return path.slice(prefix.length);
}

function openDatabase(name: string): NitroSQLiteConnection {
  try {
    return open({ name });
  } catch (error) {
    // A native connection outlives a reload of the JavaScript bundle.
    if (!String(error).includes('already open')) throw error;
    NitroSQLite.native.close(name);
    return open({ name });
  }
}

function createConnection(name: string): SqlConnection {
  const database = openDatabase(name);
  // The library throws if a connection is closed while a statement is running.
  const mutex = new Mutex();
  let isClosed = false;

  function execute(statement: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    return mutex.runExclusive(async () => {
      if (isClosed) throw new Error(`Connection to ${name} is closed`);
      const result = await database.executeAsync<SqlRow>(statement, [...parameters]);
      return result.rows._array;
    });
  }

  return {
    execute,
    async writeSnapshot(outputPath) {
      await prepareDestination(outputPath);
      await execute('VACUUM INTO ?', [outputPath]);
    },
    close: () =>
      mutex.runExclusive(() => {
        if (isClosed) return;
        database.close();
        isClosed = true;
        connectionsByName.delete(name);
      }),
  };
}

export const sqlDriver: SqlDriver = {
  async open(path) {
    const name = getDatabaseName(path);
    await fileStore.createDirectory(getParentDirectory(path));
    // Android mounts the app again, in the same runtime, when it recreates the activity.
    await connectionsByName.get(name)?.close();
    const connection = createConnection(name);
    connectionsByName.set(name, connection);
    // Android 12 and earlier give SQLite no temporary directory, so a large sort or a statement
    // journal above 64 KB would fail with "disk I/O error".
    await connection.execute('PRAGMA temp_store = MEMORY');
    return connection;
  },
};
