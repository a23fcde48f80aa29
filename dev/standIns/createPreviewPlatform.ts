import type { AppStateMonitor, Clock, DeviceLocale } from '../../platform/device';
import type { Platform } from '../../platform/platform';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { createBrowserArchiver } from './archiver';
import { BrowserConfirmationDialog } from './BrowserConfirmationDialog';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDocumentStandIns } from './documents';
import { BannerReminderScheduler, showBanner } from './notifications';
import { createBrowserPhotoPicker, createCanvasImageResizer } from './photos';
import {
  applySqlFaults,
  createBrowserFileStore,
  createBrowserSqlDriver,
  createFileKeyValueStore,
} from './storage';

const PREVIEW_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  uses24HourClock: false,
};

const clock: Clock = { now: () => Date.now() };

const pageVisibilityMonitor: AppStateMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(document.hidden ? 'background' : 'foreground');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};

export function createPreviewPlatform(files: MemoryFileSystem): Platform {
  const sqlDriver = createBrowserSqlDriver(files);
  // sql.js saves a commit by copying the whole database, which would distort a timing.
  sqlDriver.shouldPersistCommits = sessionStorage.getItem('isTiming') === null;
  return {
    ...createDocumentStandIns(files),
    sqlDriver: applySqlFaults(sqlDriver),
    fileStore: createBrowserFileStore(files),
    photoPicker: createBrowserPhotoPicker(files),
    imageResizer: createCanvasImageResizer(files),
    archiver: createBrowserArchiver(files),
    reminderScheduler: new BannerReminderScheduler(clock),
    keyValueStore: createFileKeyValueStore(files),
    locale: PREVIEW_LOCALE,
    clock,
    appState: pageVisibilityMonitor,
    haptics: { playEffect: () => undefined },
    createId: () => crypto.randomUUID(),
    async openSystemSettings() {
      showBanner(
        'System settings',
        'A phone opens its settings for Wareboard here. Click to close.',
      );
    },
    async hideSplashScreen() {
      document.body.dataset.launched = 'true';
    },
    ConfirmationDialog: BrowserConfirmationDialog,
    DateTimePicker: BrowserDateTimePicker,
  };
}
