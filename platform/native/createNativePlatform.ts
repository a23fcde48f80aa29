import AsyncStorage from '@react-native-async-storage/async-storage';
import { uuid } from 'expo-modules-core';
import { Linking, Platform as OperatingSystem } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Platform } from '../platform';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { archiver } from './archiver';
import { backupDirectory } from './backupDirectory';
import { ConfirmationDialog } from './ConfirmationDialog';
import { appState, getDeviceLocale, haptics } from './device';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { pdfGenerator } from './pdfGenerator';
import { photoPicker, removeStalePickerFiles } from './photoPicker';
import { createReminderScheduler } from './reminderScheduler';
import { shareSheet } from './shareSheet';
import { sqlDriver } from './sqlDriver';

/** Call once per launch: it registers notification handlers and clears temporary files. */
export function createNativePlatform(): Platform {
  removeStalePickerFiles().catch(console.warn);

  return {
    sqlDriver,
    fileStore,
    photoPicker,
    imageResizer,
    archiver,
    documentPicker,
    backupDirectory,
    reminderScheduler: createReminderScheduler(),
    pdfGenerator,
    shareSheet,
    keyValueStore: AsyncStorage,
    locale: getDeviceLocale(),
    clock: { now: () => Date.now() },
    appState,
    haptics,
    createId: () => uuid.v4().toLowerCase(),
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    ConfirmationDialog,
    DateTimePicker: OperatingSystem.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
