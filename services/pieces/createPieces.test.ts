import sql from 'sql-template-tag';
import { countRows } from '../../database/statements';
import { insertRecipe } from '../../test/builders/glazes';
import { importTestPhoto } from '../../test/builders/photos';
import { getStageName } from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext, type TestContext } from '../../test/testContext';
import { createCatalogItem } from '../catalog/catalogItems';
import { createPieces } from './createPieces';
import { deletePieces } from './deletePieces';
import { getPieceDetail } from './getPieceDetail';

async function createFullValues(context: TestContext) {
  const { versionId } = await insertRecipe(context);
  return {
    name: ' Breakfast mug ',
    clayBodyId: (await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' })).id,
    locationId: (await createCatalogItem(context, { kind: 'locations', name: 'Damp box' })).id,
    tagIds: [(await createCatalogItem(context, { kind: 'tags', name: 'mugs' })).id],
    glazeLayers: [{ recipeVersionId: versionId, applicationNotes: '2 coats' }],
    photos: [await importTestPhoto(context)],
    price: '12,50',
    notes: '400 g',
  };
}

test('a new piece starts in the first stage', async () => {
  const context = await createTestContext();

  const [pieceId] = await createPieces(context, { name: 'Mug' });

  expect(await getStageName(context, pieceId!)).toBe('Idea');
});

test('every piece of a batch has every field', async () => {
  const context = await createTestContext();
  const values = await createFullValues(context);

  const pieceIds = await createPieces(context, { ...values, quantity: '3' });

  expect(await getPieceDetail(context, pieceIds[2]!)).toMatchObject({
    name: 'Breakfast mug',
    clayBodyName: 'Porcelain',
    locationName: 'Damp box',
    tagNames: ['mugs'],
    glazes: [{ label: 'Tenmoku v1', applicationNotes: '2 coats' }],
    photos: values.photos,
    price: 1250,
    notes: '400 g',
    batchSize: 3,
  });
});

test('a batch is numbered on from the last piece, and its id is its first number', async () => {
  const context = await createTestContext();
  await createPieces(context, { name: 'Bowl' });

  await createPieces(context, { name: 'Mug', quantity: '2' });

  expect(
    await context.database.queryAll(sql`SELECT serialNumber, batchId FROM pieces ORDER BY 1`),
  ).toEqual([
    { serialNumber: 1, batchId: null },
    { serialNumber: 2, batchId: 2 },
    { serialNumber: 3, batchId: 2 },
  ]);
});

test('the number of a deleted piece is not reused', async () => {
  const context = await createTestContext();
  await deletePieces(context, await createPieces(context, { name: 'Bowl' }));

  const [pieceId] = await createPieces(context, { name: 'Mug' });

  expect((await getPieceDetail(context, pieceId!)).serialNumber).toBe(2);
});

test('500 pieces take as many statements as one', async () => {
  const context = await createTestContext();
  const values = await createFullValues(context);
  async function countStatements(quantity: string) {
    return (await recordStatements(context, () => createPieces(context, { ...values, quantity })))
      .length;
  }

  expect(await countStatements('500')).toBe(await countStatements('1'));
});

test.each([' 24 ', '024', '２４'])('reads the quantity %j as 24', async quantity => {
  const context = await createTestContext();

  expect(await createPieces(context, { name: 'Mug', quantity })).toHaveLength(24);
});

test.each([
  [{ name: '  ' }, 'NAME_REQUIRED'],
  [{ name: 'x'.repeat(201) }, 'NAME_TOO_LONG'],
  [{ notes: 'x'.repeat(20_001) }, 'NOTES_TOO_LONG'],
  [{ price: '-5' }, 'NUMBER_NEGATIVE'],
  [{ quantity: '' }, 'BATCH_SIZE_OUT_OF_RANGE'],
  [{ quantity: '0' }, 'BATCH_SIZE_OUT_OF_RANGE'],
  [{ quantity: '501' }, 'BATCH_SIZE_OUT_OF_RANGE'],
  [{ quantity: '2.5' }, 'BATCH_SIZE_OUT_OF_RANGE'],
])('refuses invalid input %#', async (values, code) => {
  const context = await createTestContext();

  await expect(createPieces(context, { name: 'Mug', ...values })).rejects.toMatchObject({ code });
});

test('refuses more than 100 photos', async () => {
  const context = await createTestContext();
  const photos = Array(101).fill(await importTestPhoto(context));

  await expect(createPieces(context, { name: 'Mug', photos })).rejects.toMatchObject({
    code: 'TOO_MANY_PHOTOS',
  });
});

test('a failure after the pieces are inserted saves none of them', async () => {
  const context = await createTestContext();

  await expect(createPieces(context, { name: 'Mug', tagIds: ['unknown'] })).rejects.toThrow();

  expect(await countRows(context.database, sql`pieces`)).toBe(0);
});
