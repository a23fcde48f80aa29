import { Mutex } from 'async-mutex';
import type { Sql } from 'sql-template-tag';
import type { SqlConnection, SqlDriver, SqlValue } from '../platform/sqlDriver';

/** The caller states `Row`. Nothing checks it against the statement's columns at run time. */
export interface SqlExecutor {
  queryAll<Row>(statement: Sql): Promise<Row[]>;
  queryFirst<Row>(statement: Sql): Promise<Row | undefined>;
  execute(statement: Sql): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves, and rolls back otherwise. Inside `operation`, use only
   * `transaction`: a call on the database would wait for this transaction and deadlock.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  writeSnapshot(outputPath: string): Promise<void>;
  close(): Promise<void>;
}

type StatementRunner = (statement: Sql) => Promise<unknown[]>;

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  // Makes a commit survive power loss in WAL mode.
  'synchronous = FULL',
  // In KiB. The default of 2 MB cannot hold what a search or a total reads in a large studio.
  'cache_size = -16384',
];

export async function openDatabase(driver: SqlDriver, path: string): Promise<Database> {
  const connection = await driver.open(path);
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

/**
 * Opens a recovery copy or a staging database with SQLite's defaults: it stays a single file, which
 * reading does not modify, and foreign keys are not enforced.
 */
export async function openSnapshotDatabase(driver: SqlDriver, path: string): Promise<Database> {
  return createDatabase(await driver.open(path));
}

/** Serializes all access, so that no statement joins another caller's transaction. */
function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const runStatement: StatementRunner = statement =>
    connection.execute(statement.sql, statement.values as SqlValue[]);
  const transaction = createExecutor(runStatement);

  return {
    ...createExecutor(statement => mutex.runExclusive(() => runStatement(statement))),
    runTransaction: operation =>
      mutex.runExclusive(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(transaction);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    writeSnapshot: outputPath => mutex.runExclusive(() => connection.writeSnapshot(outputPath)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

function createExecutor(runStatement: StatementRunner): SqlExecutor {
  return {
    queryAll: async <Row>(statement: Sql) => (await runStatement(statement)) as Row[],
    queryFirst: async <Row>(statement: Sql) =>
      (await runStatement(statement))[0] as Row | undefined,
    execute: async statement => {
      await runStatement(statement);
    },
  };
}
