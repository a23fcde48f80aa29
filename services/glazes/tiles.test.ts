import sql from 'sql-template-tag';
import { insertFiring } from '../../test/builders/firings';
import { buildRecipe, insertRecipe, insertTile } from '../../test/builders/glazes';
import { createTestContext } from '../../test/testContext';
import { createCatalogItem } from '../catalog/catalogItems';
import { PAGE_SIZE } from '../page';
import { importPhotoFile } from '../photos/importPhotos';
import { getPhotoPath } from '../photos/photoPaths';
import { listRecipes } from './listRecipes';
import { createRecipeVersion } from './saveRecipe';
import { deleteTile, getNextTileCode, rateTile, saveTile } from './saveTile';
import { findBestTile, getTile, listTiles, type TileFilter } from './tileQueries';

let context: Awaited<ReturnType<typeof createTestContext>>;
let recipeId: string;
let versionId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ recipeId, versionId } = await insertRecipe(context));
});

function importPhoto() {
  return importPhotoFile(context, context.device.photoPicker.writeImage());
}

function hasPhotoFile(fileName: string) {
  return context.device.files.exists(getPhotoPath(context.platform.fileStore, fileName));
}

async function listTileIds(filter: TileFilter) {
  return (await listTiles(context.database, filter, null)).items.map(tile => tile.id);
}

describe('tile codes', () => {
  test('a blank code becomes the next in the sequence', async () => {
    await insertTile(context, versionId);

    const tileId = await insertTile(context, versionId);

    expect((await getTile(context.database, tileId)).tileCode).toBe('T2');
  });

  test('the sequence continues after a typed code', async () => {
    await insertTile(context, versionId, { tileCode: 't17' });

    expect(await getNextTileCode(context.database)).toBe('T18');
  });

  test('the code of a deleted tile is not suggested again', async () => {
    await deleteTile(context, await insertTile(context, versionId));

    expect(await getNextTileCode(context.database)).toBe('T2');
  });
});

describe('saving', () => {
  test('a tile needs a glaze', async () => {
    await expect(insertTile(context, '')).rejects.toMatchObject({ code: 'TILE_VERSION_REQUIRED' });
  });

  test.each([0, 6, 3.5])('the rating %d is refused', async rating => {
    const tileId = await insertTile(context, versionId);

    await expect(rateTile(context, { tileId, rating })).rejects.toMatchObject({
      code: 'TILE_RATING_OUT_OF_RANGE',
    });
  });

  test('an edit keeps the file of a photo that stays', async () => {
    const photo = await importPhoto();
    const tileId = await insertTile(context, versionId, { photos: [photo] });
    const tile = await getTile(context.database, tileId);

    await saveTile(context, { tileId, values: { ...tile, result: 'Crawled' } });

    expect(hasPhotoFile(photo.fileName)).toBe(true);
  });

  test('deleting a tile removes its photo file', async () => {
    const photo = await importPhoto();

    await deleteTile(context, await insertTile(context, versionId, { photos: [photo] }));

    expect(hasPhotoFile(photo.fileName)).toBe(false);
  });

  test('a tile outlives its clay body', async () => {
    const clayBody = await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });
    const tileId = await insertTile(context, versionId, { clayBodyId: clayBody.id });

    await context.database.execute(sql`DELETE FROM clayBodies`);

    expect((await getTile(context.database, tileId)).clayBodyName).toBeNull();
  });
});

describe('listing', () => {
  test('minRating 4 leaves out lower and unrated tiles', async () => {
    await insertTile(context, versionId, { rating: null });
    await insertTile(context, versionId, { rating: 3 });
    const ratedFourId = await insertTile(context, versionId, { rating: 4 });
    const ratedFiveId = await insertTile(context, versionId, { rating: 5 });

    expect(await listTileIds({ minRating: 4 })).toEqual([ratedFiveId, ratedFourId]);
  });

  test('the recipe filter matches every version of that recipe', async () => {
    const secondVersion = await createRecipeVersion(context, { recipeId, values: buildRecipe() });
    const firstTileId = await insertTile(context, versionId);
    const secondTileId = await insertTile(context, secondVersion.versionId);
    await insertTile(context, (await insertRecipe(context, { name: 'Shino' })).versionId);

    expect(await listTileIds({ recipeId })).toEqual([secondTileId, firstTileId]);
  });

  test('the clay filter matches that clay body only', async () => {
    const clayBody = await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });
    const tileId = await insertTile(context, versionId, { clayBodyId: clayBody.id });
    await insertTile(context, versionId);

    expect(await listTileIds({ clayBodyId: clayBody.id })).toEqual([tileId]);
  });

  test('the firing filter matches that firing only', async () => {
    const firingId = await insertFiring(context);
    const tileId = await insertTile(context, versionId, { firingId });
    await insertTile(context, versionId);

    expect(await listTileIds({ firingId })).toEqual([tileId]);
  });

  test('pages lose no tile that shares its creation time with another', async () => {
    const tileIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++)
      tileIds.push(await insertTile(context, versionId));

    const firstPage = await listTiles(context.database, {}, null);
    const lastPage = await listTiles(context.database, {}, firstPage.nextCursor);

    expect([...firstPage.items, ...lastPage.items].map(tile => tile.id)).toEqual(tileIds.reverse());
  });
});

describe('the best tile', () => {
  async function insertRatedTiles() {
    const bestPhoto = await importPhoto();
    await insertTile(context, versionId, { rating: 4, photos: [bestPhoto] });
    await insertTile(context, versionId, { rating: 2, photos: [await importPhoto()] });
    await insertTile(context, versionId, { rating: null, photos: [await importPhoto()] });
    await insertTile(context, versionId, { rating: 5 });
    return bestPhoto.fileName;
  }

  test('of a recipe is the highest rated that has a photo', async () => {
    const coverFileName = await insertRatedTiles();

    expect(await listRecipes(context.database)).toMatchObject([{ coverFileName }]);
  });

  test('of a version is the highest rated that has a photo', async () => {
    const coverFileName = await insertRatedTiles();

    expect(await findBestTile(context.database, versionId)).toMatchObject({ coverFileName });
  });
});
