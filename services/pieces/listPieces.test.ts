import { insertDraftRow } from '../../test/builders/drafts';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { createTestContext, type TestContext } from '../../test/testContext';
import { PAGE_SIZE } from '../page';
import { countPieces, listPieces, listUnsoldPieceIds } from './listPieces';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('lists every piece once across pages, newest first', async () => {
  const pieceIds = await insertBatch(context, PAGE_SIZE + 3);

  const firstPage = await listPieces(context.database, {}, null);
  const lastPage = await listPieces(context.database, {}, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(piece => piece.id)).toEqual(
    pieceIds.reverse(),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('a piece added between two pages does not shift the second', async () => {
  const [oldestId] = await insertBatch(context, PAGE_SIZE + 1);
  const firstPage = await listPieces(context.database, {}, null);
  await insertPiece(context);

  const lastPage = await listPieces(context.database, {}, firstPage.nextCursor);

  expect(lastPage.items).toMatchObject([{ id: oldestId }]);
});

test('counts the saved pieces that match', async () => {
  await insertBatch(context, 3, { name: 'Mug' });
  await insertPiece(context, { name: 'Jar' });
  await insertDraftRow(context);

  expect(await countPieces(context.database, { searchText: 'mug' })).toBe(3);
});

test.each([3, PAGE_SIZE, PAGE_SIZE + 3])(
  'the first page of a search counts all %i matches',
  async matchCount => {
    await insertPiece(context, { name: 'Jar' });
    await insertBatch(context, matchCount, { name: 'Mug' });

    const page = await listPieces(context.database, { searchText: 'mug' }, null);

    expect(page.totalCount).toBe(matchCount);
  },
);

test('leaves pieces with a sale out of the unsold ids', async () => {
  const soldId = await insertPiece(context);
  const unsoldId = await insertPiece(context);
  await insertSales(context, [{ pieceId: soldId }]);

  expect(await listUnsoldPieceIds(context.database, [soldId, unsoldId])).toEqual([unsoldId]);
});
