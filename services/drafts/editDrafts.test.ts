import sql from 'sql-template-tag';
import { insertDraft, openEditor } from '../../test/builders/drafts';
import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { getStageId, getStageName, insertPiece } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { listJournalPage } from '../journal/listJournalPage';
import { createPieces } from '../pieces/createPieces';
import { getPieceDetail } from '../pieces/getPieceDetail';
import { matchPieceFilter } from '../pieces/pieceFilter';
import { listPieceGroups } from '../pieces/pieceGroups';
import type { PieceValues } from '../pieces/pieceValues';
import { movePieces } from '../stages/stageMoves';
import { listDrafts } from './listDrafts';

async function createContextWithPiece() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context, { name: 'Mug', price: 3800, stageName: 'Wet' });
  return { context, pieceId };
}

async function saveEdit(context: TestContext, pieceId: string, changes: Partial<PieceValues> = {}) {
  const { session, values } = await openEditor(context, { pieceId });
  await session.savePieces({ ...values, ...changes });
}

async function moveToStage(context: TestContext, pieceId: string, stageName: string) {
  await movePieces(context, { pieceIds: [pieceId], stageId: await getStageId(context, stageName) });
}

test('a piece is unchanged while its edit is a draft', async () => {
  const { context, pieceId } = await createContextWithPiece();

  const draftId = await insertDraft(context, { name: 'Cup' }, { pieceId });

  expect(await getPieceDetail(context, pieceId)).toMatchObject({
    name: 'Mug',
    editDraftId: draftId,
  });
});

test('editing a piece again resumes its draft, and saving consumes it', async () => {
  const { context, pieceId } = await createContextWithPiece();
  await insertDraft(context, { name: 'Cup' }, { pieceId });

  await saveEdit(context, pieceId);

  expect((await getPieceDetail(context, pieceId)).name).toBe('Cup');
  expect(await listDrafts(context)).toEqual([]);
});

test('a field that changed after the draft was written is not overwritten', async () => {
  const { context, pieceId } = await createContextWithPiece();
  await insertDraft(context, { name: 'Cup' }, { pieceId });
  await context.database.execute(sql`UPDATE pieces SET price = 4200 WHERE id = ${pieceId}`);

  await saveEdit(context, pieceId);

  expect(await getPieceDetail(context, pieceId)).toMatchObject({ name: 'Cup', price: 4200 });
});

test('a field that changed while the editor was open is not overwritten', async () => {
  const { context, pieceId } = await createContextWithPiece();
  const { session, values } = await openEditor(context, { pieceId });
  await context.database.execute(sql`UPDATE pieces SET price = 4200 WHERE id = ${pieceId}`);

  await session.savePieces({ ...values, name: 'Cup' });

  expect(await getPieceDetail(context, pieceId)).toMatchObject({ name: 'Cup', price: 4200 });
});

test('clearing the price removes it', async () => {
  const { context, pieceId } = await createContextWithPiece();

  await saveEdit(context, pieceId, { price: '' });

  expect((await getPieceDetail(context, pieceId)).price).toBeNull();
});

test('search finds a piece by its edited notes', async () => {
  const { context, pieceId } = await createContextWithPiece();

  await saveEdit(context, pieceId, { notes: 'Céladon rim' });

  const condition = matchPieceFilter({ searchText: 'celadon mug' });
  expect(await listPieceGroups(context.database, condition)).toMatchObject([{ id: pieceId }]);
});

test('a drafted stage is applied with a journal entry', async () => {
  const { context, pieceId } = await createContextWithPiece();
  await insertDraft(context, { stageId: await getStageId(context, 'Dry') }, { pieceId });

  await saveEdit(context, pieceId);

  const journal = await listJournalPage(context, pieceId, null);
  expect(journal.items).toMatchObject([{ kind: 'stage', fromStage: 'Wet', toStage: 'Dry' }]);
});

test('a drafted stage is ignored if the piece has moved since', async () => {
  const { context, pieceId } = await createContextWithPiece();
  await insertDraft(context, { stageId: await getStageId(context, 'Dry') }, { pieceId });
  await moveToStage(context, pieceId, 'Bisqued');

  await saveEdit(context, pieceId);

  expect(await getStageName(context, pieceId)).toBe('Bisqued');
});

test('an edited stage is ignored if the piece moved while the editor was open', async () => {
  const { context, pieceId } = await createContextWithPiece();
  const { session, values } = await openEditor(context, { pieceId });
  await moveToStage(context, pieceId, 'Bisqued');

  await session.savePieces({ ...values, stageId: await getStageId(context, 'Dry') });

  expect(await getStageName(context, pieceId)).toBe('Bisqued');
});

test('discarding an edit keeps the photos of the piece', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  const [pieceId] = await createPieces(context, { name: 'Mug', photos: [photo] });
  await insertDraft(context, { name: 'Cup' }, { pieceId });
  const { session } = await openEditor(context, { pieceId });

  await session.discardDraft();

  expect(hasPhotoFile(context, photo)).toBe(true);
});

test('saving an edit removes the file of a photo that it dropped', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  const [pieceId] = await createPieces(context, { name: 'Mug', photos: [photo] });

  await saveEdit(context, pieceId!, { photos: [] });

  expect(hasPhotoFile(context, photo)).toBe(false);
});
