import { insertCatalogItem, tagPieces } from '../../test/builders/catalog';
import { insertDraftRow } from '../../test/builders/drafts';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { getStageId, insertPiece } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { listPieceIds } from './listPieces';
import type { PieceFilter } from './pieceFilter';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function listMatches(filter: PieceFilter) {
  return listPieceIds(context.database, filter);
}

describe('search', () => {
  beforeEach(async () => {
    await insertPiece(context, { name: 'Plate' });
  });

  test.each([
    ['in any letter case', 'Moon JAR', 'MOON jar'],
    ['without its accents', 'Céladon bowl', 'celadon'],
    ['with accents that it lacks', 'Celadon bowl', 'CÉLADON'],
    ['in another alphabet and case', 'Чашка', 'чашка'],
    ['by words in any order', 'Tall blue mug', '  mug   tall '],
    ['by part of a word', 'Teapot', 'pot'],
    ['by a percent sign as text', '10% iron', '%'],
    ['by an underscore as text', 'test_b', '_'],
    ['by a straight apostrophe', 'Ana’s mug', "ana's"],
    ['by text that looks like SQL', `"; DROP TABLE pieces`, '"; drop'],
  ])('finds a name %s', async (_description, name, searchText) => {
    const pieceId = await insertPiece(context, { name });

    expect(await listMatches({ searchText })).toEqual([pieceId]);
  });

  test.each(['*', '?', '[m]', '['])('treats the wildcard %s as text', async searchText => {
    const pieceId = await insertPiece(context, { name: `Jar ${searchText}` });
    await insertPiece(context, { name: 'Mug' });

    expect(await listMatches({ searchText })).toEqual([pieceId]);
  });

  test.each(['77', '#77', 'No. 77', 'no.77'])(
    'finds a serial number typed as %s',
    async searchText => {
      const pieceId = await insertPiece(context, { serialNumber: 77 });
      await insertPiece(context, { serialNumber: 770 });

      expect(await listMatches({ searchText })).toEqual([pieceId]);
    },
  );

  test('finds words spread over the name, the notes and a tag', async () => {
    const pieceId = await insertPiece(context, { name: 'Mug', notes: 'Pulled handle' });
    await tagPieces(context, [pieceId], 'Émail');

    expect(await listMatches({ searchText: 'email handle mug' })).toEqual([pieceId]);
  });

  test('finds one letter in a tag', async () => {
    const pieceId = await insertPiece(context, { name: 'Mug' });
    await tagPieces(context, [pieceId], 'Gift');

    expect(await listMatches({ searchText: 'f' })).toEqual([pieceId]);
  });

  test('requires every word', async () => {
    await insertPiece(context, { name: 'Tall mug' });

    expect(await listMatches({ searchText: 'tall jar' })).toEqual([]);
  });

  test('matches everything if it is blank', async () => {
    expect(await listMatches({ searchText: '   ' })).toHaveLength(1);
  });

  test('accepts as many words as the search field holds', async () => {
    expect(await listMatches({ searchText: 'a '.repeat(100) })).toHaveLength(1);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await insertPiece(context, { name: 'Plate' });
  });

  test('by stage', async () => {
    const pieceId = await insertPiece(context, { stageName: 'Dry' });

    expect(await listMatches({ stageId: await getStageId(context, 'Dry') })).toEqual([pieceId]);
  });

  test('by tag', async () => {
    const pieceId = await insertPiece(context);
    const tagId = await tagPieces(context, [pieceId], 'mugs');
    await tagPieces(context, [await insertPiece(context)], 'seconds');

    expect(await listMatches({ tagId })).toEqual([pieceId]);
  });

  test('by clay body', async () => {
    const clayBodyId = await insertCatalogItem(context, 'clayBodies', 'Porcelain');
    const pieceId = await insertPiece(context, { clayBodyId });

    expect(await listMatches({ clayBodyId })).toEqual([pieceId]);
  });

  test('by location', async () => {
    const locationId = await insertCatalogItem(context, 'locations', 'Shelf A');
    const pieceId = await insertPiece(context, { locationId });

    expect(await listMatches({ locationId })).toEqual([pieceId]);
  });

  test('by glaze, listing a piece with two coats of it once', async () => {
    const { recipeId, versionId } = await insertRecipe(context);
    const shino = await insertRecipe(context, { name: 'Shino' });
    const pieceId = await insertPiece(context);
    await insertPieceGlazes(context, [pieceId], [versionId, versionId]);
    await insertPieceGlazes(context, [await insertPiece(context)], [shino.versionId]);

    expect(await listMatches({ recipeId })).toEqual([pieceId]);
  });

  test('apply together with the search', async () => {
    const pieceId = await insertPiece(context, { name: 'Mug', stageName: 'Dry' });
    await insertPiece(context, { name: 'Mug', stageName: 'Wet' });
    await insertPiece(context, { name: 'Jar', stageName: 'Dry' });

    const stageId = await getStageId(context, 'Dry');
    expect(await listMatches({ stageId, searchText: 'mug' })).toEqual([pieceId]);
  });
});

test('never matches a draft', async () => {
  await insertDraftRow(context);

  expect(await listMatches({})).toEqual([]);
});
