import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { getStageId, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { TEST_START_TIME } from '../../test/time';
import { PAGE_SIZE } from '../page';
import { movePieces } from '../stages/stageMoves';
import { addJournalEntry, deleteJournalEntry, updateJournalEntry } from './journalEntries';
import { listJournalPage } from './listJournalPage';

async function createContextWithPiece() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  const listEntries = async () => (await listJournalPage(context, pieceId, null)).items;
  return { context, pieceId, listEntries };
}

test('an entry with only text is a note', async () => {
  const { context, pieceId, listEntries } = await createContextWithPiece();

  await addJournalEntry(context, { pieceId, text: ' Trimmed ', photos: [] });

  expect(await listEntries()).toMatchObject([{ kind: 'note', text: 'Trimmed', photos: [] }]);
});

test('an entry with photos needs no text, and lists them in order', async () => {
  const { context, pieceId, listEntries } = await createContextWithPiece();
  const photos = [await importTestPhoto(context), await importTestPhoto(context)].reverse();

  await addJournalEntry(context, { pieceId, text: '', photos });

  expect(await listEntries()).toMatchObject([{ kind: 'photo', photos }]);
});

test('refuses an entry with no text and no photo', async () => {
  const { context, pieceId } = await createContextWithPiece();

  await expect(addJournalEntry(context, { pieceId, text: '\n', photos: [] })).rejects.toMatchObject(
    { code: 'JOURNAL_ENTRY_EMPTY' },
  );
});

test('an edited entry keeps its date', async () => {
  const { context, pieceId, listEntries } = await createContextWithPiece();
  const entryId = await addJournalEntry(context, { pieceId, text: 'Trimed', photos: [] });
  jest.setSystemTime(Date.now() + 60_000);

  await updateJournalEntry(context, { entryId, text: 'Trimmed', photos: [] });

  expect(await listEntries()).toMatchObject([
    { text: 'Trimmed', occurredAt: new Date(TEST_START_TIME).getTime() },
  ]);
});

test('deleting an entry removes its photo file', async () => {
  const { context, pieceId } = await createContextWithPiece();
  const photo = await importTestPhoto(context);
  const entryId = await addJournalEntry(context, { pieceId, text: '', photos: [photo] });

  await deleteJournalEntry(context, entryId);

  expect(hasPhotoFile(context, photo)).toBe(false);
});

test('refuses to delete a stage entry', async () => {
  const { context, pieceId, listEntries } = await createContextWithPiece();
  await movePieces(context, { pieceIds: [pieceId], stageId: await getStageId(context, 'Wet') });
  const [entry] = await listEntries();

  await expect(deleteJournalEntry(context, entry!.id)).rejects.toMatchObject({
    code: 'JOURNAL_ENTRY_READ_ONLY',
  });
});

test('pages list each entry once, newest first, even when all share one instant', async () => {
  const { context, pieceId } = await createContextWithPiece();
  const texts = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Note ${index}`);
  for (const text of texts) await addJournalEntry(context, { pieceId, text, photos: [] });

  const firstPage = await listJournalPage(context, pieceId, null);
  const secondPage = await listJournalPage(context, pieceId, firstPage.nextCursor);

  const listedTexts = [...firstPage.items, ...secondPage.items].map(entry => entry.text);
  expect(listedTexts).toEqual(texts.reverse());
  expect(secondPage.nextCursor).toBeNull();
});
