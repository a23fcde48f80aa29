import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { countDaysSince, toLocalDate } from '../../utils/localDate';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';
import { hasRecords } from './recordCounts';

const BACKUP_INTERVAL_DAYS = 14;

export interface BackupStatus {
  lastBackupAt: number | null;
  directoryName: string | null;
  hasChanges: boolean;
  /** There are changes, and BACKUP_INTERVAL_DAYS have passed since the last backup or the install. */
  isOverdue: boolean;
}

/** The moment of a backup's snapshot. */
export interface BackupPoint {
  createdAt: number;
  changeCount: number;
}

export async function getBackupStatus({
  database,
  platform,
}: ServiceContext): Promise<BackupStatus> {
  const settings = await getSettings(database);
  const { lastBackupAt } = settings;
  const hasChanges = settings.changeCount !== settings.backedUpChangeCount;
  const today = toLocalDate(platform.clock.now());
  const isOld = countDaysSince(lastBackupAt ?? settings.createdAt, today) >= BACKUP_INTERVAL_DAYS;
  return {
    lastBackupAt,
    directoryName: settings.backupDirectoryName,
    hasChanges,
    isOverdue: hasChanges && isOld && (await hasRecords(database)),
  };
}

/** Notes that a verified backup has left the app, unless one with later changes already has. */
export function recordBackup(executor: SqlExecutor, backup: BackupPoint): Promise<void> {
  return executor.execute(sql`
    UPDATE settings
    SET lastBackupAt = ${backup.createdAt}, backedUpChangeCount = ${backup.changeCount}
    WHERE coalesce(lastBackupAt, 0) <= ${backup.createdAt}
      OR backedUpChangeCount < ${backup.changeCount}`);
}
