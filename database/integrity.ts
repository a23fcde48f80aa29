import sql from 'sql-template-tag';
import type { SqlExecutor } from './database';

/** The phone's driver reports SQLITE_CORRUPT and SQLITE_NOTADB as message text only. */
const CORRUPTION_MESSAGE_PATTERN = /malformed|not a database/;

/** Reads every page, inside SQLite. Rejects for a failure other than corruption. */
export async function isDatabaseIntact(executor: SqlExecutor): Promise<boolean> {
  try {
    const row = await executor.queryFirst<{ quick_check: string }>(sql`PRAGMA quick_check(1)`);
    return row?.quick_check === 'ok';
  } catch (error) {
    if (CORRUPTION_MESSAGE_PATTERN.test(String(error))) return false;
    throw error;
  }
}
