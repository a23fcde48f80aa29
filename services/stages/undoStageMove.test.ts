import sql from 'sql-template-tag';
import { insertPendingStock, listStockOutcomes } from '../../test/builders/markets';
import {
  getPieceRow,
  getStageName,
  insertPiece,
  listJournalRows,
  moveToStageNamed,
} from '../../test/builders/pieces';
import { insertSales } from '../../test/builders/sales';
import { createTestContext, type TestContext } from '../../test/testContext';
import { deletePieces } from '../pieces/deletePieces';
import { undoStageMove } from './undoStageMove';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('returns each piece to its own stage', async () => {
  const wetId = await insertPiece(context, { stageName: 'Wet' });
  const dryId = await insertPiece(context, { stageName: 'Dry' });
  const move = await moveToStageNamed(context, [wetId, dryId], 'Bisqued');

  await undoStageMove(context, move);

  expect(await getStageName(context, wetId)).toBe('Wet');
  expect(await getStageName(context, dryId)).toBe('Dry');
});

test('restores the time in stage', async () => {
  const pieceId = await insertPiece(context, { stageChangedAt: 1_700_000_000_000 });
  const move = await moveToStageNamed(context, [pieceId], 'Wet');

  await undoStageMove(context, move);

  expect((await getPieceRow(context, pieceId)).stageChangedAt).toBe(1_700_000_000_000);
});

test('deletes the journal entry of that move only', async () => {
  const pieceId = await insertPiece(context);
  await moveToStageNamed(context, [pieceId], 'Wet');
  const move = await moveToStageNamed(context, [pieceId], 'Dry');

  await undoStageMove(context, move);

  expect(await listJournalRows(context, pieceId)).toMatchObject([{ toStage: 'Wet' }]);
});

test('leaves a piece that has moved again, with its journal', async () => {
  const pieceId = await insertPiece(context);
  const move = await moveToStageNamed(context, [pieceId], 'Wet');
  await moveToStageNamed(context, [pieceId], 'Dry');

  await undoStageMove(context, move);

  expect(await getStageName(context, pieceId)).toBe('Dry');
  expect(await listJournalRows(context, pieceId)).toHaveLength(2);
});

test('leaves a piece whose sale has since been recorded', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Finished' });
  const move = await moveToStageNamed(context, [pieceId], 'Sold');
  await insertSales(context, [{ pieceId }]);

  await undoStageMove(context, move);

  expect(await getStageName(context, pieceId)).toBe('Sold');
});

test('leaves a piece whose previous stage has been deleted, and reverts the others', async () => {
  const ideaId = await insertPiece(context, { stageName: 'Idea' });
  const wetId = await insertPiece(context, { stageName: 'Wet' });
  const move = await moveToStageNamed(context, [ideaId, wetId], 'Dry');
  await context.database.execute(sql`DELETE FROM stages WHERE name = 'Idea'`);

  await undoStageMove(context, move);

  expect(await getStageName(context, ideaId)).toBe('Dry');
  expect(await getStageName(context, wetId)).toBe('Wet');
});

test('reverts the other pieces if one has been deleted', async () => {
  const deletedId = await insertPiece(context);
  const keptId = await insertPiece(context);
  const move = await moveToStageNamed(context, [deletedId, keptId], 'Wet');
  await deletePieces(context, [deletedId]);

  await undoStageMove(context, move);

  expect(await getStageName(context, keptId)).toBe('Idea');
});

test('returns stock that was added after the move made the piece finished', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Glazed' });
  const move = await moveToStageNamed(context, [pieceId], 'Finished');
  const eventId = await insertPendingStock(context, pieceId);

  await undoStageMove(context, move);

  expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
});

describe('after a move that returned pending stock', () => {
  async function failPendingStock() {
    const pieceId = await insertPiece(context, { stageName: 'Finished' });
    const eventId = await insertPendingStock(context, pieceId);
    return { pieceId, eventId, move: await moveToStageNamed(context, [pieceId], 'Failed') };
  }

  test('makes the stock pending again', async () => {
    const { eventId, move } = await failPendingStock();

    await undoStageMove(context, move);

    expect(await listStockOutcomes(context, eventId)).toEqual(['pending']);
  });

  test('does not change an event that has since closed', async () => {
    const { eventId, move } = await failPendingStock();
    await context.database.execute(sql`UPDATE marketEvents SET status = 'closed'`);

    await undoStageMove(context, move);

    expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
  });

  test('does not take the piece from an event that it has since joined', async () => {
    const { pieceId, eventId, move } = await failPendingStock();
    const laterEventId = await insertPendingStock(context, pieceId);

    await undoStageMove(context, move);

    expect(await listStockOutcomes(context, eventId)).toEqual(['returned']);
    expect(await listStockOutcomes(context, laterEventId)).toEqual(['pending']);
  });
});
