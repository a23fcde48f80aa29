import { z } from 'zod';
import { instantColumn } from './columns';

/** The settings that belong to the studio. A backup holds them, and a restore replaces them. */
export const studioSettingsSchema = z.strictObject({
  currency: z.string().regex(/^[A-Z]{3}$/),
  lastSerialNumber: z.int().nonnegative(),
  lastTileNumber: z.int().nonnegative(),
});
export type StudioSettings = z.infer<typeof studioSettingsSchema>;

/** The other columns belong to this device, and a restore keeps them. */
export const settingsRowSchema = studioSettingsSchema.extend({
  id: z.literal(1),
  schemaVersion: z.int().positive(),
  createdAt: instantColumn,
  backupDirectoryUri: z.string().nullable(),
  backupDirectoryBookmark: z.string().nullable(),
  backupDirectoryName: z.string().nullable(),
  lastBackupAt: instantColumn.nullable(),
  /** Triggers increment it for each change to a record. */
  changeCount: z.int().nonnegative(),
  /** `changeCount` in the snapshot of the backup made at `lastBackupAt`. */
  backedUpChangeCount: z.int().nonnegative(),
});
export type SettingsRow = z.infer<typeof settingsRowSchema>;

export const SETTINGS_STATEMENTS = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    currency TEXT NOT NULL,
    lastSerialNumber INTEGER NOT NULL DEFAULT 0,
    lastTileNumber INTEGER NOT NULL DEFAULT 0,
    backupDirectoryUri TEXT,
    backupDirectoryBookmark TEXT,
    backupDirectoryName TEXT,
    lastBackupAt INTEGER,
    changeCount INTEGER NOT NULL DEFAULT 0,
    backedUpChangeCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
];
