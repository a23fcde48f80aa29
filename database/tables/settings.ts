import { z } from 'zod';
import { fileNameColumn, idColumn, instantColumn } from './columns';

export const settingsRowSchema = z.strictObject({
  id: z.literal(1),
  schemaVersion: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  lastSerialNumber: z.int().nonnegative(),
  lastTileNumber: z.int().nonnegative(),
  backupDirectoryUri: z.string().nullable(),
  backupDirectoryBookmark: z.string().nullable(),
  backupDirectoryName: z.string().nullable(),
  lastBackupAt: instantColumn.nullable(),
});
export type SettingsRow = z.infer<typeof settingsRowSchema>;

export const recoveryCopyRowSchema = z.strictObject({
  id: idColumn,
  fileName: fileNameColumn,
  createdAt: instantColumn,
  reason: z.enum(['auto', 'pre-restore', 'manual']),
  sizeBytes: z.int().nonnegative(),
});
export type RecoveryCopyRow = z.infer<typeof recoveryCopyRowSchema>;

export const SETTINGS_STATEMENTS = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL,
    currency TEXT NOT NULL,
    lastSerialNumber INTEGER NOT NULL DEFAULT 0,
    lastTileNumber INTEGER NOT NULL DEFAULT 0,
    backupDirectoryUri TEXT,
    backupDirectoryBookmark TEXT,
    backupDirectoryName TEXT,
    lastBackupAt INTEGER
  ) STRICT`,
  `CREATE TABLE recoveryCopies (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('auto', 'pre-restore', 'manual')),
    sizeBytes INTEGER NOT NULL
  ) STRICT`,
];
