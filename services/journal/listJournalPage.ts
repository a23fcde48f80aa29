import sql from 'sql-template-tag';
import { joinConditions } from '../../database/statements';
import type { JournalEntryRow } from '../../database/tables/pieces';
import { createPage, PAGE_SIZE, type Page } from '../page';
import type { PhotoFile } from '../photos/photoRows';
import type { ServiceContext } from '../serviceContext';

export interface JournalCursor {
  occurredAt: number;
  /** Orders entries that share an instant, as a firing and its stage change do. */
  rowNumber: number;
}

export interface JournalEntry extends JournalEntryRow, JournalCursor {
  photos: PhotoFile[];
}

/** Newest first. */
export async function listJournalPage(
  { database }: ServiceContext,
  pieceId: string,
  cursor: JournalCursor | null,
): Promise<Page<JournalEntry, JournalCursor>> {
  const condition = joinConditions([
    sql`pieceId = ${pieceId}`,
    cursor !== null && sql`(occurredAt, rowid) < (${cursor.occurredAt}, ${cursor.rowNumber})`,
  ]);
  const rows = await database.queryAll<Omit<JournalEntry, 'photos'> & { photosJson: string }>(sql`
    SELECT *, rowid AS rowNumber, (
      SELECT json_group_array(
        json_object('fileName', fileName, 'width', width, 'height', height, 'takenAt', takenAt)
        ORDER BY sortIndex)
      FROM photos WHERE journalEntryId = journalEntries.id) AS photosJson
    FROM journalEntries WHERE ${condition}
    ORDER BY occurredAt DESC, rowid DESC LIMIT ${PAGE_SIZE}`);
  const entries = rows.map(({ photosJson, ...row }) => ({
    ...row,
    photos: JSON.parse(photosJson) as PhotoFile[],
  }));
  return createPage(entries, ({ occurredAt, rowNumber }) => ({ occurredAt, rowNumber }));
}
