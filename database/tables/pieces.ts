import { z } from 'zod';
import { amountColumn, flagColumn, idColumn, instantColumn } from './columns';

export const pieceRowSchema = z.strictObject({
  id: idColumn,
  /** Null for a draft. */
  serialNumber: z.int().positive().nullable(),
  /** The serial number of the first piece of the batch, or null for a single piece. */
  batchId: z.int().positive().nullable(),
  name: z.string(),
  stageId: idColumn,
  stageChangedAt: instantColumn,
  clayBodyId: idColumn.nullable(),
  locationId: idColumn.nullable(),
  price: amountColumn.nullable(),
  coverPhotoId: idColumn.nullable(),
  isDraft: flagColumn,
  /** For a draft of an edit: the saved piece that it edits. */
  sourcePieceId: idColumn.nullable(),
  createdAt: instantColumn,
  updatedAt: instantColumn,
  /** `createPieceSearchText({ name, notes })`. */
  searchText: z.string(),
  notes: z.string(),
  /** For a draft: its edited fields, as typed. */
  draftValuesJson: z.string().nullable(),
});
export type PieceRow = z.infer<typeof pieceRowSchema>;

export const pieceTagRowSchema = z.strictObject({ pieceId: idColumn, tagId: idColumn });

export const journalEntryRowSchema = z.strictObject({
  id: idColumn,
  pieceId: idColumn,
  kind: z.enum(['note', 'stage', 'firing', 'photo']),
  text: z.string(),
  /** Stage names at the time of the move, so that the entry outlives a rename or a deletion. */
  fromStage: z.string().nullable(),
  toStage: z.string().nullable(),
  firingId: idColumn.nullable(),
  occurredAt: instantColumn,
});
export type JournalEntryRow = z.infer<typeof journalEntryRowSchema>;

export const PIECE_STATEMENTS = [
  `CREATE TABLE pieces (
    id TEXT PRIMARY KEY,
    serialNumber INTEGER UNIQUE,
    batchId INTEGER,
    groupNumber INTEGER GENERATED ALWAYS AS (coalesce(batchId, serialNumber)) STORED,
    name TEXT NOT NULL,
    stageId TEXT NOT NULL REFERENCES stages (id),
    stageChangedAt INTEGER NOT NULL,
    clayBodyId TEXT REFERENCES clayBodies (id) ON DELETE SET NULL,
    locationId TEXT REFERENCES locations (id) ON DELETE SET NULL,
    price INTEGER CHECK (price >= 0),
    coverPhotoId TEXT REFERENCES photos (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    isDraft INTEGER NOT NULL CHECK (isDraft IN (0, 1)),
    sourcePieceId TEXT UNIQUE REFERENCES pieces (id) ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT NOT NULL,
    draftValuesJson TEXT CHECK (draftValuesJson IS NULL OR json_valid(draftValuesJson)),
    CHECK (isDraft = (serialNumber IS NULL)),
    CHECK (isDraft OR sourcePieceId IS NULL)
  ) STRICT`,
  `CREATE INDEX piecesByStage ON pieces (stageId, isDraft, groupNumber)`,
  `CREATE INDEX piecesByStageAndSerialNumber ON pieces (stageId, isDraft, serialNumber)`,
  `CREATE INDEX piecesByGroup ON pieces (groupNumber)`,
  `CREATE INDEX piecesByClayBody ON pieces (clayBodyId, serialNumber)`,
  `CREATE INDEX piecesByLocation ON pieces (locationId, serialNumber)`,
  `CREATE INDEX piecesByCoverPhoto ON pieces (coverPhotoId)`,
  `CREATE INDEX draftsByUpdate ON pieces (updatedAt) WHERE isDraft = 1`,
  `CREATE TABLE pieceTags (
    pieceId TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (pieceId, tagId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX pieceTagsByTag ON pieceTags (tagId)`,
  `CREATE TABLE journalEntries (
    id TEXT PRIMARY KEY,
    pieceId TEXT NOT NULL REFERENCES pieces (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('note', 'stage', 'firing', 'photo')),
    text TEXT NOT NULL,
    fromStage TEXT,
    toStage TEXT,
    firingId TEXT REFERENCES firings (id) ON DELETE SET NULL,
    occurredAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX journalEntriesByPiece ON journalEntries (pieceId, occurredAt)`,
  `CREATE INDEX journalEntriesByFiring ON journalEntries (firingId) WHERE firingId IS NOT NULL`,
];
