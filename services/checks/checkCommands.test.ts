import { buildCheck, createContextWithReminders, planCheck } from '../../test/builders/checks';
import { insertPiece } from '../../test/builders/pieces';
import { DAY_MS, HOUR_MS } from '../../test/time';
import { deleteCheck, insertCheck, setCheckDone, updateCheck } from './checkCommands';
import { findCheck, listChecks, listPieceChecks } from './listChecks';

let context;

beforeEach(async () => {
  context = await createContextWithReminders();
});

async function listAllTitles(status) {
  const firstPage = await listChecks(context.database, status, null);
  const secondPage = await listChecks(context.database, status, firstPage.nextCursor);
  return [...firstPage.items, ...secondPage.items].map(check => check.title);
}

test.each([
  [{ title: '  ' }, 'CHECK_TITLE_REQUIRED'],
  [{ title: 'x'.repeat(201) }, 'NAME_TOO_LONG'],
  [{ dueAt: NaN }, 'DATE_INVALID'],
  [{ pieceId: 'deleted' }, 'CHECK_PIECE_DELETED'],
])('refuses invalid input %# with its error code', async (overrides, code) => {
  await expect(planCheck(context, overrides)).rejects.toMatchObject({ code });
});

test('a due time in the past saves without a reminder', async () => {
  const checkId = await planCheck(context, { dueAt: Date.now() - HOUR_MS });

  expect(await findCheck(context.database, checkId)).toMatchObject({
    hasReminder: 0,
    notificationId: null,
  });
});

test('moving a done check to a future time reopens it', async () => {
  const checkId = await planCheck(context);
  await setCheckDone(context, { checkId, isDone: true });

  await updateCheck(context, { ...buildCheck({ dueAt: Date.now() + DAY_MS }), checkId });

  expect((await findCheck(context.database, checkId)).doneAt).toBeNull();
});

test('renaming a done check leaves it done', async () => {
  const checkId = await planCheck(context);
  await setCheckDone(context, { checkId, isDone: true });

  await updateCheck(context, { ...buildCheck({ title: 'Turn' }), checkId });

  expect(await findCheck(context.database, checkId)).toMatchObject({
    title: 'Turn',
    doneAt: Date.now(),
  });
});

test('a deleted check can be put back with its reminder', async () => {
  const checkId = await planCheck(context);
  const deletedCheck = await deleteCheck(context, checkId);

  await insertCheck(context, deletedCheck);

  expect(await context.device.reminderScheduler.listScheduledIds()).toEqual([checkId]);
});

test('completing a deleted check reports that it is gone', async () => {
  await expect(setCheckDone(context, { checkId: 'deleted', isDone: true })).rejects.toMatchObject({
    code: 'RECORD_NOT_FOUND',
  });
});

test('a piece lists only its own open checks', async () => {
  const pieceId = await insertPiece(context);
  await planCheck(context, { title: 'Open', pieceId });
  await planCheck(context, { title: 'No piece' });
  await setCheckDone(context, { checkId: await planCheck(context, { pieceId }), isDone: true });

  expect(await listPieceChecks(context.database, pieceId)).toMatchObject([{ title: 'Open' }]);
});

test.each(['open', 'done'])(
  'pages list every %s check once when all times are equal',
  async status => {
    const titles = Array.from({ length: 45 }, (_, index) => `Check ${index}`);
    for (const title of titles) {
      const checkId = await planCheck(context, { title, hasReminder: false });
      await setCheckDone(context, { checkId, isDone: status === 'done' });
    }

    expect((await listAllTitles(status)).sort()).toEqual(titles.sort());
  },
);
