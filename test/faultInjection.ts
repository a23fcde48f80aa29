import type { TestDevice } from './testDevice';
import { createTestPlatform, type TestPlatform } from './testPlatform';

export type FaultMode = 'error' | 'kill';
export type TaskOutcome = 'resolved' | 'rejected' | 'killed';

interface FaultScenario {
  mode: FaultMode;
  /** Every run starts on a copy of this device. */
  device: TestDevice;
  /** Prepares one run, and returns the task whose calls fail. */
  prepareTask: (platform: TestPlatform) => Promise<() => Promise<unknown>>;
  verifyRun: (platform: TestPlatform, outcome: TaskOutcome) => Promise<void>;
}

function createPlatformOnCopy(original: TestDevice): TestPlatform {
  const platform = createTestPlatform();
  const { files, keyValueStore, documentPicker } = platform.device;
  for (const path of original.files.listFiles()) {
    files.writeBytes(path, original.files.readBytes(path));
  }
  original.keyValueStore.items.forEach((value, key) => keyValueStore.items.set(key, value));
  documentPicker.archiveBytes = original.documentPicker.archiveBytes;
  return platform;
}

/** Runs a task once for each device call that it makes, failing that call. Returns the outcomes. */
export async function injectFaultAtEachCall(scenario: FaultScenario): Promise<Set<TaskOutcome>> {
  const { mode, device, prepareTask, verifyRun } = scenario;
  const outcomes = new Set<TaskOutcome>();

  for (let faultIndex = 0; ; faultIndex++) {
    const platform = createPlatformOnCopy(device);
    const { appProcess } = platform;
    const runTask = await prepareTask(platform);
    const calls = appProcess.recordCalls();
    const isFaultyCall = (call: { index: number }) => call.index === faultIndex;

    const endings: Promise<TaskOutcome>[] = [];
    if (mode === 'error') appProcess.failCalls(isFaultyCall);
    else endings.push(appProcess.killAtCall(isFaultyCall).then(() => 'killed'));
    endings.push(
      runTask().then(
        () => 'resolved',
        () => 'rejected',
      ),
    );
    const outcome = await Promise.race(endings);
    const faultyCall = calls[faultIndex];
    if (!faultyCall) return outcomes;

    outcomes.add(outcome);
    try {
      await verifyRun(platform, outcome);
    } catch (error) {
      const callText = `${faultyCall.name}(${String(faultyCall.args[0]).slice(0, 80)})`;
      throw new Error(`${mode} at call ${faultIndex}, ${callText}: ${String(error)}`);
    }
    platform.device.sqlDriver.discardConnections();
  }
}
