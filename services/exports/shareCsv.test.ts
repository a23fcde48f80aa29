import { parseSharedCsv } from '../../test/builders/exports';
import { insertRecipe } from '../../test/builders/glazes';
import { insertEvent } from '../../test/builders/markets';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { createTestPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { createCatalogItem, type CatalogKind } from '../catalog/catalogItems';
import { createPieces } from '../pieces/createPieces';
import { shareInventoryCsv, shareSalesCsv } from './shareCsv';

describe('shareInventoryCsv', () => {
  test('writes every column of a piece', async () => {
    const context = await createTestContext();
    const createId = async (kind: CatalogKind, name: string) =>
      (await createCatalogItem(context, { kind, name })).id;
    const recipes = [await insertRecipe(context), await insertRecipe(context, { name: 'Shino' })];
    await createPieces(context, {
      name: 'Mug',
      price: '38',
      clayBodyId: await createId('clayBodies', 'Porcelain'),
      locationId: await createId('locations', 'Shelf A'),
      tagIds: [await createId('tags', 'seconds'), await createId('tags', 'mugs')],
      glazeLayers: recipes.map(({ versionId }) => ({
        recipeVersionId: versionId,
        applicationNotes: '',
      })),
    });

    await shareInventoryCsv(context);

    expect(context.device.shareSheet.sharedFiles[0]?.text).toBe(
      '\uFEFFid,name,stage,clay,glazes,location,price,tags\r\n' +
        '1,Mug,Idea,Porcelain,Tenmoku v1 + Shino v1,Shelf A,38.00,"mugs, seconds"\r\n',
    );
  });

  test('tells a missing price from a price of zero', async () => {
    const context = await createTestContext();
    await insertPiece(context, { price: null });
    await insertPiece(context, { price: 0 });

    await shareInventoryCsv(context);

    expect(parseSharedCsv(context.device).map(row => row.price)).toEqual(['', '0.00']);
  });

  test('leaves out drafts', async () => {
    const context = await createTestContext();
    await insertPiece(context, { name: 'Saved' });
    await insertPiece(context, { name: 'Draft', isDraft: 1, serialNumber: null });

    await shareInventoryCsv(context);

    expect(parseSharedCsv(context.device).map(row => row.name)).toEqual(['Saved']);
  });

  test('runs two statements for 500 pieces', async () => {
    const context = await createTestContext();
    await insertBatch(context, 500);

    const statements = await recordStatements(context, () => shareInventoryCsv(context));

    expect(statements).toHaveLength(2);
  });
});

describe('shareSalesCsv', () => {
  test('writes every column of each sale, earliest first', async () => {
    const context = await createTestContext();
    const eventId = await insertEvent(context, { name: '=Fair' });
    await insertSales(context, [
      { eventId, method: 'card', price: 123450 },
      { localDate: '2026-01-31', description: 'Bowl' },
    ]);

    await shareSalesCsv(context, {});

    expect(context.device.shareSheet.sharedFiles[0]?.text).toBe(
      '\uFEFFdate,event,description,method,price\r\n' +
        '2026-01-31,,Bowl,cash,38.00\r\n' +
        `2026-03-10,"'=Fair",Mug,card,1234.50\r\n`,
    );
  });

  test('names the file after its content and the day', async () => {
    const context = await createTestContext();

    await shareSalesCsv(context, {});

    expect(context.device.shareSheet.sharedFiles).toMatchObject([
      { name: 'Wareboard sales 2026-03-10.csv', mimeType: 'text/csv' },
    ]);
  });

  test.each([
    ['EUR', '38.00'],
    ['JPY', '3800'],
    ['KWD', '3.800'],
  ])(
    'writes 3800 minor units of %s as %s on a decimal-comma device',
    async (currencyCode, price) => {
      const locale = { ...TEST_LOCALE, currencyCode, decimalSeparator: ',' as const };
      const context = await createTestContext(createTestPlatform({ locale }));
      await insertSales(context, [{ price: 3800 }]);

      await shareSalesCsv(context, {});

      expect(parseSharedCsv(context.device)).toMatchObject([{ price }]);
    },
  );
});
