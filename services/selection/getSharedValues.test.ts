import { tagPieces } from '../../test/builders/catalog';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertBatch } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { getSharedValues } from './getSharedValues';

let context: TestContext;
let pieceIds: string[];

beforeEach(async () => {
  context = await createTestContext();
  pieceIds = await insertBatch(context, 2);
});

test('shares only the tags that every piece has', async () => {
  const mugsId = await tagPieces(context, pieceIds, 'mugs');
  await tagPieces(context, pieceIds.slice(1), 'seconds');

  expect((await getSharedValues(context, pieceIds)).tagIds).toEqual([mugsId]);
});

test('shares the layers that every piece has, in order', async () => {
  const tenmoku = await insertRecipe(context);
  const shino = await insertRecipe(context, { name: 'Shino' });
  await insertPieceGlazes(context, pieceIds, [shino.versionId, tenmoku.versionId]);

  expect((await getSharedValues(context, pieceIds)).layers).toEqual([
    { recipeVersionId: shino.versionId, applicationNotes: '' },
    { recipeVersionId: tenmoku.versionId, applicationNotes: '' },
  ]);
});

test('shares no layers if one piece has an extra coat', async () => {
  const { versionId } = await insertRecipe(context);
  await insertPieceGlazes(context, pieceIds, [versionId]);
  await insertPieceGlazes(context, pieceIds.slice(1), [versionId, versionId]);

  expect((await getSharedValues(context, pieceIds)).layers).toEqual([]);
});
