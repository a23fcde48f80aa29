import type { Database } from 'sql.js';
import type { SqlRow, SqlValue } from '../../platform/sqlDriver';

const WRITE_PATTERN =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|WITH\b[^]*\b(INSERT|UPDATE|DELETE))\b/i;
const BEGIN_PATTERN = /^\s*BEGIN\b/i;
const COMMIT_PATTERN = /^\s*(COMMIT|END)\b/i;
const ROLLBACK_PATTERN = /^\s*ROLLBACK\b(?!.*\bTO\b)/i;
const PRAGMA_ASSIGNMENT_PATTERN = /^\s*PRAGMA\s+(?!defer_foreign_keys)\w+\s*=/i;

export function isWriteStatement(statement: string): boolean {
  return WRITE_PATTERN.test(statement);
}

function assertBindable(parameters: readonly unknown[]): void {
  parameters.forEach((value, index) => {
    if (value !== null && typeof value !== 'string' && !Number.isFinite(value)) {
      throw new TypeError(`parameters[${index}] is not a string, finite number or null`);
    }
  });
}

/** A sql.js database with the restrictions of the phone's driver. */
export class SqlJsDatabase {
  private isInTransaction = false;
  private hasUnreportedWrite = false;
  private readonly pragmaAssignments = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly onCommit: () => void,
  ) {}

  execute(statement: string, parameters: readonly SqlValue[]): SqlRow[] {
    assertBindable(parameters);
    const rows = this.readRows(statement, parameters);
    this.trackState(statement);
    if (this.hasUnreportedWrite && !this.isInTransaction) {
      this.hasUnreportedWrite = false;
      this.onCommit();
    }
    return rows;
  }

  exportBytes(): Uint8Array {
    if (this.isInTransaction) throw new Error('cannot VACUUM from within a transaction');
    const bytes = this.database.export();
    // export() reopens the database, which resets every PRAGMA.
    for (const assignment of this.pragmaAssignments) this.database.run(assignment);
    return bytes;
  }

  close(): void {
    this.database.close();
  }

  private readRows(statement: string, parameters: readonly SqlValue[]): SqlRow[] {
    const preparedStatement = this.database.prepare(statement);
    try {
      if (statement.slice(preparedStatement.getSQL().length).trim() !== '') {
        throw new Error(`statement holds more than one SQL statement: ${statement}`);
      }
      preparedStatement.bind([...parameters]);
      const rows: SqlRow[] = [];
      while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as SqlRow);
      return rows;
    } finally {
      preparedStatement.free();
    }
  }

  private trackState(statement: string): void {
    if (isWriteStatement(statement)) {
      this.hasUnreportedWrite = true;
    } else if (BEGIN_PATTERN.test(statement)) {
      this.isInTransaction = true;
    } else if (COMMIT_PATTERN.test(statement)) {
      this.isInTransaction = false;
    } else if (ROLLBACK_PATTERN.test(statement)) {
      this.isInTransaction = false;
      this.hasUnreportedWrite = false;
    } else if (PRAGMA_ASSIGNMENT_PATTERN.test(statement)) {
      this.pragmaAssignments.delete(statement);
      this.pragmaAssignments.add(statement);
    }
  }
}
