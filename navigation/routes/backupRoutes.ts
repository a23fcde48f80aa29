import type { ScreenComponents } from '../types';

export interface BackupParamList {
  Backup: undefined;
  RecoveryCopies: undefined;
}

export const BACKUP_SCREENS: Partial<ScreenComponents<BackupParamList>> = {};
