import type { SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '../../platform/sqlDriver';
import { DOCUMENTS_DIRECTORY } from './fakeFileStore';
import type { MemoryFile, MemoryFileSystem } from './memoryFileSystem';
import { getParentPath } from './paths';
import { isWriteStatement, SqlJsDatabase } from './sqlJsDatabase';

const READ_PATTERN = /^\s*(SELECT|WITH)\b/i;

interface OpenDatabase {
  database: SqlJsDatabase;
  connectionCount: number;
}

/** Real SQLite through sql.js, which writes the database file after each commit. */
export class FakeSqlDriver implements SqlDriver {
  /** Every executed statement, in order. Assign an empty list to start counting. */
  statements: string[] = [];
  shouldRecordStatements = true;
  /** When false, the file is written only on close, so that a benchmark times SQLite alone. */
  shouldPersistCommits = true;
  shouldFailWrites = false;
  shouldFailReads = false;

  // Connections to one file share a database, so that each sees the commits of the others.
  private readonly openDatabases = new Map<MemoryFile, OpenDatabase>();

  constructor(
    private readonly files: MemoryFileSystem,
    private readonly loadSqlJs: () => Promise<SqlJsStatic>,
  ) {}

  async open(path: string): Promise<SqlConnection> {
    if (!path.startsWith(`${DOCUMENTS_DIRECTORY}/`)) {
      throw new Error(`path ${path} is outside documentsDirectory`);
    }
    const sqlJs = await this.loadSqlJs();
    if (!this.files.exists(path)) this.files.writeBytes(path, new Uint8Array());
    const file = this.files.getFile(path);
    const openDatabase = this.openDatabases.get(file) ?? this.loadDatabase(sqlJs, file);
    openDatabase.connectionCount += 1;
    return this.createConnection(file, openDatabase);
  }

  /** Drops every open database with its uncommitted changes, as the end of the process does. */
  discardConnections(): void {
    for (const { database } of this.openDatabases.values()) database.close();
    this.openDatabases.clear();
  }

  private loadDatabase(sqlJs: SqlJsStatic, file: MemoryFile): OpenDatabase {
    // sql.js writes into the array that it is given, and copies of the file share that array.
    const database = new SqlJsDatabase(new sqlJs.Database(new Uint8Array(file.bytes)), () => {
      if (this.shouldPersistCommits) this.persistDatabase(file, database);
    });
    const openDatabase = { database, connectionCount: 0 };
    this.openDatabases.set(file, openDatabase);
    return openDatabase;
  }

  private persistDatabase(file: MemoryFile, database: SqlJsDatabase): void {
    file.bytes = database.exportBytes();
    this.files.onChange?.();
  }

  private createConnection(file: MemoryFile, openDatabase: OpenDatabase): SqlConnection {
    let isClosed = false;
    const getDatabase = () => {
      if (isClosed) throw new Error('connection is closed');
      return openDatabase.database;
    };

    return {
      execute: async (statement, parameters = []) =>
        this.executeStatement(getDatabase(), statement, parameters),
      writeSnapshot: async outputPath => {
        this.files.assertMissing(outputPath);
        this.files.assertDirectory(getParentPath(outputPath));
        this.files.writeBytes(outputPath, getDatabase().exportBytes());
      },
      close: async () => {
        const database = getDatabase();
        isClosed = true;
        openDatabase.connectionCount -= 1;
        if (openDatabase.connectionCount > 0) return;
        if (!this.shouldPersistCommits) this.persistDatabase(file, database);
        this.openDatabases.delete(file);
        database.close();
      },
    };
  }

  private executeStatement(
    database: SqlJsDatabase,
    statement: string,
    parameters: readonly SqlValue[],
  ): SqlRow[] {
    if (this.shouldRecordStatements) this.statements.push(statement);
    if (isWriteStatement(statement)) {
      if (this.shouldFailWrites) throw new Error('disk I/O error: shouldFailWrites is true');
      if (this.files.freeBytes === 0) throw new Error('database or disk is full');
    } else if (this.shouldFailReads && READ_PATTERN.test(statement)) {
      throw new Error('disk I/O error: shouldFailReads is true');
    }
    return database.execute(statement, parameters);
  }
}
