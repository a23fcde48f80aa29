import pluralize from 'pluralize';
import type { BackupErrorCode } from '../services/errors/backupErrorCodes';
import { formatByteSize } from '../utils/byteSize';
import type { ErrorMessages } from './errorMessages';

/** A refused restore shows one of these as the cause, under “This backup can't be read”. */
export const BACKUP_MESSAGES: ErrorMessages<BackupErrorCode> = {
  NOT_ENOUGH_SPACE: ({ missingBytes }) =>
    `Your phone is too full. Free up at least ${formatByteSize(Number(missingBytes))}, then try again.`,
  STUDIO_TOO_LARGE: 'Your records, without their photos, are over the 256 MB that a backup holds.',
  BACKUP_ARCHIVE_DAMAGED: 'The file isn’t a zip, or it is damaged or only partly downloaded.',
  BACKUP_MANIFEST_MISSING: 'It has no manifest.json, so it isn’t a complete Wareboard backup.',
  BACKUP_FROM_OTHER_APP: 'It wasn’t made by Wareboard.',
  BACKUP_FROM_NEWER_VERSION:
    'It was made by a newer version of Wareboard. Update the app, then try again.',
  BACKUP_DATA_MISSING: 'It has no data.json, the file that holds the records.',
  BACKUP_ENTRY_TOO_LARGE: ({ fileName }) => `Its ${fileName} is larger than Wareboard can read.`,
  BACKUP_FILE_NAME_UNSAFE: 'It names a file outside the backup.',
  BACKUP_JSON_INVALID: ({ fileName }) => `Its ${fileName} is damaged or has been edited.`,
  BACKUP_RECORD_INVALID: ({ tableName }) =>
    `A record under “${tableName}” is damaged or has been edited.`,
  BACKUP_REFERENCE_DANGLING: ({ tableName }) =>
    `A record under “${tableName}” refers to something that isn’t in the backup.`,
  BACKUP_COUNTS_MISMATCH: 'Records have been lost or added since it was made.',
  BACKUP_PHOTOS_MISSING: ({ photoCount }) =>
    `It has lost ${pluralize('photo', Number(photoCount), true)} since it was made.`,
  RECOVERY_COPY_DAMAGED: 'This recovery copy is damaged. Try another one.',
};
