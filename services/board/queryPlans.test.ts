import { insertBatch, moveToStageNamed } from '../../test/builders/pieces';
import { explainStatements } from '../../test/sqlStatements';
import { createTestContext, type TestContext } from '../../test/testContext';
import { listPieces } from '../pieces/listPieces';
import { editPieces, undoPieceEdit } from '../selection/editPieces';
import { undoStageMove } from '../stages/undoStageMove';
import { listStageCards } from './boardQueries';

// The app never runs ANALYZE, so a plan is the same for any number of rows.

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  {},
  { stageId: 'id' },
  { clayBodyId: 'id' },
  { locationId: 'id' },
  { tagId: 'id' },
  { recipeId: 'id' },
  { searchText: 'tall mug' },
  { stageId: 'id', clayBodyId: 'id', tagId: 'id' },
])('a page of the grid with filter %j reads an index in order', async filter => {
  const plan = await explainStatements(context, () => listPieces(context.database, filter, null));

  expect(plan).toMatch(/SEARCH pieces USING INDEX .*serialNumber[<=]\?/);
  expect(plan).not.toMatch(/SCAN piece|TEMP B-TREE/);
});

test('a page of a column reads only the groups on that page', async () => {
  const plan = await explainStatements(context, () => listStageCards(context.database, 'id', null));

  expect(plan.match(/(SCAN|SEARCH) pieces .*/g)).toEqual([
    expect.stringContaining('(groupNumber=?)'),
    expect.stringContaining('(stageId=? AND isDraft=? AND groupNumber<?)'),
  ]);
  expect(plan).not.toContain('TEMP B-TREE FOR DISTINCT');
});

test.each<[string, (pieceIds: string[]) => Promise<void>]>([
  [
    'a move',
    async pieceIds => undoStageMove(context, await moveToStageNamed(context, pieceIds, 'Wet')),
  ],
  [
    'an edit',
    async pieceIds =>
      undoPieceEdit(
        context,
        await editPieces(context, { pieceIds, edit: { field: 'price', value: 1 } }),
      ),
  ],
])('%s and its undo find pieces by id only', async (_description, changeAndUndo) => {
  const pieceIds = await insertBatch(context, 2);

  const plan = await explainStatements(context, () => changeAndUndo(pieceIds));

  expect(plan).toMatch(/SEARCH pieces .*\(id=\?\)/);
  expect(plan).not.toMatch(/SCAN (pieces|journalEntries|eventStock)|SEARCH pieces .*stageId/);
});
