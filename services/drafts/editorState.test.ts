import { insertDraft, openEditor } from '../../test/builders/drafts';
import { insertRecipe } from '../../test/builders/glazes';
import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { getStageId } from '../../test/builders/pieces';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { createCatalogItem } from '../catalog/catalogItems';
import { deleteCatalogItem, saveCatalogItem } from '../catalog/editCatalog';
import { removeUnreferencedPhotoFiles } from '../photos/photoCleanup';
import { createPieces } from '../pieces/createPieces';
import { deleteStage } from '../stages/editStages';
import { listDrafts } from './listDrafts';

test('a draft restores text exactly as typed, valid or not', async () => {
  const context = await createTestContext();
  const typedValues = { name: ' ', notes: 'Rim\n\n', price: '12.3.4', quantity: '9000' };
  const draftId = await insertDraft(context, typedValues);

  const { values } = await openEditor(await relaunchContext(context), { draftId });

  expect(values).toMatchObject(typedValues);
});

test('a draft restores its glaze layers', async () => {
  const context = await createTestContext();
  const { versionId } = await insertRecipe(context);
  const glazeLayers = [{ recipeVersionId: versionId, applicationNotes: '2 coats' }];
  const draftId = await insertDraft(context, { glazeLayers });

  const { values } = await openEditor(context, { draftId });

  expect(values.glazeLayers).toEqual(glazeLayers);
});

test('the photo of a draft survives the cleanup after a relaunch', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  await insertDraft(context, { photos: [photo] });

  const nextContext = await relaunchContext(context);
  await removeUnreferencedPhotoFiles(nextContext);

  expect(hasPhotoFile(nextContext, photo)).toBe(true);
});

test.each([
  ['clayBodies', 'clayBodyId'],
  ['locations', 'locationId'],
] as const)('a draft survives the deletion of its entry in %s', async (kind, field) => {
  const context = await createTestContext();
  const { id } = await createCatalogItem(context, { kind, name: 'Old' });
  const draftId = await insertDraft(context, { name: 'Mug', [field]: id });

  await deleteCatalogItem(context, { kind, id });

  const { values } = await openEditor(context, { draftId });
  expect(values).toMatchObject({ name: 'Mug', [field]: null });
});

test('a draft whose stage is deleted falls back to the first stage of that kind', async () => {
  const context = await createTestContext();
  const stageId = await getStageId(context, 'Leather hard');
  const draftId = await insertDraft(context, { name: 'Mug', stageId });

  await deleteStage(context, stageId);

  const { values } = await openEditor(context, { draftId });
  expect(values.stageId).toBe(await getStageId(context, 'Idea'));
});

test('a draft follows a merge of its tag', async () => {
  const context = await createTestContext();
  const keptTag = await createCatalogItem(context, { kind: 'tags', name: 'mugs' });
  const mergedTag = await createCatalogItem(context, { kind: 'tags', name: 'cups' });
  const draftId = await insertDraft(context, { tagIds: [mergedTag.id] });

  await saveCatalogItem(context, {
    kind: 'tags',
    id: mergedTag.id,
    name: 'Mugs',
    coneRange: '',
    notes: '',
  });

  const { values } = await openEditor(context, { draftId });
  expect(values.tagIds).toEqual([keptTag.id]);
});

test('another like a piece has its design, but not its photos, stage or location', async () => {
  const context = await createTestContext();
  const clayBody = await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });
  const design = { name: 'Mug', price: '38.00', notes: '400 g', clayBodyId: clayBody.id };
  const [templatePieceId] = await createPieces(context, {
    ...design,
    photos: [await importTestPhoto(context)],
    stageId: await getStageId(context, 'Finished'),
    locationId: (await createCatalogItem(context, { kind: 'locations', name: 'Gallery' })).id,
  });

  const { values } = await openEditor(context, { templatePieceId });

  const stageId = await getStageId(context, 'Idea');
  expect(values).toMatchObject({ ...design, photos: [], locationId: null, stageId });
});

test('an untouched copy of a piece leaves no draft', async () => {
  const context = await createTestContext();
  const [templatePieceId] = await createPieces(context, { name: 'Mug' });
  const { session, values } = await openEditor(context, { templatePieceId });

  await session.saveDraft(values);

  expect(await listDrafts(context)).toEqual([]);
});
