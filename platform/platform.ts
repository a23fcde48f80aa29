import type { ComponentType } from 'react';
import type { Archiver } from './archiver';
import type { AppStateMonitor, Clock, DeviceLocale, Haptics, KeyValueStore } from './device';
import type { ConfirmationDialogProps, DateTimePickerProps } from './dialogs';
import type { BackupDirectory, DocumentPicker, PdfGenerator, ShareSheet } from './documents';
import type { FileStore } from './fileStore';
import type { ImageResizer, PhotoPicker } from './photos';
import type { ReminderScheduler } from './reminderScheduler';
import type { SqlDriver } from './sqlDriver';

/** Everything that the app needs from the device. An entry point passes one to `App`. */
export interface Platform {
  sqlDriver: SqlDriver;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  archiver: Archiver;
  documentPicker: DocumentPicker;
  backupDirectory: BackupDirectory;
  reminderScheduler: ReminderScheduler;
  pdfGenerator: PdfGenerator;
  shareSheet: ShareSheet;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  clock: Clock;
  appState: AppStateMonitor;
  haptics: Haptics;
  /** Returns a new lower-case UUID. */
  createId(): string;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
  ConfirmationDialog: ComponentType<ConfirmationDialogProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
