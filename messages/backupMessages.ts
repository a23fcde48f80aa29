import type { BackupErrorCode } from '../services/errors/backupErrorCodes';
import type { ErrorMessages } from './errorMessages';

export const BACKUP_MESSAGES: ErrorMessages<BackupErrorCode> = {
  BACKUP_MANIFEST_MISSING: 'It isn’t a Wareboard backup.',
};
