import { planCheck } from '../../test/builders/checks';
import { insertFiring } from '../../test/builders/firings';
import { insertBatch, insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { DAY_MS, setTimeZone } from '../../test/time';
import { setCheckDone } from '../checks/checkCommands';
import { unloadFiring } from '../firings/unloadFiring';
import { getTodayOverview } from './getTodayOverview';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const getOverview = () => getTodayOverview(context.database, '2026-03-10');
const listTitles = excerpt => excerpt.items.map(check => check.title);

test('sorts checks into today, the next 7 days and later by local calendar day', async () => {
  setTimeZone('Pacific/Auckland');
  const localTimes = ['09T08:00', '10T23:59', '11T00:00', '17T23:59', '18T00:00'];
  for (const title of localTimes)
    await planCheck(context, { title, dueAt: Date.parse(`2026-03-${title}+13:00`) });

  const { dueChecks, upcomingChecks, laterCheck } = await getOverview();

  expect(listTitles(dueChecks)).toEqual(['09T08:00', '10T23:59']);
  expect(listTitles(upcomingChecks)).toEqual(['11T00:00', '17T23:59']);
  expect(laterCheck.title).toBe('18T00:00');
});

test('leaves out done checks', async () => {
  await setCheckDone(context, { checkId: await planCheck(context), isDone: true });

  expect(await getOverview()).toMatchObject({ dueChecks: { items: [] }, hasChecks: true });
});

test('a backlog of overdue checks does not hide the checks of today', async () => {
  for (let index = 0; index < 20; index++) await planCheck(context, { dueAt: Date.now() - DAY_MS });
  await planCheck(context, { title: 'Due today' });

  const { dueChecks } = await getOverview();

  expect(listTitles(dueChecks)).toEqual([...Array(12).fill('Trim'), 'Due today']);
  expect(dueChecks.hasMore).toBe(true);
});

test('active pieces leave out finished, sold and failed pieces and drafts', async () => {
  for (const stageName of ['Wet', 'Glazed', 'Finished', 'Sold', 'Failed']) {
    await insertPiece(context, { name: stageName, stageName });
  }
  await insertPiece(context, { name: 'Draft', isDraft: 1, serialNumber: null });

  const { activeGroups } = await getOverview();

  expect(activeGroups.items.map(group => group.name)).toEqual(['Glazed', 'Wet']);
});

test('active pieces are the newest 12 batches, each of them whole', async () => {
  for (let index = 1; index <= 14; index++) {
    await insertBatch(context, 3, { name: `Batch ${index}`, stageName: index % 2 ? 'Wet' : 'Dry' });
  }

  const { items, hasMore } = (await getOverview()).activeGroups;

  expect(items.map(group => group.pieceIds.length)).toEqual(Array(12).fill(3));
  expect([items[0].name, hasMore]).toEqual(['Batch 14', true]);
});

test('a draft alone does not count as the first piece', async () => {
  await insertPiece(context, { isDraft: 1, serialNumber: null });

  expect((await getOverview()).hasPieces).toBe(false);
});

test('only a firing that holds pieces and is not unloaded waits in the kiln', async () => {
  const loadedId = await insertFiring(context, { pieceIds: [await insertPiece(context)] });
  const unloadedId = await insertFiring(context, { pieceIds: [await insertPiece(context)] });
  await unloadFiring(context, { firingId: unloadedId, results: {} });
  await insertFiring(context);

  expect((await getOverview()).loadedFirings).toMatchObject([{ id: loadedId }]);
});
