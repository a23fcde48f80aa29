import { insertCatalogItem, listTagNames, tagPieces } from '../../test/builders/catalog';
import { insertDraftRow } from '../../test/builders/drafts';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { getPieceRow, insertBatch, insertPiece } from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext, type TestContext } from '../../test/testContext';
import { listPieceGlazes } from '../glazes/pieceGlazes';
import { editPieces, undoPieceEdit, type PieceEdit } from './editPieces';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function buildTagsEdit(addedTagIds: string[], removedTagIds: string[] = []): PieceEdit {
  return { field: 'pieceTags', addedTagIds, removedTagIds };
}

function buildGlazesEdit(recipeVersionId: string): PieceEdit {
  return { field: 'pieceGlazes', layers: [{ recipeVersionId, applicationNotes: ' Dipped ' }] };
}

test.each([
  ['clayBodyId', 'clayBodies'],
  ['locationId', 'locations'],
] as const)('sets %s on the given pieces only', async (field, kind) => {
  const value = await insertCatalogItem(context, kind, 'New');
  const editedId = await insertPiece(context);
  const otherId = await insertPiece(context);

  await editPieces(context, { pieceIds: [editedId], edit: { field, value } });

  expect(await getPieceRow(context, editedId)).toMatchObject({ [field]: value });
  expect(await getPieceRow(context, otherId)).toMatchObject({ [field]: null });
});

test('removes a price', async () => {
  const pieceId = await insertPiece(context, { price: 3800 });

  await editPieces(context, { pieceIds: [pieceId], edit: { field: 'price', value: null } });

  expect((await getPieceRow(context, pieceId)).price).toBeNull();
});

test('adds and removes tags, and keeps the others', async () => {
  const pieceId = await insertPiece(context);
  const mugsId = await tagPieces(context, [pieceId], 'mugs');
  const secondsId = await tagPieces(context, [pieceId], 'seconds');
  await tagPieces(context, [pieceId], 'winter');
  const giftsId = await insertCatalogItem(context, 'tags', 'gifts');

  await editPieces(context, {
    pieceIds: [pieceId],
    edit: buildTagsEdit([mugsId, giftsId], [secondsId]),
  });

  expect(await listTagNames(context, pieceId)).toEqual(['gifts', 'mugs', 'winter']);
});

test('replaces glazes', async () => {
  const pieceId = await insertPiece(context);
  await insertPieceGlazes(context, [pieceId], [(await insertRecipe(context)).versionId]);
  const shino = await insertRecipe(context, { name: 'Shino' });

  await editPieces(context, { pieceIds: [pieceId], edit: buildGlazesEdit(shino.versionId) });

  expect(await listPieceGlazes(context.database, pieceId)).toMatchObject([
    { label: 'Shino v1', applicationNotes: 'Dipped' },
  ]);
});

test('skips drafts and deleted pieces', async () => {
  const pieceId = await insertPiece(context);
  const pieceIds = [pieceId, await insertDraftRow(context), 'deleted'];
  const tagId = await insertCatalogItem(context, 'tags', 'mugs');

  const snapshot = await editPieces(context, { pieceIds, edit: buildTagsEdit([tagId]) });

  expect(snapshot.pieceIds).toEqual([pieceId]);
});

test('removes no tag if adding another fails', async () => {
  const pieceId = await insertPiece(context);
  const edit = buildTagsEdit(['deleted'], [await tagPieces(context, [pieceId], 'mugs')]);

  await expect(editPieces(context, { pieceIds: [pieceId], edit })).rejects.toThrow();

  expect(await listTagNames(context, pieceId)).toEqual(['mugs']);
});

test.each<[string, () => Promise<PieceEdit>]>([
  ['the price', async () => ({ field: 'price', value: 3800 })],
  ['tags', async () => buildTagsEdit([await insertCatalogItem(context, 'tags', 'mugs')])],
  ['glazes', async () => buildGlazesEdit((await insertRecipe(context)).versionId)],
])('sets %s of 500 pieces with as many statements as of one', async (_field, buildEdit) => {
  const edit = await buildEdit();
  const singleInput = { pieceIds: await insertBatch(context, 1), edit };
  const batchInput = { pieceIds: await insertBatch(context, 500), edit };

  const singleStatements = await recordStatements(context, () => editPieces(context, singleInput));
  const batchStatements = await recordStatements(context, () => editPieces(context, batchInput));

  expect(batchStatements).toEqual(singleStatements);
});

describe('undo', () => {
  test('gives each piece its own price back', async () => {
    const pricedId = await insertPiece(context, { price: 9_999_999_900 });
    const unpricedId = await insertPiece(context);
    const snapshot = await editPieces(context, {
      pieceIds: [pricedId, unpricedId],
      edit: { field: 'price', value: 100 },
    });

    await undoPieceEdit(context, snapshot);

    expect((await getPieceRow(context, pricedId)).price).toBe(9_999_999_900);
    expect((await getPieceRow(context, unpricedId)).price).toBeNull();
  });

  test('takes a tag only from the pieces that gained it', async () => {
    const taggedId = await insertPiece(context);
    const untaggedId = await insertPiece(context);
    const edit = buildTagsEdit([await tagPieces(context, [taggedId], 'mugs')]);
    const snapshot = await editPieces(context, { pieceIds: [taggedId, untaggedId], edit });

    await undoPieceEdit(context, snapshot);

    expect(await listTagNames(context, taggedId)).toEqual(['mugs']);
    expect(await listTagNames(context, untaggedId)).toEqual([]);
  });

  test('restores the replaced glazes', async () => {
    const pieceId = await insertPiece(context);
    await insertPieceGlazes(context, [pieceId], [(await insertRecipe(context)).versionId]);
    const edit = buildGlazesEdit((await insertRecipe(context, { name: 'Shino' })).versionId);
    const snapshot = await editPieces(context, { pieceIds: [pieceId], edit });

    await undoPieceEdit(context, snapshot);

    expect(await listPieceGlazes(context.database, pieceId)).toMatchObject([
      { label: 'Tenmoku v1' },
    ]);
  });
});
