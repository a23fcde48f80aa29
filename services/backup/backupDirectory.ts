import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import type { SettingsRow } from '../../database/tables/settings';
import type { DirectoryReference } from '../../platform/documents';
import { runAfterCommit } from '../runAfterCommit';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/getSettings';

export function getBackupDirectory(settings: SettingsRow): DirectoryReference | null {
  if (settings.backupDirectoryUri === null) return null;
  return {
    uri: settings.backupDirectoryUri,
    bookmark: settings.backupDirectoryBookmark ?? '',
    displayName: settings.backupDirectoryName ?? '',
  };
}

export function storeBackupDirectory(
  executor: SqlExecutor,
  directory: DirectoryReference | null,
): Promise<void> {
  return executor.execute(sql`
    UPDATE settings SET
      backupDirectoryUri = ${directory?.uri ?? null},
      backupDirectoryBookmark = ${directory?.bookmark ?? null},
      backupDirectoryName = ${directory?.displayName ?? null}`);
}

/** Opens the system's picker. Cancelling it keeps the current directory. */
export async function chooseBackupDirectory(context: ServiceContext): Promise<void> {
  const directory = await context.platform.backupDirectory.pickDirectory();
  if (directory) await replaceBackupDirectory(context, directory);
}

export function forgetBackupDirectory(context: ServiceContext): Promise<void> {
  return replaceBackupDirectory(context, null);
}

function replaceBackupDirectory(
  { database, platform, fileMutex }: ServiceContext,
  directory: DirectoryReference | null,
): Promise<void> {
  // A running backup still uses the previous grant.
  return fileMutex.runExclusive(async () => {
    const previous = getBackupDirectory(await getSettings(database));
    await storeBackupDirectory(database, directory);
    // Android has one grant for each uri, so releasing an equal uri would revoke the new grant.
    if (previous && previous.uri !== directory?.uri) {
      await runAfterCommit(() => platform.backupDirectory.releaseDirectory(previous));
    }
  });
}
