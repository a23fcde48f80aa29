import type { DeviceLocale } from '../platform/device';
import type { Platform } from '../platform/platform';
import { AppProcess } from './fakes/appProcess';
import { createSequentialId } from './fakes/fakeDevice';
import { FakeConfirmationDialog, FakeDateTimePicker } from './fakes/fakeDialogs';
import { TestDevice } from './testDevice';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
};

export interface TestPlatform extends Platform {
  device: TestDevice;
  appProcess: AppProcess;
  overrides: Partial<Platform>;
}

/** Returns the platform of one run of the app, by default on a fresh install. */
export function createTestPlatform(
  overrides: Partial<Platform> = {},
  device = new TestDevice(),
): TestPlatform {
  const appProcess = new AppProcess(() => device.sqlDriver.discardConnections());
  const openConnection = async (path: string) =>
    appProcess.interceptCalls('sqlConnection', await device.sqlDriver.open(path));

  return {
    device,
    appProcess,
    overrides,
    sqlDriver: appProcess.interceptCalls('sqlDriver', { open: openConnection }),
    fileStore: appProcess.interceptCalls('fileStore', device.fileStore),
    photoPicker: appProcess.interceptCalls('photoPicker', device.photoPicker),
    imageResizer: appProcess.interceptCalls('imageResizer', device.imageResizer),
    archiver: appProcess.interceptCalls('archiver', device.archiver),
    documentPicker: appProcess.interceptCalls('documentPicker', device.documentPicker),
    backupDirectory: appProcess.interceptCalls('backupDirectory', device.backupDirectory),
    reminderScheduler: appProcess.interceptCalls('reminderScheduler', device.reminderScheduler),
    pdfGenerator: appProcess.interceptCalls('pdfGenerator', device.pdfGenerator),
    shareSheet: appProcess.interceptCalls('shareSheet', device.shareSheet),
    keyValueStore: appProcess.interceptCalls('keyValueStore', device.keyValueStore),
    locale: TEST_LOCALE,
    clock: device.clock,
    appState: device.appState,
    haptics: device.haptics,
    createId: createSequentialId,
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    async hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
    ConfirmationDialog: FakeConfirmationDialog,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}

/** Kills the run that uses `platform`, and returns the platform of a new run on the same device. */
export function restartPlatform(platform: TestPlatform): TestPlatform {
  platform.appProcess.kill();
  return createTestPlatform(platform.overrides, platform.device);
}
