import { subDays } from 'date-fns/subDays';
import type { Clock } from '../../platform/device';
import { importPhotoFile } from '../../services/photos/importPhotos';
import { openStudio } from '../../services/startup/openStudio';
import { FakeReminderScheduler } from '../../test/fakes/fakeReminderScheduler';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { fetchBytes } from '../standIns/browserFiles';
import { createPreviewPlatform } from '../standIns/createPreviewPlatform';
import { writeTemporaryImage } from '../standIns/photos';
import { createBrowserSqlDriver } from '../standIns/storage';
import { SAMPLE_STEPS } from './sampleSteps';
import type { SampleStudio } from './sampleStudio';

const CLOCK_LAG_MS = 60_000;

/** Writes the sample studio into the empty `files`, through the app's own services. */
export async function loadSampleStudio(files: MemoryFileSystem): Promise<void> {
  // Each reading is 1 ms later than the last, so that records keep their order of creation.
  let time = Date.now() - CLOCK_LAG_MS;
  let daysAgo = 0;
  const clock: Clock = { now: () => subDays(time++, daysAgo).getTime() };
  const sqlDriver = createBrowserSqlDriver(files);
  sqlDriver.shouldPersistCommits = false;

  const context = await openStudio({
    ...createPreviewPlatform(files),
    clock,
    sqlDriver,
    reminderScheduler: new FakeReminderScheduler(clock),
  });
  const studio: SampleStudio = {
    context,
    async importPhoto(name) {
      const bytes = await fetchBytes(`/sample-photos/${name}.jpg`);
      return importPhotoFile(context, writeTemporaryImage(files, bytes));
    },
    setDaysAgo(dayCount) {
      daysAgo = dayCount;
    },
  };

  for (const addRecords of SAMPLE_STEPS) {
    studio.setDaysAgo(0);
    await addRecords(studio);
  }
  await context.database.close();
}
