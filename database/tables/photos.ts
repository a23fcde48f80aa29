import { z } from 'zod';
import { fileNameColumn, flagColumn, idColumn, instantColumn } from './columns';

/** Exactly one of the three owner ids is set. Several rows may share one `fileName`. */
export const photoRowSchema = z.strictObject({
  id: idColumn,
  pieceId: idColumn.nullable(),
  journalEntryId: idColumn.nullable(),
  testTileId: idColumn.nullable(),
  fileName: fileNameColumn,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instantColumn,
  sortIndex: z.int(),
});

/**
 * Files that may have no photo row. Only a file listed here is ever removed, and the list is
 * written with the change that causes it, so an interrupted cleanup resumes at the next launch.
 */
export const photoCleanupRowSchema = z.strictObject({
  fileName: fileNameColumn,
  /** 1 while an open form may still save the file. */
  isInForm: flagColumn,
});

export const PHOTO_STATEMENTS = [
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    pieceId TEXT REFERENCES pieces (id) ON DELETE CASCADE,
    journalEntryId TEXT REFERENCES journalEntries (id) ON DELETE CASCADE,
    testTileId TEXT REFERENCES testTiles (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    takenAt INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    CHECK ((pieceId IS NOT NULL) + (journalEntryId IS NOT NULL) + (testTileId IS NOT NULL) = 1)
  ) STRICT`,
  `CREATE INDEX photosByPiece ON photos (pieceId, sortIndex) WHERE pieceId IS NOT NULL`,
  `CREATE INDEX photosByJournalEntry ON photos (journalEntryId, sortIndex)
    WHERE journalEntryId IS NOT NULL`,
  `CREATE INDEX photosByTestTile ON photos (testTileId, sortIndex, fileName)
    WHERE testTileId IS NOT NULL`,
  `CREATE INDEX photosByFileName ON photos (fileName)`,
  `CREATE TABLE photoCleanupQueue (
    fileName TEXT PRIMARY KEY,
    isInForm INTEGER NOT NULL CHECK (isInForm IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER enqueueUnreferencedPhotoFile AFTER DELETE ON photos
    WHEN NOT EXISTS (SELECT 1 FROM photos WHERE fileName = old.fileName)
    BEGIN INSERT OR IGNORE INTO photoCleanupQueue VALUES (old.fileName, 0); END`,
  `CREATE TRIGGER dequeueReferencedPhotoFile AFTER INSERT ON photos
    BEGIN DELETE FROM photoCleanupQueue WHERE fileName = new.fileName; END`,
];
