import sql from 'sql-template-tag';
import { insertCatalogItem } from '../../test/builders/catalog';
import { insertDraftRow } from '../../test/builders/drafts';
import { insertPieceGlazes, insertRecipe } from '../../test/builders/glazes';
import { insertBatch, insertPiece, moveToStageNamed } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';

import { editPieces } from '../selection/editPieces';
import { BATCHES_PER_PAGE, listPieceGroupPage, listPieceGroups } from './pieceGroups';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const EVERY_PIECE = sql`1`;

async function listGroupedIds(condition = EVERY_PIECE) {
  return (await listPieceGroups(context.database, condition)).map(group => group.pieceIds);
}

test('shows a batch as one group, in serial number order', async () => {
  const pieceIds = await insertBatch(context, 3, { name: 'Mug', price: 3200 });

  expect(await listPieceGroups(context.database, EVERY_PIECE)).toMatchObject([
    { id: pieceIds[0], pieceIds, serialNumbers: [1, 2, 3], name: 'Mug', price: 3200 },
  ]);
});

test('keeps identical pieces of different batches apart, newest first', async () => {
  const batchIds = await insertBatch(context, 2);
  const pieceId = await insertPiece(context);

  expect(await listGroupedIds()).toEqual([[pieceId], batchIds]);
});

test('leaves out drafts', async () => {
  await insertDraftRow(context);

  expect(await listGroupedIds()).toEqual([]);
});

test('holds only the pieces that meet the condition', async () => {
  const pieceIds = await insertBatch(context, 3);

  expect(await listGroupedIds(sql`serialNumber = 1 OR serialNumber = 3`)).toEqual([
    [pieceIds[0], pieceIds[2]],
  ]);
});

describe('a piece leaves its batch’s group', () => {
  let changedIds: string[];
  let otherIds: string[];

  beforeEach(async () => {
    const pieceIds = await insertBatch(context, 3);
    changedIds = pieceIds.slice(0, 1);
    otherIds = pieceIds.slice(1);
  });

  test('in another stage', async () => {
    await moveToStageNamed(context, changedIds, 'Wet');

    expect(await listGroupedIds()).toEqual([changedIds, otherIds]);
  });

  test('with another price', async () => {
    await editPieces(context, { pieceIds: changedIds, edit: { field: 'price', value: 0 } });

    expect(await listGroupedIds()).toEqual([changedIds, otherIds]);
  });

  test('in another location', async () => {
    const value = await insertCatalogItem(context, 'locations', 'Gallery');
    await editPieces(context, { pieceIds: changedIds, edit: { field: 'locationId', value } });

    expect(await listGroupedIds()).toEqual([changedIds, otherIds]);
  });

  test('with its glazes in another order', async () => {
    const tenmoku = await insertRecipe(context);
    const shino = await insertRecipe(context, { name: 'Shino' });
    await insertPieceGlazes(context, changedIds, [tenmoku.versionId, shino.versionId]);
    await insertPieceGlazes(context, otherIds, [shino.versionId, tenmoku.versionId]);

    expect(await listGroupedIds()).toEqual([changedIds, otherIds]);
  });
});

test('pieces that rejoin a group count from the earliest arrival', async () => {
  const pieceIds = await insertBatch(context, 2, { stageName: 'Wet', stageChangedAt: 5 });
  await moveToStageNamed(context, pieceIds.slice(1), 'Dry');
  await moveToStageNamed(context, pieceIds.slice(1), 'Wet');

  expect(await listPieceGroups(context.database, EVERY_PIECE)).toMatchObject([
    { pieceIds, stageChangedAt: 5 },
  ]);
});

test('a page never splits a batch, and the next page continues after it', async () => {
  const oldestId = await insertPiece(context);
  const batchIds = await insertBatch(context, 500);
  for (let count = 1; count < BATCHES_PER_PAGE; count++) await insertPiece(context);

  const firstPage = await listPieceGroupPage(context.database, EVERY_PIECE, null);
  const lastPage = await listPieceGroupPage(context.database, EVERY_PIECE, firstPage.nextCursor);

  expect(firstPage.items.at(-1)?.pieceIds).toEqual(batchIds);
  expect(lastPage).toMatchObject({ items: [{ id: oldestId }], nextCursor: null });
});
