import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { closeUncountedEvent, insertEvent } from '../../test/builders/markets';
import { insertPiece } from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { createTestContext, type TestContext } from '../../test/testContext';
import { createCatalogItem } from '../catalog/catalogItems';
import { PAGE_SIZE } from '../page';
import { listBestSellers } from './bestSellers';
import { listSalesPage } from './listSalesPage';
import { getSalesSummary } from './salesSummary';

const FEBRUARY = { startDate: '2026-02-01', endDate: '2026-02-28' };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('getSalesSummary', () => {
  test('totals each month, with a gap for a month that has no sale', async () => {
    await insertSales(context, [
      { localDate: '2026-01-01', price: 100 },
      { localDate: '2026-01-31', price: 200 },
      { localDate: '2026-03-01', price: 400 },
    ]);

    expect((await getSalesSummary(context.database, {})).months).toEqual([
      { startDate: '2026-01-01', saleCount: 2, revenue: 300 },
      { startDate: '2026-02-01', saleCount: 0, revenue: 0 },
      { startDate: '2026-03-01', saleCount: 1, revenue: 400 },
    ]);
  });

  test('a date range includes its first and last days only', async () => {
    const localDates = ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01'];
    await insertSales(
      context,
      localDates.map((localDate, index) => ({ localDate, price: 10 ** index })),
    );

    const summary = await getSalesSummary(context.database, { dateRange: FEBRUARY });

    expect(summary).toMatchObject({ saleCount: 2, revenue: 110 });
  });

  test('ranks events by revenue, including the sales with no event', async () => {
    const eventId = await insertEvent(context);
    await insertSales(context, [{ eventId, price: 100 }, { eventId, price: 200 }, { price: 900 }]);

    expect((await getSalesSummary(context.database, {})).events).toMatchObject([
      { name: null, saleCount: 1, revenue: 900 },
      { name: 'Spring Fair', saleCount: 2, revenue: 300 },
    ]);
  });

  test('an eventId matches only that event', async () => {
    const eventId = await insertEvent(context);
    await insertSales(context, [{ eventId, price: 100 }, { price: 900 }]);

    expect((await getSalesSummary(context.database, { eventId })).revenue).toBe(100);
  });

  test('a null eventId matches only the sales with no event', async () => {
    await insertSales(context, [
      { eventId: await insertEvent(context), price: 100 },
      { price: 900 },
    ]);

    expect((await getSalesSummary(context.database, { eventId: null })).revenue).toBe(900);
  });

  test('counts the fee of an event that sold nothing, but not of a planned one', async () => {
    await closeUncountedEvent(context, await insertEvent(context, { stallFee: '40' }));
    await insertEvent(context, { stallFee: '75' });

    expect((await getSalesSummary(context.database, {})).stallFees).toBe(4000);
  });

  test('leaves out the fee of an event that began before the range', async () => {
    const values = { date: '2026-01-31', endDate: '2026-02-01', stallFee: '40' };
    await closeUncountedEvent(context, await insertEvent(context, values));

    expect((await getSalesSummary(context.database, { dateRange: FEBRUARY })).stallFees).toBe(0);
  });
});

describe('listSalesPage', () => {
  test('lists the latest day first, whatever the order of entry', async () => {
    await insertSales(context, [{ localDate: '2026-03-01' }, { localDate: '2026-02-01' }]);

    const { items } = await listSalesPage(context.database, {}, null);

    expect(items.map(sale => sale.localDate)).toEqual(['2026-03-01', '2026-02-01']);
  });

  test('a page break inside one basket loses and repeats no sale', async () => {
    const prices = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => index);
    await insertSales(
      context,
      prices.map(price => ({ price })),
    );

    const firstPage = await listSalesPage(context.database, {}, null);
    const lastPage = await listSalesPage(context.database, {}, firstPage.nextCursor);

    const sales = [...firstPage.items, ...lastPage.items];
    expect(sales.map(sale => sale.price)).toEqual(prices.reverse());
  });
});

describe('listBestSellers', () => {
  async function sellGlazedPiece(versionIds: string[], localDate = '2026-03-10') {
    const pieceId = await insertPiece(context);
    await insertPieceGlazes(context, [pieceId], versionIds);
    await insertSales(context, [{ pieceId, price: 1000, localDate }]);
  }

  test('ranks each glaze of a layered piece by pieces sold', async () => {
    const tenmoku = await insertRecipe(context);
    const shino = await insertRecipe(context, { name: 'Shino' });
    await sellGlazedPiece([shino.versionId, tenmoku.versionId]);
    await sellGlazedPiece([tenmoku.versionId]);
    await sellGlazedPiece([tenmoku.versionId]);

    expect(await listBestSellers(context.database, 'glazes', {})).toMatchObject([
      { name: 'Tenmoku', saleCount: 3, revenue: 3000 },
      { name: 'Shino', saleCount: 1, revenue: 1000 },
    ]);
  });

  test('counts a piece once for two layers of one glaze', async () => {
    const { versionId } = await insertRecipe(context);
    await sellGlazedPiece([versionId, versionId]);

    expect(await listBestSellers(context.database, 'glazes', {})).toMatchObject([
      { saleCount: 1, revenue: 1000 },
    ]);
  });

  test('leaves out sales that the filter excludes', async () => {
    await sellGlazedPiece([(await insertRecipe(context)).versionId], '2026-03-01');

    expect(await listBestSellers(context.database, 'glazes', { dateRange: FEBRUARY })).toEqual([]);
  });

  test('totals a clay body at the sale price, and skips pieces with none', async () => {
    const clay = await createCatalogItem(context, { kind: 'clayBodies', name: 'Porcelain' });
    await insertSales(context, [
      { pieceId: await insertPiece(context, { clayBodyId: clay.id, price: 3800 }), price: 3000 },
      { pieceId: await insertPiece(context) },
    ]);

    expect(await listBestSellers(context.database, 'clays', {})).toMatchObject([
      { name: 'Porcelain', saleCount: 1, revenue: 3000 },
    ]);
  });
});
