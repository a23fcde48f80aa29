import fc from 'fast-check';
import { createBackupBytes, readStudio, restoreBackupBytes } from '../../test/builders/backup';
import { createStepsArbitrary, runSteps } from '../../test/randomStudio/randomStudio';
import { createTestContext } from '../../test/testContext';
import { countRecords, RECORD_COUNT_NAMES } from '../backup/recordCounts';

const STEPS = createStepsArbitrary(250);
const SAMPLING = { seed: 6, numRuns: 12 };

async function createRandomStudio(steps) {
  const context = await createTestContext();
  context.device.sqlDriver.shouldPersistCommits = false;
  await runSteps(context, steps);
  return context;
}

test('any studio comes back identical, photos included, on a fresh install', async () => {
  await fc.assert(
    fc.asyncProperty(STEPS, async steps => {
      const source = await createRandomStudio(steps);
      const freshInstall = await createTestContext();

      await restoreBackupBytes(freshInstall, await createBackupBytes(source));

      expect(await readStudio(freshInstall)).toEqual(await readStudio(source));
    }),
    { ...SAMPLING, endOnFailure: true },
  );
});

test('the random studios put rows in every table', async () => {
  const studioCounts = [];

  for (const steps of fc.sample(STEPS, SAMPLING)) {
    studioCounts.push(await countRecords((await createRandomStudio(steps)).database));
  }

  const emptyNames = RECORD_COUNT_NAMES.filter(name => studioCounts.every(counts => !counts[name]));
  expect(emptyNames).toEqual([]);
});
