import { insertDraftRow } from '../../test/builders/drafts';
import { insertPendingStock, listStockOutcomes } from '../../test/builders/markets';
import {
  getPieceRow,
  getStageId,
  getStageName,
  insertBatch,
  insertPiece,
  listJournalRows,
  moveToStageNamed,
} from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext, type TestContext } from '../../test/testContext';
import { TEST_START_TIME } from '../../test/time';
import { movePieces } from './stageMoves';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('moves a piece and restarts its time in stage', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Wet', stageChangedAt: 1 });

  await moveToStageNamed(context, [pieceId], 'Dry');

  expect(await getPieceRow(context, pieceId)).toMatchObject({
    stageId: await getStageId(context, 'Dry'),
    stageChangedAt: Number(TEST_START_TIME),
  });
});

test('journals each piece with the stage that it came from', async () => {
  const wetId = await insertPiece(context, { stageName: 'Wet' });
  const dryId = await insertPiece(context, { stageName: 'Dry' });

  await moveToStageNamed(context, [wetId, dryId], 'Bisqued');

  expect(await listJournalRows(context, wetId)).toMatchObject([
    { kind: 'stage', fromStage: 'Wet', toStage: 'Bisqued' },
  ]);
  expect(await listJournalRows(context, dryId)).toMatchObject([{ fromStage: 'Dry' }]);
});

test('stores journalText in the entry', async () => {
  const pieceId = await insertPiece(context);
  const stageId = await getStageId(context, 'Failed');

  await movePieces(context, { pieceIds: [pieceId], stageId, journalText: 'S crack' });

  expect(await listJournalRows(context, pieceId)).toMatchObject([{ text: 'S crack' }]);
});

test('moves a piece once if its id is repeated', async () => {
  const pieceId = await insertPiece(context);

  await moveToStageNamed(context, [pieceId, pieceId], 'Wet');

  expect(await listJournalRows(context, pieceId)).toHaveLength(1);
});

test('skips a piece that is already in the stage, a draft and a deleted piece', async () => {
  const pieceIds = [
    await insertPiece(context, { stageName: 'Dry' }),
    await insertDraftRow(context),
    'deleted',
  ];

  const move = await moveToStageNamed(context, pieceIds, 'Dry');

  expect(move.movedPieces).toEqual([]);
});

test('refuses a stage that does not exist', async () => {
  const pieceIds = [await insertPiece(context)];

  await expect(movePieces(context, { pieceIds, stageId: 'deleted' })).rejects.toMatchObject({
    code: 'RECORD_NOT_FOUND',
  });
});

test('moves nothing if one piece has a sale, and names that piece', async () => {
  const unsoldId = await insertPiece(context, { stageName: 'Finished' });
  const soldId = await insertPiece(context, { name: 'Moon jar', stageName: 'Sold' });
  await insertSales(context, [{ pieceId: soldId }]);

  await expect(moveToStageNamed(context, [unsoldId, soldId], 'Failed')).rejects.toMatchObject({
    code: 'PIECE_HAS_SALE',
    details: { pieceName: 'Moon jar' },
  });
  expect(await getStageName(context, unsoldId)).toBe('Finished');
});

test('lets a piece with no sale leave a sold stage', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Sold' });

  await moveToStageNamed(context, [pieceId], 'Finished');

  expect(await getStageName(context, pieceId)).toBe('Finished');
});

test('returns pending stock that stops being finished', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Finished' });
  const eventId = await insertPendingStock(context, pieceId);

  await moveToStageNamed(context, [pieceId], 'Failed');

  expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
});

test('keeps the stage if the journal entry cannot be written', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Wet' });
  context.platform.appProcess.failCalls(call =>
    String(call.args[0]).includes('INSERT INTO journalEntries'),
  );

  await expect(moveToStageNamed(context, [pieceId], 'Dry')).rejects.toThrow();

  expect(await getStageName(context, pieceId)).toBe('Wet');
});

test('moves 500 pieces with as many statements as one', async () => {
  const singleIds = await insertBatch(context, 1);
  const batchIds = await insertBatch(context, 500);

  const singleStatements = await recordStatements(context, () =>
    moveToStageNamed(context, singleIds, 'Wet'),
  );
  const batchStatements = await recordStatements(context, () =>
    moveToStageNamed(context, batchIds, 'Wet'),
  );

  expect(batchStatements).toEqual(singleStatements);
});
