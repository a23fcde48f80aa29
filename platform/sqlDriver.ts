export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs exactly one statement with positional parameters. */
  execute(statement: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Writes a consistent copy of the database to a new file. Not valid inside a transaction. */
  writeSnapshot(outputPath: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /**
   * Opens the database at `path`, which is inside `FileStore.documentsDirectory`, and creates it
   * if it is missing. A corrupt file may open and then reject its first statement.
   */
  open(path: string): Promise<SqlConnection>;
}
