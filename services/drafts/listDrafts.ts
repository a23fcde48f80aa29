import sql from 'sql-template-tag';
import { COVER_FILE_NAME } from '../pieces/pieceColumns';
import type { ServiceContext } from '../serviceContext';

export interface DraftSummary {
  id: string;
  name: string;
  coverFileName: string | null;
  updatedAt: number;
  /** The number of the saved piece that the draft edits, or null for a new piece. */
  sourceSerialNumber: number | null;
}

/** The most recently changed first. */
export function listDrafts({ database }: ServiceContext): Promise<DraftSummary[]> {
  return database.queryAll<DraftSummary>(sql`
    SELECT id, name, updatedAt, ${COVER_FILE_NAME} AS coverFileName,
      (SELECT serialNumber FROM pieces AS source WHERE source.id = pieces.sourcePieceId)
        AS sourceSerialNumber
    FROM pieces WHERE isDraft = 1 ORDER BY updatedAt DESC`);
}
