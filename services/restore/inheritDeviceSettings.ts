import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { SettingsRow } from '../../database/tables/settings';
import type { Platform } from '../../platform/platform';
import { getBackupDirectory, storeBackupDirectory } from '../backup/backupDirectory';
import { getRecoveryPath, listRecoveryFiles } from '../recovery/recoveryFiles';
import { getSettings } from '../settings/getSettings';
import { withSnapshot } from '../storage/snapshots';

/**
 * A restore keeps the device's backup directory and the higher counters. When the studio's database
 * is unusable, the newest readable recovery copy is the last record of them.
 */
export async function inheritDeviceSettings(
  platform: Platform,
  staged: SqlExecutor,
): Promise<void> {
  const settings = await findNewestSettings(platform);
  if (!settings) return;
  await storeBackupDirectory(staged, getBackupDirectory(settings));
  await staged.execute(sql`
    UPDATE settings SET
      lastSerialNumber = max(lastSerialNumber, ${settings.lastSerialNumber}),
      lastTileNumber = max(lastTileNumber, ${settings.lastTileNumber})`);
}

async function findNewestSettings(platform: Platform): Promise<SettingsRow | undefined> {
  for (const { fileName } of await listRecoveryFiles(platform.fileStore)) {
    const path = getRecoveryPath(platform.fileStore, fileName);
    const settings = await withSnapshot(platform, path, getSettings).catch(() => undefined);
    if (settings) return settings;
  }
  return undefined;
}
