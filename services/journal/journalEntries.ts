import sql from 'sql-template-tag';
import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import { insertRows } from '../../database/statements';
import type { JournalEntryRow } from '../../database/tables/pieces';
import { notesSchema } from '../../domain/inputSchemas';
import { parseInput, requireRow, ServiceError } from '../errors/serviceError';
import { removeUnreferencedPhotoFiles } from '../photos/photoCleanup';
import { listPhotos, photoListSchema, replacePhotos } from '../photos/photoRows';
import { getSavedPiece } from '../pieces/pieceRecords';
import type { ServiceContext } from '../serviceContext';

export const journalEntrySchema = z
  .object({ text: notesSchema, photos: photoListSchema })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, {
    path: ['text'],
    error: 'JOURNAL_ENTRY_EMPTY',
  });

export type JournalEntryValues = z.infer<typeof journalEntrySchema>;

/** Stage and firing entries are written by the app, and are read-only. */
export function isEditableEntry({ kind }: Pick<JournalEntryRow, 'kind'>): boolean {
  return kind === 'note' || kind === 'photo';
}

export async function getJournalEntryValues(
  { database }: ServiceContext,
  entryId: string,
): Promise<JournalEntryValues> {
  const { text } = await getEditableEntry(database, entryId);
  return { text, photos: await listPhotos(database, 'journalEntryId', entryId) };
}

/** Returns the id of the new entry. */
export async function addJournalEntry(
  { database, platform }: ServiceContext,
  input: JournalEntryValues & { pieceId: string },
): Promise<string> {
  const values = parseInput(journalEntrySchema, input);
  const id = platform.createId();
  await database.runTransaction(async transaction => {
    const piece = await getSavedPiece(transaction, input.pieceId);
    await insertRows(transaction, 'journalEntries', [
      {
        id,
        pieceId: piece.id,
        kind: getEntryKind(values),
        text: values.text,
        fromStage: null,
        toStage: null,
        firingId: null,
        occurredAt: platform.clock.now(),
      },
    ]);
    await replacePhotos(transaction, platform, {
      ownerColumn: 'journalEntryId',
      ownerIds: [id],
      photos: values.photos,
    });
  });
  return id;
}

/** The entry keeps its date. */
export async function updateJournalEntry(
  context: ServiceContext,
  input: JournalEntryValues & { entryId: string },
): Promise<void> {
  const values = parseInput(journalEntrySchema, input);
  await context.database.runTransaction(async transaction => {
    const { id } = await getEditableEntry(transaction, input.entryId);
    await transaction.execute(sql`
      UPDATE journalEntries SET kind = ${getEntryKind(values)}, text = ${values.text}
      WHERE id = ${id}`);
    await replacePhotos(transaction, context.platform, {
      ownerColumn: 'journalEntryId',
      ownerIds: [id],
      photos: values.photos,
    });
  });
  await removeUnreferencedPhotoFiles(context);
}

export async function deleteJournalEntry(context: ServiceContext, entryId: string): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const { id } = await getEditableEntry(transaction, entryId);
    await transaction.execute(sql`DELETE FROM journalEntries WHERE id = ${id}`);
  });
  await removeUnreferencedPhotoFiles(context);
}

function getEntryKind({ photos }: JournalEntryValues): JournalEntryRow['kind'] {
  return photos.length > 0 ? 'photo' : 'note';
}

async function getEditableEntry(executor: SqlExecutor, entryId: string): Promise<JournalEntryRow> {
  const entry = requireRow(
    await executor.queryFirst<JournalEntryRow>(
      sql`SELECT * FROM journalEntries WHERE id = ${entryId}`,
    ),
    `entryId ${entryId}`,
  );
  if (!isEditableEntry(entry)) {
    throw new ServiceError('JOURNAL_ENTRY_READ_ONLY', `entryId ${entryId} has kind ${entry.kind}`);
  }
  return entry;
}
