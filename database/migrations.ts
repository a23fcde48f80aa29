import sql, { raw } from 'sql-template-tag';
import { DEFAULT_STAGES } from '../domain/stages';
import { CHANGE_TRACKING_STATEMENTS } from './changeTracking';
import type { Database, SqlExecutor } from './database';
import { countRows, insertRows } from './statements';
import { CATALOG_STATEMENTS } from './tables/catalog';
import { CHECK_STATEMENTS } from './tables/checks';
import { FIRING_STATEMENTS } from './tables/firings';
import { GLAZE_STATEMENTS } from './tables/glazes';
import { MARKET_STATEMENTS } from './tables/markets';
import { PHOTO_STATEMENTS } from './tables/photos';
import { PIECE_STATEMENTS } from './tables/pieces';
import { SETTINGS_STATEMENTS } from './tables/settings';

export interface MigrationInput {
  /** The currency of a new studio. */
  currencyCode: string;
  createdAt: number;
  createId: () => string;
}

type Migration = (transaction: SqlExecutor, input: MigrationInput) => Promise<void>;

/** The migration at index N takes a database from schemaVersion N to N + 1. */
const MIGRATIONS: readonly Migration[] = [createInitialSchema];

export const SUPPORTED_SCHEMA_VERSION = MIGRATIONS.length;

/** Returns 0 for a database with no tables. Rejects for a database of another app. */
export async function getSchemaVersion(executor: SqlExecutor): Promise<number> {
  if ((await countRows(executor, sql`sqlite_schema`)) === 0) return 0;
  const settings = await executor.queryFirst<{ schemaVersion: number }>(
    sql`SELECT schemaVersion FROM settings`,
  );
  if (!settings) throw new Error('table settings has no row');
  return settings.schemaVersion;
}

/** Runs the migrations after `schemaVersion`. Each commits together with its version number. */
export async function migrateDatabase(
  database: Database,
  schemaVersion: number,
  input: MigrationInput,
): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction(async transaction => {
      await migration(transaction, input);
      await transaction.execute(sql`UPDATE settings SET schemaVersion = ${index + 1}`);
    });
  }
}

async function createInitialSchema(transaction: SqlExecutor, input: MigrationInput): Promise<void> {
  const statements = [
    ...SETTINGS_STATEMENTS,
    ...CATALOG_STATEMENTS,
    ...FIRING_STATEMENTS,
    ...PIECE_STATEMENTS,
    ...GLAZE_STATEMENTS,
    ...PHOTO_STATEMENTS,
    ...CHECK_STATEMENTS,
    ...MARKET_STATEMENTS,
    ...CHANGE_TRACKING_STATEMENTS,
  ];
  for (const statement of statements) await transaction.execute(raw(statement));

  await insertRows(
    transaction,
    'stages',
    DEFAULT_STAGES.map((stage, sortIndex) => ({ ...stage, id: input.createId(), sortIndex })),
  );
  // Inserted last, so that the default stages do not count as changes.
  await transaction.execute(sql`
    INSERT INTO settings (id, schemaVersion, currency, createdAt)
    VALUES (1, 0, ${input.currencyCode}, ${input.createdAt})`);
}
