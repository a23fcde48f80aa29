import { z } from 'zod';
import { FIRING_OUTCOMES, FIRING_TYPES } from '../../domain/firings';
import { idColumn, instantColumn, localDateColumn } from './columns';

export const firingRowSchema = z.strictObject({
  id: idColumn,
  date: localDateColumn,
  type: z.enum(FIRING_TYPES),
  cone: z.string(),
  atmosphere: z.string().nullable(),
  notes: z.string(),
  unloadedAt: instantColumn.nullable(),
  createdAt: instantColumn,
});
export type FiringRow = z.infer<typeof firingRowSchema>;

export const firingPieceRowSchema = z.strictObject({
  firingId: idColumn,
  pieceId: idColumn,
  /** Null until the firing is unloaded. */
  outcome: z.enum(FIRING_OUTCOMES).nullable(),
  failureReason: z.string().nullable(),
});
export type FiringPieceRow = z.infer<typeof firingPieceRowSchema>;

export const FIRING_STATEMENTS = [
  `CREATE TABLE firings (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('bisque', 'glaze', 'other')),
    cone TEXT NOT NULL,
    atmosphere TEXT,
    notes TEXT NOT NULL,
    unloadedAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX firingsByDate ON firings (date, createdAt, id)`,
  `CREATE INDEX loadedFiringsByDate ON firings (date, createdAt, id) WHERE unloadedAt IS NULL`,
  `CREATE TABLE firingPieces (
    firingId TEXT NOT NULL REFERENCES firings (id) ON DELETE CASCADE,
    pieceId TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    outcome TEXT CHECK (outcome IN ('passed', 'refire', 'failed')),
    failureReason TEXT,
    PRIMARY KEY (firingId, pieceId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX firingPiecesByPiece ON firingPieces (pieceId)`,
  `CREATE UNIQUE INDEX oneLoadedFiringPerPiece ON firingPieces (pieceId) WHERE outcome IS NULL`,
];
