import type { ServiceContext } from '../services/serviceContext';
import { openStudio } from '../services/startup/openStudio';
import type { TestDevice } from './testDevice';
import { createTestPlatform, restartPlatform, type TestPlatform } from './testPlatform';

export interface TestContext extends ServiceContext {
  platform: TestPlatform;
  device: TestDevice;
}

/** Opens the studio as a launch does, by default on a fresh install. */
export async function createTestContext(platform = createTestPlatform()): Promise<TestContext> {
  return { ...(await openStudio(platform)), platform, device: platform.device };
}

/** Kills the run that uses `context`, and opens the studio again from the same files. */
export function relaunchContext(context: TestContext): Promise<TestContext> {
  return createTestContext(restartPlatform(context.platform));
}
