import sql from 'sql-template-tag';
import { planCheck } from '../../test/builders/checks';
import { importTestPhoto } from '../../test/builders/photos';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { DAY_MS, TEST_START_TIME } from '../../test/time';
import { deletePieces } from '../pieces/deletePieces';
import { changeCurrency } from '../settings/changeCurrency';
import { runMaintenance } from '../startup/runMaintenance';
import { chooseBackupDirectory, forgetBackupDirectory } from './backupDirectory';
import { getBackupStatus } from './backupStatus';
import { createBackup } from './createBackup';
import { saveLocalBackup, shareLocalBackup } from './localBackups';

async function createBackedUpStudio() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  await planCheck(context);
  await chooseBackupDirectory(context);
  await createBackup(context);
  return { context, pieceId };
}

test.each([
  ['an insertion', context => insertPiece(context)],
  ['an update', ({ database }) => database.execute(sql`UPDATE stages SET name = 'Thrown'`)],
  ['a deletion', (context, pieceId) => deletePieces(context, [pieceId])],
  ['a new currency', context => changeCurrency(context, 'EUR')],
])('%s counts as a change', async (_, change) => {
  const { context, pieceId } = await createBackedUpStudio();

  await change(context, pieceId);

  expect((await getBackupStatus(context)).hasChanges).toBe(true);
});

test('reminder and cleanup bookkeeping do not count as changes', async () => {
  const { context } = await createBackedUpStudio();
  context.device.reminderScheduler.permission.status = 'granted';

  await importTestPhoto(context);
  await runMaintenance(context);

  expect(context.device.reminderScheduler.listScheduled()).toHaveLength(1);
  expect((await getBackupStatus(context)).hasChanges).toBe(false);
});

test.each([
  [13, false],
  [14, true],
])('%i days after a backup, with changes, isOverdue is %s', async (dayCount, isOverdue) => {
  const { context } = await createBackedUpStudio();
  await insertPiece(context);

  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  expect(await getBackupStatus(context)).toMatchObject({ isOverdue });
});

test('an old backup is not overdue while nothing has changed', async () => {
  const { context } = await createBackedUpStudio();

  jest.setSystemTime(Date.now() + 100 * DAY_MS);

  expect((await getBackupStatus(context)).isOverdue).toBe(false);
});

test('with no backup at all, the 14 days count from the install', async () => {
  const context = await createTestContext();
  await insertPiece(context);

  jest.setSystemTime(Date.now() + 14 * DAY_MS);

  expect((await getBackupStatus(context)).isOverdue).toBe(true);
});

test('a saved local backup counts from its own time, without later changes', async () => {
  const context = await createTestContext();
  const { backup } = await createBackup(context);
  jest.setSystemTime(Date.now() + DAY_MS);
  await insertPiece(context);

  await saveLocalBackup(context, backup);

  expect(await getBackupStatus(context)).toMatchObject({
    lastBackupAt: TEST_START_TIME,
    hasChanges: true,
  });
});

test('saving an older backup does not move lastBackupAt back', async () => {
  const context = await createTestContext();
  const older = await createBackup(context);
  jest.setSystemTime(Date.now() + DAY_MS);
  await saveLocalBackup(context, (await createBackup(context)).backup);

  await saveLocalBackup(context, older.backup);

  expect((await getBackupStatus(context)).lastBackupAt).toBe(Date.now());
});

test('a cancelled save does not count as a backup', async () => {
  const context = await createTestContext();
  context.device.documentPicker.saveResult = 'cancelled';

  await saveLocalBackup(context, (await createBackup(context)).backup);

  expect((await getBackupStatus(context)).lastBackupAt).toBeNull();
});

test('sharing offers the file but does not count as a backup', async () => {
  const context = await createTestContext();
  const { backup } = await createBackup(context);

  await shareLocalBackup(context, backup);

  expect(context.device.shareSheet.sharedFiles).toMatchObject([{ name: backup.fileName }]);
  expect((await getBackupStatus(context)).lastBackupAt).toBeNull();
});

test('choosing the same directory again keeps its grant', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);

  await chooseBackupDirectory(context);

  expect(context.device.backupDirectory.releasedReferences).toEqual([]);
});

test('forgetting the directory releases its grant', async () => {
  const context = await createTestContext();
  const { backupDirectory } = context.device;
  await chooseBackupDirectory(context);

  await forgetBackupDirectory(context);

  expect(backupDirectory.releasedReferences).toEqual([backupDirectory.pickResult]);
  expect((await getBackupStatus(context)).directoryName).toBeNull();
});
