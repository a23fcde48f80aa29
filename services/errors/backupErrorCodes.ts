export type BackupErrorCode = 'BACKUP_MANIFEST_MISSING';
