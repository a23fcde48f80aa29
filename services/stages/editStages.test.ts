import sql from 'sql-template-tag';
import { getStageId, getStageName, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { createStage, deleteStage, reorderStage, updateStage } from './editStages';
import { movePieces } from './stageMoves';
import { listStages } from './stageQueries';

const TRIMMED = { name: 'Trimmed', kind: 'active', color: '#B07A52' };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function listStageNames() {
  return (await listStages(context.database)).map(stage => stage.name);
}

test('a new stage follows the last stage of its kind', async () => {
  await createStage(context, TRIMMED);

  expect((await listStageNames()).slice(5, 8)).toEqual(['Glazed', 'Trimmed', 'Finished']);
});

test('a name that differs from another stage only in case is refused', async () => {
  await expect(createStage(context, { ...TRIMMED, name: ' WET ' })).rejects.toMatchObject({
    code: 'NAME_TAKEN',
  });
});

test('reordering swaps a stage with its neighbour', async () => {
  await reorderStage(context, { stageId: await getStageId(context, 'Wet'), offset: -1 });

  expect((await listStageNames()).slice(0, 3)).toEqual(['Wet', 'Idea', 'Leather hard']);
});

test('a stage with a firing role can be renamed', async () => {
  await updateStage(context, {
    ...TRIMMED,
    name: 'Bone dry',
    stageId: await getStageId(context, 'Dry'),
  });

  expect(await listStageNames()).toContain('Bone dry');
});

describe.each([
  ['deleting', stageId => deleteStage(context, stageId)],
  [
    'changing the kind of',
    stageId => updateStage(context, { ...TRIMMED, kind: 'failed', stageId }),
  ],
])('%s a stage', (_, changeStage) => {
  test('is refused while it holds a piece', async () => {
    await insertPiece(context, { stageName: 'Wet' });

    await expect(changeStage(await getStageId(context, 'Wet'))).rejects.toMatchObject({
      code: 'STAGE_IN_USE',
      details: { pieceCount: 1 },
    });
  });

  test('is refused if it is the last of its kind', async () => {
    await expect(changeStage(await getStageId(context, 'Finished'))).rejects.toMatchObject({
      code: 'STAGE_LAST_OF_KIND',
    });
  });

  test('is refused if it has a firing role', async () => {
    await expect(changeStage(await getStageId(context, 'Bisqued'))).rejects.toMatchObject({
      code: 'STAGE_HAS_FIRING_ROLE',
    });
  });

  test('moves its drafts to the first stage of the same kind', async () => {
    const draftId = await insertPiece(context, {
      stageName: 'Wet',
      isDraft: 1,
      serialNumber: null,
    });

    await changeStage(await getStageId(context, 'Wet'));

    expect(await getStageName(context, draftId)).toBe('Idea');
  });
});

test('a sale whose previous stage is deleted falls back to the first stage of that kind', async () => {
  const stageId = await createStage(context, { ...TRIMMED, name: 'Seconds', kind: 'finished' });
  await context.database.execute(sql`
    INSERT INTO sales (id, description, price, method, previousStageId, occurredAt, localDate)
    VALUES ('sale', 'Mug', 100, 'cash', ${stageId}, 0, '2026-03-10')`);

  await deleteStage(context, stageId);

  expect(await context.database.queryFirst(sql`SELECT previousStageId FROM sales`)).toEqual({
    previousStageId: await getStageId(context, 'Finished'),
  });
});

test('a journal entry keeps the name of a deleted stage', async () => {
  const pieceId = await insertPiece(context, { stageName: 'Wet' });
  await movePieces(context, { pieceIds: [pieceId], stageId: await getStageId(context, 'Dry') });

  await deleteStage(context, await getStageId(context, 'Wet'));

  expect(
    await context.database.queryAll(sql`SELECT fromStage, toStage FROM journalEntries`),
  ).toEqual([{ fromStage: 'Wet', toStage: 'Dry' }]);
});
