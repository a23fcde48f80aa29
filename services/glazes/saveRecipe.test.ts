import {
  buildRecipe,
  insertPieceGlazes,
  insertRecipe,
  insertTile,
} from '../../test/builders/glazes';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import type { ServiceContext } from '../serviceContext';
import { getRecipe } from './getRecipe';
import {
  createRecipe,
  createRecipeVersion,
  updateRecipeDetails,
  updateRecipeVersion,
} from './saveRecipe';
import { deleteTile } from './saveTile';

const COMMERCIAL_GLAZE = buildRecipe({ kind: 'commercial', name: 'Blue Rutile', brand: 'Amaco' });
const CHANGED_VALUES = buildRecipe({ additions: [{ material: 'Rutile', percent: 4 }] });

let context: ServiceContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('createRecipe', () => {
  test('stores the rows as version 1', async () => {
    const values = buildRecipe();

    const { recipeId } = await createRecipe(context, values);

    expect((await getRecipe(context.database, recipeId)).versions).toMatchObject([
      { versionNumber: 1, ingredients: values.ingredients, additions: values.additions },
    ]);
  });

  test.each([
    [{ name: '  ' }, 'NAME_REQUIRED'],
    [{ ingredients: [{ material: 'Silica', percent: 97 }] }, 'RECIPE_TOTAL_OUT_OF_RANGE'],
    [{ ingredients: [{ material: ' ', percent: 100 }] }, 'MATERIAL_REQUIRED'],
    [{ additions: [{ material: 'Rutile', percent: -1 }] }, 'QUANTITY_ZERO'],
    [{ additions: [{ material: 'Rutile', percent: NaN }] }, 'NUMBER_MALFORMED'],
  ])('refuses %j with %s', async (overrides, code) => {
    await expect(createRecipe(context, buildRecipe(overrides))).rejects.toMatchObject({ code });
  });

  test('does not apply the sum rule to a commercial glaze', async () => {
    const { recipeId } = await createRecipe(context, { kind: 'commercial', name: 'Blue Rutile' });

    expect((await getRecipe(context.database, recipeId)).latestVersion.ingredients).toEqual([]);
  });
});

describe('updateRecipeVersion', () => {
  test('changes an unused latest version in place', async () => {
    const reference = await insertRecipe(context);

    await updateRecipeVersion(context, { ...reference, values: CHANGED_VALUES });

    expect((await getRecipe(context.database, reference.recipeId)).versions).toMatchObject([
      { additions: CHANGED_VALUES.additions },
    ]);
  });

  test('refuses a version that a tile uses', async () => {
    const reference = await insertRecipe(context);
    await insertTile(context, reference.versionId);

    await expect(
      updateRecipeVersion(context, { ...reference, values: CHANGED_VALUES }),
    ).rejects.toMatchObject({
      code: 'VERSION_IN_USE',
      details: { tileCount: 1 },
    });
  });

  test.each([
    ['piece', {}, { pieceCount: 1, draftCount: 0 }],
    ['draft', { isDraft: 1, serialNumber: null }, { pieceCount: 0, draftCount: 1 }],
  ] as const)('refuses a version that a %s uses', async (_, overrides, details) => {
    const reference = await insertRecipe(context);
    await insertPieceGlazes(
      context,
      [await insertPiece(context, overrides)],
      [reference.versionId],
    );

    await expect(
      updateRecipeVersion(context, { ...reference, values: CHANGED_VALUES }),
    ).rejects.toMatchObject({
      code: 'VERSION_IN_USE',
      details,
    });
  });

  test('refuses an unused version that is not the latest', async () => {
    const reference = await insertRecipe(context);
    await createRecipeVersion(context, { recipeId: reference.recipeId, values: buildRecipe() });

    await expect(
      updateRecipeVersion(context, { ...reference, values: CHANGED_VALUES }),
    ).rejects.toMatchObject({
      code: 'VERSION_NOT_LATEST',
    });
  });

  test('accepts a version again once its only tile is deleted', async () => {
    const reference = await insertRecipe(context);
    await deleteTile(context, await insertTile(context, reference.versionId));

    await expect(
      updateRecipeVersion(context, { ...reference, values: CHANGED_VALUES }),
    ).resolves.toEqual(reference);
  });

  test('refuses to turn a mixed glaze into a commercial one', async () => {
    const reference = await insertRecipe(context);

    await expect(
      updateRecipeVersion(context, { ...reference, values: COMMERCIAL_GLAZE }),
    ).rejects.toMatchObject({
      code: 'RECIPE_KIND_MISMATCH',
    });
  });

  test('edits a commercial glaze that is in use', async () => {
    const reference = await createRecipe(context, COMMERCIAL_GLAZE);
    await insertTile(context, reference.versionId);

    await updateRecipeVersion(context, {
      ...reference,
      values: { ...COMMERCIAL_GLAZE, notes: '3 coats' },
    });

    expect((await getRecipe(context.database, reference.recipeId)).latestVersion.notes).toBe(
      '3 coats',
    );
  });
});

describe('createRecipeVersion', () => {
  test('adds the next version and leaves the previous one unchanged', async () => {
    const { recipeId } = await insertRecipe(context);

    await createRecipeVersion(context, { recipeId, values: CHANGED_VALUES });

    expect((await getRecipe(context.database, recipeId)).versions).toMatchObject([
      { versionNumber: 2, additions: CHANGED_VALUES.additions },
      { versionNumber: 1, additions: buildRecipe().additions },
    ]);
  });

  test('refuses a commercial glaze', async () => {
    const { recipeId } = await createRecipe(context, COMMERCIAL_GLAZE);

    await expect(
      createRecipeVersion(context, { recipeId, values: buildRecipe() }),
    ).rejects.toMatchObject({
      code: 'RECIPE_KIND_MISMATCH',
    });
  });
});

test('updateRecipeDetails renames a recipe that is in use', async () => {
  const { recipeId, versionId } = await insertRecipe(context);
  await insertTile(context, versionId);

  await updateRecipeDetails(context, {
    recipeId,
    details: { name: 'Kaki', brand: '', coneRange: '06' },
  });

  expect(await getRecipe(context.database, recipeId)).toMatchObject({
    name: 'Kaki',
    coneRange: '06',
  });
});
