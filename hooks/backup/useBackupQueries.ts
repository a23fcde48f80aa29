import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../../contexts/PlatformContext';
import { getBackupStatus, type BackupStatus } from '../../services/backup/backupStatus';
import { listLocalBackups, type LocalBackup } from '../../services/backup/localBackups';
import { listRecoveryCopies, type RecoveryCopy } from '../../services/recovery/recoveryFiles';
import type { QueryKey } from '../queryKeys';
import { useServiceQuery } from '../useServiceQuery';

export function useBackupStatusQuery(): UseQueryResult<BackupStatus> {
  return useServiceQuery(['backupStatus'], getBackupStatus);
}

export function useBackupOverviewQuery(): UseQueryResult<{
  status: BackupStatus;
  localBackups: LocalBackup[];
}> {
  return useServiceQuery(['backupOverview'], async context => ({
    status: await getBackupStatus(context),
    localBackups: await listLocalBackups(context.platform.fileStore),
  }));
}

/** Needs no database, so it also works when the studio cannot be opened. */
export function useRecoveryCopiesQuery(): UseQueryResult<RecoveryCopy[]> {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['recoveryCopies'] satisfies QueryKey,
    queryFn: () => listRecoveryCopies(fileStore),
  });
}

/** Needs no database, so it also works when the studio cannot be opened. */
export function useLocalBackupsQuery(): UseQueryResult<LocalBackup[]> {
  const { fileStore } = usePlatform();
  return useQuery({
    queryKey: ['localBackups'] satisfies QueryKey,
    queryFn: () => listLocalBackups(fileStore),
  });
}
