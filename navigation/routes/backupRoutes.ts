import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RecoveryCopiesScreen } from '../../screens/backup/RecoveryCopiesScreen';
import type { ScreenComponents } from '../types';

export interface BackupParamList {
  /** With `shouldStart`, the backup begins as the screen opens. */
  Backup: { shouldStart: boolean } | undefined;
  RecoveryCopies: undefined;
}

export const BACKUP_SCREENS: ScreenComponents<BackupParamList> = {
  Backup: BackupScreen,
  RecoveryCopies: RecoveryCopiesScreen,
};
