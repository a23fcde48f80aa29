import sql from 'sql-template-tag';
import { countRows, insertRows } from '../../database/statements';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { createCatalogItem, listCatalogItems } from './catalogItems';
import { listCatalogEntries } from './catalogUsage';
import { deleteCatalogItem, saveCatalogItem } from './editCatalog';

const NO_DETAILS = { coneRange: '', notes: '' };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function createTag(name, pieceIds = []) {
  const tag = await createCatalogItem(context, { kind: 'tags', name });
  await insertRows(
    context.database,
    'pieceTags',
    pieceIds.map(pieceId => ({ pieceId, tagId: tag.id })),
  );
  return tag;
}

test('a tag that differs only in case, spacing and Unicode form is the same tag', async () => {
  const tag = await createTag('Émail');

  expect(await createTag('e\u0301mail ')).toEqual(tag);
});

test.each([
  [' ', 'NAME_REQUIRED'],
  ['x'.repeat(201), 'NAME_TOO_LONG'],
])('invalid name %# is refused', async (name, code) => {
  await expect(createTag(name)).rejects.toMatchObject({ code });
});

test('items are sorted with numbers in numeric order', async () => {
  for (const name of ['Shelf 10', 'shelf 2', 'Damp box'])
    await createCatalogItem(context, { kind: 'locations', name });

  const items = await listCatalogItems(context.database, 'locations');

  expect(items.map(item => item.name)).toEqual(['Damp box', 'shelf 2', 'Shelf 10']);
});

test('renaming a tag onto another gives that tag the pieces of both', async () => {
  const [first, second] = [await insertPiece(context), await insertPiece(context)];
  await createTag('mugs', [first]);
  const cups = await createTag('cups', [first, second]);

  await saveCatalogItem(context, { ...NO_DETAILS, kind: 'tags', id: cups.id, name: 'Mugs' });

  expect(await listCatalogEntries(context, 'tags')).toMatchObject([
    { name: 'mugs', pieceCount: 2 },
  ]);
});

test('a tag can change its own case', async () => {
  const { id } = await createTag('mugs');

  await saveCatalogItem(context, { ...NO_DETAILS, kind: 'tags', id, name: 'Mugs' });

  expect(await listCatalogItems(context.database, 'tags')).toEqual([{ id, name: 'Mugs' }]);
});

test('a clay body cannot take the name of another', async () => {
  await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });

  await expect(
    saveCatalogItem(context, { ...NO_DETAILS, kind: 'clayBodies', name: 'porcelain' }),
  ).rejects.toMatchObject({ code: 'NAME_TAKEN' });
});

test('a new clay body keeps its cone range and notes', async () => {
  const values = { name: 'Earthenware', coneRange: '06-04', notes: 'Shrinks 8%' };

  await saveCatalogItem(context, { ...values, kind: 'clayBodies' });

  expect(await listCatalogEntries(context, 'clayBodies')).toMatchObject([values]);
});

test('usage counts leave out drafts', async () => {
  const draftId = await insertPiece(context, { isDraft: 1, serialNumber: null });
  await createTag('mugs', [await insertPiece(context), draftId]);

  expect(await listCatalogEntries(context, 'tags')).toMatchObject([{ pieceCount: 1 }]);
});

test('deleting a location keeps its pieces', async () => {
  const { id } = await createCatalogItem(context, { kind: 'locations', name: 'Shelf A' });
  await insertPiece(context, { locationId: id });

  await deleteCatalogItem(context, { kind: 'locations', id });

  expect(await countRows(context.database, sql`pieces WHERE locationId IS NULL`)).toBe(1);
});
