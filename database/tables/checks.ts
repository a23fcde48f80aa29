import { z } from 'zod';
import { flagColumn, idColumn, instantColumn } from './columns';

export const checkRowSchema = z.strictObject({
  id: idColumn,
  title: z.string(),
  dueAt: instantColumn,
  pieceId: idColumn.nullable(),
  hasReminder: flagColumn,
  /** Set while this device holds the reminder, scheduled or delivered. */
  notificationId: z.string().nullable(),
  doneAt: instantColumn.nullable(),
});
export type CheckRow = z.infer<typeof checkRowSchema>;

export const CHECK_STATEMENTS = [
  `CREATE TABLE checks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    dueAt INTEGER NOT NULL,
    pieceId TEXT REFERENCES pieces (id) ON DELETE CASCADE,
    hasReminder INTEGER NOT NULL CHECK (hasReminder IN (0, 1)),
    notificationId TEXT,
    doneAt INTEGER
  ) STRICT`,
  `CREATE INDEX openChecksByDueTime ON checks (dueAt, id) WHERE doneAt IS NULL`,
  `CREATE INDEX doneChecksByDoneTime ON checks (doneAt, id) WHERE doneAt IS NOT NULL`,
  `CREATE INDEX checksByNotification ON checks (notificationId) WHERE notificationId IS NOT NULL`,
  `CREATE INDEX checksByPiece ON checks (pieceId)`,
];
