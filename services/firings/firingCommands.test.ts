import { buildFiring, insertFiring } from '../../test/builders/firings';
import { getStageName, insertPiece, listJournalRows } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { deleteFiring, linkPieceToFiring, updateFiring } from './firingCommands';
import { listFiringPieceIds } from './firingPieces';
import { getFiring, listFirings } from './listFirings';
import { unloadFiring } from './unloadFiring';

let context;
let pieceId;

beforeEach(async () => {
  context = await createTestContext();
  pieceId = await insertPiece(context, { name: 'Jug', stageName: 'Dry' });
});

test('loading a piece writes its journal entry', async () => {
  await insertFiring(context, { pieceIds: [pieceId] });

  expect(await listJournalRows(context, pieceId)).toMatchObject([
    { kind: 'firing', text: 'Bisque firing, cone 06', occurredAt: Date.now() },
  ]);
});

test('a past firing is journaled on its own day', async () => {
  await insertFiring(context, { date: '2026-02-01', pieceIds: [pieceId] });

  expect(await listJournalRows(context, pieceId)).toMatchObject([
    { occurredAt: Date.parse('2026-02-01T12:00Z') },
  ]);
});

test('an unrecognized cone is kept as typed', async () => {
  const firingId = await insertFiring(context, { cone: ' until it glows ' });

  expect((await getFiring(context.database, firingId)).cone).toBe('until it glows');
});

test('a piece in another loaded firing is refused, and nothing is saved', async () => {
  await insertFiring(context, { pieceIds: [pieceId] });

  await expect(insertFiring(context, { pieceIds: [pieceId] })).rejects.toMatchObject({
    code: 'PIECE_IN_OTHER_FIRING',
    details: { pieceName: 'Jug' },
  });
  expect((await listFirings(context.database, null)).items).toHaveLength(1);
});

test('drafts, deleted pieces and repeated ids are not loaded', async () => {
  const draftId = await insertPiece(context, { isDraft: 1, serialNumber: null });

  const firingId = await insertFiring(context, {
    pieceIds: [pieceId, pieceId, draftId, 'deleted'],
  });

  expect(await listFiringPieceIds(context.database, firingId)).toEqual([pieceId]);
});

describe('a loaded firing', () => {
  let firingId;

  beforeEach(async () => {
    firingId = await insertFiring(context, { pieceIds: [pieceId] });
  });

  test('corrects the journal entry when its cone and date are edited', async () => {
    const input = buildFiring({ cone: '04', date: '2026-03-08', pieceIds: [pieceId] });

    await updateFiring(context, { ...input, firingId });

    expect(await listJournalRows(context, pieceId)).toMatchObject([
      { text: 'Bisque firing, cone 04', occurredAt: Date.parse('2026-03-08T12:00Z') },
    ]);
  });

  test('removes the journal entry of a piece that is taken out', async () => {
    await updateFiring(context, { ...buildFiring(), firingId });

    expect(await listJournalRows(context, pieceId)).toEqual([]);
  });

  test('leaves no journal entry when it is deleted', async () => {
    await deleteFiring(context, firingId);

    expect(await listJournalRows(context, pieceId)).toEqual([]);
  });

  test('refuses a second link to the same piece', async () => {
    await expect(linkPieceToFiring(context, { firingId, pieceId })).rejects.toMatchObject({
      code: 'PIECE_ALREADY_IN_FIRING',
    });
  });
});

describe('an unloaded firing', () => {
  let firingId;

  beforeEach(async () => {
    firingId = await insertFiring(context, { pieceIds: [pieceId] });
    const results = { [pieceId]: { outcome: 'failed', failureReason: 'Cracked' } };
    await unloadFiring(context, { firingId, results });
  });

  test('keeps its results when it is edited', async () => {
    await updateFiring(context, {
      ...buildFiring({ notes: 'Slow', pieceIds: [pieceId] }),
      firingId,
    });

    expect(await getFiring(context.database, firingId)).toMatchObject({
      notes: 'Slow',
      failedCount: 1,
    });
  });

  test('keeps the journal of its pieces when it is deleted', async () => {
    await deleteFiring(context, firingId);

    expect(await listJournalRows(context, pieceId)).toMatchObject([
      { kind: 'firing' },
      { toStage: 'Failed' },
    ]);
  });

  test('takes a forgotten piece without moving it', async () => {
    const forgottenId = await insertPiece(context, { stageName: 'Finished' });

    await linkPieceToFiring(context, { firingId, pieceId: forgottenId });

    expect((await getFiring(context.database, firingId)).pieceCount).toBe(2);
    expect(await getStageName(context, forgottenId)).toBe('Finished');
  });
});

test('pages list every firing once, latest date first', async () => {
  const latestId = await insertFiring(context, { date: '2026-04-01' });
  for (let index = 0; index < 44; index++) await insertFiring(context);

  const firstPage = await listFirings(context.database, null);
  const secondPage = await listFirings(context.database, firstPage.nextCursor);

  const ids = [...firstPage.items, ...secondPage.items].map(firing => firing.id);
  expect([ids[0], ids.length, new Set(ids).size]).toEqual([latestId, 45, 45]);
});
