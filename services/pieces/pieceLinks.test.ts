import { tagPieces } from '../../test/builders/catalog';
import { insertBatch } from '../../test/builders/pieces';
import { explainStatements } from '../../test/sqlStatements';
import { createTestContext } from '../../test/testContext';
import { listAvailableGroups } from '../markets/stockQueries';
import { PAGE_SIZE } from '../page';
import { listPieces } from './listPieces';

const RARE_COUNT = 3;
const COMMON_COUNT = 150;

/** One batch, of which all but the newest piece have the tag. */
async function createTaggedStudio(taggedCount: number) {
  const context = await createTestContext();
  const pieceIds = await insertBatch(context, taggedCount + 1, { stageName: 'Finished' });
  const taggedIds = pieceIds.slice(0, -1);
  const tagId = await tagPieces(context, taggedIds, 'Gift');
  return { context, taggedIds, filter: { tagId } };
}

describe.each([RARE_COUNT, COMMON_COUNT])('a tag on %i pieces', taggedCount => {
  test('selects them in the grid', async () => {
    const { context, taggedIds, filter } = await createTaggedStudio(taggedCount);

    const { items } = await listPieces(context.database, filter, null);

    expect(items.map(piece => piece.id)).toEqual(taggedIds.reverse().slice(0, PAGE_SIZE));
  });

  test('selects only their part of the batch', async () => {
    const { context, taggedIds, filter } = await createTaggedStudio(taggedCount);

    const { items } = await listAvailableGroups(context.database, filter, null);

    expect(items).toMatchObject([{ pieceIds: taggedIds }]);
  });
});

test.each([
  ['looks up the pieces of a rare tag', RARE_COUNT, '(serialNumber=?)'],
  ['walks the newest pieces for a common tag', COMMON_COUNT, 'serialNumber<?)'],
])('the grid %s', async (_description, taggedCount, expectedStep) => {
  const { context, filter } = await createTaggedStudio(taggedCount);

  const plan = await explainStatements(context, () => listPieces(context.database, filter, null));

  expect(plan).toContain(expectedStep);
});
