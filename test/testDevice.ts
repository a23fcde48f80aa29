import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { Clock } from '../platform/device';
import { createFakeArchiver } from './fakes/fakeArchiver';
import { FakeAppState, FakeHaptics, FakeKeyValueStore } from './fakes/fakeDevice';
import {
  FakeBackupDirectory,
  FakeDocumentPicker,
  FakePdfGenerator,
  FakeShareSheet,
} from './fakes/fakeDocuments';
import { createFakeFileStore } from './fakes/fakeFileStore';
import { FakeImageResizer, FakePhotoPicker } from './fakes/fakePhotos';
import { FakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { FakeSqlDriver } from './fakes/fakeSqlDriver';
import { MemoryFileSystem } from './fakes/memoryFileSystem';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

export function loadSqlJs(): Promise<SqlJsStatic> {
  sqlJsPromise ??= initSqlJs();
  return sqlJsPromise;
}

/** The state of a phone, which outlives a run of the app. Tests configure and inspect it. */
export class TestDevice {
  readonly clock: Clock = { now: () => Date.now() };
  readonly files = new MemoryFileSystem();
  readonly fileStore = createFakeFileStore(this.files);
  readonly sqlDriver = new FakeSqlDriver(this.files, loadSqlJs);
  readonly archiver = createFakeArchiver(this.files);
  readonly photoPicker = new FakePhotoPicker(this.files);
  readonly imageResizer = new FakeImageResizer(this.files);
  readonly documentPicker = new FakeDocumentPicker(this.files);
  readonly backupDirectory = new FakeBackupDirectory(this.files);
  readonly pdfGenerator = new FakePdfGenerator(this.files);
  readonly shareSheet = new FakeShareSheet(this.files);
  readonly reminderScheduler = new FakeReminderScheduler(this.clock);
  readonly keyValueStore = new FakeKeyValueStore();
  readonly appState = new FakeAppState();
  readonly haptics = new FakeHaptics();
  systemSettingsOpenCount = 0;
  isSplashScreenVisible = true;
}
