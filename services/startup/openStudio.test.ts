import { strToU8 } from 'fflate';
import sql from 'sql-template-tag';
import { corruptDatabaseFile, listStagingFiles } from '../../test/builders/backup';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { createTestPlatform, restartPlatform, TEST_LOCALE } from '../../test/testPlatform';
import { getSettings } from '../settings/getSettings';
import { listStages } from '../stages/stageQueries';
import { openStudio } from './openStudio';
import { runMaintenance } from './runMaintenance';

test.each([
  ['JPY', 'JPY'],
  [null, 'USD'],
])('a device currency of %s gives a new studio %s', async (currencyCode, expected) => {
  const platform = createTestPlatform({ locale: { ...TEST_LOCALE, currencyCode } });

  const { database } = await openStudio(platform);

  expect((await getSettings(database)).currency).toBe(expected);
});

test('a second launch keeps the studio', async () => {
  const context = await createTestContext();
  const stages = await listStages(context.database);

  expect(await listStages((await relaunchContext(context)).database)).toEqual(stages);
});

test('a first launch that is killed before its commit starts over', async () => {
  const platform = createTestPlatform();
  const kill = platform.appProcess.killAtCall(call => call.args[0] === 'COMMIT');
  await Promise.race([kill, openStudio(platform)]);

  const { database } = await openStudio(restartPlatform(platform));

  expect(await listStages(database)).toHaveLength(9);
});

test('a database from a newer version is refused', async () => {
  const context = await createTestContext();
  await context.database.execute(sql`UPDATE settings SET schemaVersion = 999`);

  await expect(relaunchContext(context)).rejects.toMatchObject({
    code: 'DATABASE_FROM_NEWER_VERSION',
  });
});

test('a corrupt database is refused and left as it is', async () => {
  const context = await createTestContext();
  corruptDatabaseFile(context);
  const text = context.device.files.readText('/documents/wareboard.db');

  await expect(relaunchContext(context)).rejects.toThrow('not a database');

  expect(context.device.files.readText('/documents/wareboard.db')).toBe(text);
});

test('a launch removes earlier exports, and maintenance keeps a new one', async () => {
  const firstRun = await createTestContext();
  const { files } = firstRun.device;
  files.writeBytes('/cache/exports/old.csv', strToU8('old'));

  const context = await relaunchContext(firstRun);
  files.writeBytes('/cache/exports/new.csv', strToU8('new'));
  await runMaintenance(context);

  expect(files.listFiles('/cache/exports')).toEqual(['/cache/exports/new.csv']);
});

test('maintenance leaves the staging files of a running task', async () => {
  const context = await createTestContext();
  await context.fileMutex.acquire();
  context.device.files.writeBytes('/cache/staging/task/picked.zip', strToU8('zip'));

  void runMaintenance(context);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listStagingFiles(context.device)).toHaveLength(1);
});
