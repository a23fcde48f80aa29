import sql from 'sql-template-tag';
import { countRows } from '../../database/statements';
import { insertDraft, openEditor } from '../../test/builders/drafts';
import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { createTestContext } from '../../test/testContext';
import { getPieceDetail } from '../pieces/getPieceDetail';
import { listDrafts } from './listDrafts';

test('an untouched editor leaves no draft', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);

  await session.saveDraft(values);

  expect(await listDrafts(context)).toEqual([]);
});

test('repeated autosaves keep one draft, with the latest text', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);

  await session.saveDraft({ ...values, name: 'Mu' });
  await session.saveDraft({ ...values, name: 'Mug' });

  expect(await listDrafts(context)).toMatchObject([{ name: 'Mug' }]);
});

test('clearing every field removes the draft', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);
  await session.saveDraft({ ...values, name: 'Mug' });

  await session.saveDraft(values);

  expect(await listDrafts(context)).toEqual([]);
});

test('reopening a draft without changing it keeps its age', async () => {
  const context = await createTestContext();
  const draftId = await insertDraft(context, { name: 'Mug' });
  const draftsBefore = await listDrafts(context);
  jest.setSystemTime(Date.now() + 60_000);
  const { session, values } = await openEditor(context, { draftId });

  await session.saveDraft(values);

  expect(await listDrafts(context)).toEqual(draftsBefore);
});

test('an autosave that failed is written by the next one', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);
  context.device.sqlDriver.shouldFailWrites = true;
  await expect(session.saveDraft({ ...values, name: 'Mug' })).rejects.toThrow();
  context.device.sqlDriver.shouldFailWrites = false;

  await session.saveDraft({ ...values, name: 'Mug' });

  expect(await listDrafts(context)).toMatchObject([{ name: 'Mug' }]);
});

test('saving turns the draft into a piece that keeps its photo', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  const draftId = await insertDraft(context, { name: 'Mug', photos: [photo] });
  const { session, values } = await openEditor(context, { draftId });

  const pieceIds = await session.savePieces(values);

  expect(await getPieceDetail(context, pieceIds![0]!)).toMatchObject({ photos: [photo] });
  expect(hasPhotoFile(context, photo)).toBe(true);
  expect(await listDrafts(context)).toEqual([]);
});

test('autosaves that race with a save leave no draft', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);

  await Promise.all([
    session.saveDraft({ ...values, name: 'M' }),
    session.savePieces({ ...values, name: 'Mu' }),
    session.saveDraft({ ...values, name: 'Mug' }),
  ]);

  expect(await listDrafts(context)).toEqual([]);
});

test('autosaves that race with a discard leave no draft', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);

  await Promise.all([
    session.saveDraft({ ...values, name: 'Mu' }),
    session.discardDraft(),
    session.saveDraft({ ...values, name: 'Mug' }),
  ]);

  expect(await listDrafts(context)).toEqual([]);
});

test('a double tap saves once', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);
  const mugValues = { ...values, name: 'Mug' };

  await Promise.all([session.savePieces(mugValues), session.savePieces(mugValues)]);

  expect(await countRows(context.database, sql`pieces`)).toBe(1);
});

test('autosave goes on after a save that was refused', async () => {
  const context = await createTestContext();
  const { session, values } = await openEditor(context);
  await expect(session.savePieces(values)).rejects.toMatchObject({ code: 'NAME_REQUIRED' });

  await session.saveDraft({ ...values, notes: '400 g' });

  expect(await listDrafts(context)).toHaveLength(1);
});

test('discarding a draft removes its photo file', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  const draftId = await insertDraft(context, { photos: [photo] });
  const { session } = await openEditor(context, { draftId });

  await session.discardDraft();

  expect(hasPhotoFile(context, photo)).toBe(false);
});
