import {
  buildRecipe,
  insertPieceGlazes,
  insertRecipe,
  insertTile,
} from '../../test/builders/glazes';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { listVersions } from './listRecipes';
import { listPieceGlazes } from './pieceGlazes';
import { deleteRecipe, setRecipeArchived } from './removeRecipe';
import { createRecipeVersion } from './saveRecipe';
import { getWeighing, saveWeighing } from './weighing';

test('deleting an unused recipe removes all its versions', async () => {
  const context = await createTestContext();
  const { recipeId } = await insertRecipe(context);
  await createRecipeVersion(context, { recipeId, values: buildRecipe() });

  await deleteRecipe(context, recipeId);

  expect(await listVersions(context.database)).toEqual([]);
});

test('deleting a recipe removes its weighing ticks', async () => {
  const context = await createTestContext();
  const { recipeId, versionId } = await insertRecipe(context);
  await saveWeighing(context, {
    versionId,
    weighing: { batchGrams: 100, weighedRowKeys: ['key'] },
  });

  await deleteRecipe(context, recipeId);

  expect((await getWeighing(context, versionId)).weighedRowKeys).toEqual([]);
});

test('a recipe with an earlier version in use cannot be deleted', async () => {
  const context = await createTestContext();
  const { recipeId, versionId } = await insertRecipe(context);
  await insertTile(context, versionId);
  await createRecipeVersion(context, { recipeId, values: buildRecipe() });

  await expect(deleteRecipe(context, recipeId)).rejects.toMatchObject({ code: 'RECIPE_IN_USE' });
});

test('an archived recipe still shows on its pieces', async () => {
  const context = await createTestContext();
  const { recipeId, versionId } = await insertRecipe(context);
  const pieceId = await insertPiece(context);
  await insertPieceGlazes(context, [pieceId], [versionId]);

  await setRecipeArchived(context, { recipeId, isArchived: true });

  expect(await listPieceGlazes(context.database, pieceId)).toMatchObject([{ label: 'Tenmoku v1' }]);
});
