import { insertDraftRow } from '../../test/builders/drafts';
import { getStageId, insertBatch, insertPiece } from '../../test/builders/pieces';
import { createTestContext, type TestContext } from '../../test/testContext';
import { countPiecesByStage, listStageCards } from './boardQueries';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('counts pieces, not cards or drafts', async () => {
  await insertBatch(context, 24, { stageName: 'Wet' });
  await insertDraftRow(context);

  expect(await countPiecesByStage(context.database)).toMatchObject({
    [await getStageId(context, 'Idea')]: 0,
    [await getStageId(context, 'Wet')]: 24,
  });
});

test('lists the cards of one stage', async () => {
  const pieceIds = await insertBatch(context, 2, { stageName: 'Wet' });
  await insertPiece(context, { stageName: 'Dry' });

  const page = await listStageCards(context.database, await getStageId(context, 'Wet'), null);

  expect(page.items).toMatchObject([{ pieceIds }]);
});
