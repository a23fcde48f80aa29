import sql from 'sql-template-tag';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { BATCHES_PER_PAGE } from '../pieces/pieceGroups';
import { getRecipe } from './getRecipe';
import { listVersionPieces } from './listVersionPieces';
import { listPieceGlazes, PIECE_GLAZE_NAMES, replacePieceGlazes } from './pieceGlazes';

async function createStudio() {
  const context = await createTestContext();
  const tenmoku = await insertRecipe(context);
  const commercial = await insertRecipe(context, { kind: 'commercial', name: 'Blue Rutile' });
  return { context, tenmoku, commercial, pieceId: await insertPiece(context) };
}

test('layers keep their order and notes', async () => {
  const { context, tenmoku, commercial, pieceId } = await createStudio();

  await replacePieceGlazes(
    context.database,
    [pieceId],
    [
      { recipeVersionId: commercial.versionId, applicationNotes: '2 coats' },
      { recipeVersionId: tenmoku.versionId, applicationNotes: 'Rim only' },
    ],
  );

  expect(await listPieceGlazes(context.database, pieceId)).toMatchObject([
    { label: 'Blue Rutile', applicationNotes: '2 coats' },
    { label: 'Tenmoku v1', applicationNotes: 'Rim only' },
  ]);
});

test('PIECE_GLAZE_NAMES joins the labels in layer order', async () => {
  const { context, tenmoku, commercial, pieceId } = await createStudio();
  await insertPieceGlazes(context, [pieceId], [commercial.versionId, tenmoku.versionId]);

  const row = await context.database.queryFirst(
    sql`SELECT ${PIECE_GLAZE_NAMES} AS names FROM pieces`,
  );

  expect(row).toEqual({ names: 'Blue Rutile + Tenmoku v1' });
});

test('a deleted version is refused', async () => {
  const { context, pieceId } = await createStudio();

  await expect(insertPieceGlazes(context, [pieceId], ['deleted'])).rejects.toMatchObject({
    code: 'VERSION_DELETED',
  });
});

test('glazing 200 pieces takes as many statements as glazing one', async () => {
  const { context, tenmoku, pieceId } = await createStudio();
  const batchIds = await insertBatch(context, 200);
  async function countStatements(pieceIds: string[]) {
    return (
      await recordStatements(context, () =>
        insertPieceGlazes(context, pieceIds, [tenmoku.versionId]),
      )
    ).length;
  }

  expect(await countStatements(batchIds)).toBe(await countStatements([pieceId]));
});

test('a piece with the same version in two layers counts once', async () => {
  const { context, tenmoku, pieceId } = await createStudio();

  await insertPieceGlazes(context, [pieceId], [tenmoku.versionId, tenmoku.versionId]);

  expect((await getRecipe(context.database, tenmoku.recipeId)).usage.pieceCount).toBe(1);
});

test('a version lists only its own pieces, in pages', async () => {
  const { context, tenmoku } = await createStudio();
  const pieceIds = [];
  for (let index = 0; index <= BATCHES_PER_PAGE; index++) pieceIds.push(await insertPiece(context));
  await insertPieceGlazes(context, pieceIds, [tenmoku.versionId]);

  const firstPage = await listVersionPieces(context.database, tenmoku.versionId, null);
  const lastPage = await listVersionPieces(
    context.database,
    tenmoku.versionId,
    firstPage.nextCursor,
  );

  expect([...firstPage.items, ...lastPage.items].map(group => group.id)).toEqual(
    pieceIds.reverse(),
  );
});
