import { insertFiring } from '../../test/builders/firings';
import {
  getStageId,
  getStageName,
  insertBatch,
  insertPiece,
  listJournalRows,
} from '../../test/builders/pieces';
import { recordStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { movePieces } from '../stages/stageMoves';
import { getFiring } from './listFirings';
import { undoUnload, unloadFiring } from './unloadFiring';

const CRACKED = { outcome: 'failed', failureReason: 'Cracked' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function loadPiece(type, stageName) {
  const pieceId = await insertPiece(context, { stageName });
  return { pieceId, firingId: await insertFiring(context, { type, pieceIds: [pieceId] }) };
}

async function countUnloadStatements(pieceCount) {
  const pieceIds = await insertBatch(context, pieceCount, { stageName: 'Dry' });
  const firingId = await insertFiring(context, { pieceIds });
  const results = Object.fromEntries(
    pieceIds.slice(pieceCount / 2).map(id => [id, { outcome: 'failed', failureReason: id }]),
  );
  return (await recordStatements(context, () => unloadFiring(context, { firingId, results })))
    .length;
}

test.each([
  ['bisque', 'passed', 'Dry', 'Bisqued'],
  ['glaze', 'passed', 'Glazed', 'Finished'],
  ['glaze', 'passed', 'Bisqued', 'Finished'],
  ['other', 'passed', 'Glazed', 'Glazed'],
  ['glaze', 'refire', 'Glazed', 'Glazed'],
  ['bisque', 'failed', 'Dry', 'Failed'],
  ['other', 'failed', 'Finished', 'Failed'],
  ['bisque', 'passed', 'Glazed', 'Glazed'],
  ['bisque', 'passed', 'Finished', 'Finished'],
  ['glaze', 'passed', 'Failed', 'Failed'],
  ['glaze', 'passed', 'Sold', 'Sold'],
  ['glaze', 'failed', 'Sold', 'Sold'],
])(
  'type %s with outcome %s takes a piece from %s to %s',
  async (type, outcome, stageName, expected) => {
    const { firingId, pieceId } = await loadPiece(type, stageName);

    await unloadFiring(context, {
      firingId,
      results: { [pieceId]: { outcome, failureReason: null } },
    });

    expect(await getStageName(context, pieceId)).toBe(expected);
  },
);

test('only the marked pieces of a batch fail', async () => {
  const pieceIds = await insertBatch(context, 3, { stageName: 'Dry' });
  const firingId = await insertFiring(context, { pieceIds });

  await unloadFiring(context, { firingId, results: { [pieceIds[1]]: CRACKED } });

  const stageNames = await Promise.all(pieceIds.map(id => getStageName(context, id)));
  expect(stageNames).toEqual(['Bisqued', 'Failed', 'Bisqued']);
});

test('a loss is journaled with its reason', async () => {
  const { firingId, pieceId } = await loadPiece('bisque', 'Dry');

  await unloadFiring(context, { firingId, results: { [pieceId]: CRACKED } });

  expect(await listJournalRows(context, pieceId)).toMatchObject([
    { text: 'Bisque firing, cone 06. Lost' },
    { toStage: 'Failed', text: 'Cracked' },
  ]);
});

test('a refire is journaled although the piece does not move', async () => {
  const { firingId, pieceId } = await loadPiece('bisque', 'Dry');

  await unloadFiring(context, {
    firingId,
    results: { [pieceId]: { outcome: 'refire', failureReason: null } },
  });

  expect(await listJournalRows(context, pieceId)).toMatchObject([
    { text: 'Bisque firing, cone 06. Needs a refire' },
  ]);
});

test('a second unload is refused', async () => {
  const { firingId } = await loadPiece('bisque', 'Dry');
  await unloadFiring(context, { firingId, results: {} });

  await expect(unloadFiring(context, { firingId, results: {} })).rejects.toMatchObject({
    code: 'FIRING_ALREADY_UNLOADED',
  });
});

test('the number of statements does not depend on the load or on the reasons', async () => {
  expect(await countUnloadStatements(200)).toBe(await countUnloadStatements(2));
});

test('a failure in the last statement leaves the kiln loaded and the pieces unmoved', async () => {
  const { firingId, pieceId } = await loadPiece('bisque', 'Dry');
  const stopFailing = context.platform.appProcess.failCalls(call => call.args[0] === 'COMMIT');

  await expect(unloadFiring(context, { firingId, results: {} })).rejects.toThrow();

  stopFailing();
  expect((await getFiring(context.database, firingId)).unloadedAt).toBeNull();
  expect(await getStageName(context, pieceId)).toBe('Dry');
});

describe('undo', () => {
  let firingId;
  let pieceId;
  let unload;

  beforeEach(async () => {
    ({ firingId, pieceId } = await loadPiece('bisque', 'Dry'));
    unload = await unloadFiring(context, { firingId, results: { [pieceId]: CRACKED } });
  });

  test('restores the firing, the stage and the journal', async () => {
    await undoUnload(context, unload);

    expect(await getFiring(context.database, firingId)).toMatchObject({
      unloadedAt: null,
      failedCount: 0,
    });
    expect(await getStageName(context, pieceId)).toBe('Dry');
    expect(await listJournalRows(context, pieceId)).toMatchObject([
      { text: 'Bisque firing, cone 06' },
    ]);
  });

  test('leaves a piece that has since moved', async () => {
    await movePieces(context, {
      pieceIds: [pieceId],
      stageId: await getStageId(context, 'Glazed'),
    });

    await undoUnload(context, unload);

    expect(await getStageName(context, pieceId)).toBe('Glazed');
  });

  test('is refused once a piece is in another kiln', async () => {
    await insertFiring(context, { pieceIds: [pieceId] });

    await expect(undoUnload(context, unload)).rejects.toMatchObject({
      code: 'PIECE_IN_OTHER_FIRING',
    });
  });
});
