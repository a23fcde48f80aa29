import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBackupFormatter } from '../../components/backup/useBackupFormatter';
import { Banner } from '../../components/display/Banner';
import type { BackupStatus } from '../../services/backup/backupStatus';
import type { BackupResult } from '../../services/backup/createBackup';
import { describeMissingPhotos } from './describeMissingPhotos';

const LOCAL_DELIVERY_CAUSES = {
  noDirectory: 'You haven’t chosen a backup folder.',
  directoryUnreachable: 'Your backup folder couldn’t be reached.',
};

interface BackupResultBannersProps {
  result: BackupResult;
  status: BackupStatus;
  /** False once the user has deleted the local backup. */
  isOnDevice: boolean;
  onExport: () => void;
}

export function BackupResultBanners(props: BackupResultBannersProps): ReactNode {
  const { result, status, isOnDevice, onExport } = props;
  const { backup, delivery, missingPhotoCount } = result;
  const { formatSize } = useBackupFormatter();
  const isExported = status.lastBackupAt === backup.createdAt && !status.hasChanges;

  return (
    <>
      {delivery === 'delivered' && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title="Saved to your backup folder"
          message={`${backup.fileName}, ${formatSize(backup.sizeBytes)}`}
        />
      )}
      {delivery !== 'delivered' && isOnDevice && !isExported && (
        <Banner
          tone="warning"
          title="Saved on this phone only"
          message={`${LOCAL_DELIVERY_CAUSES[delivery]} Keep a copy somewhere else, or it would be lost with the phone.`}
          action={{ label: 'Save or share it', onPress: onExport }}
        />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={describeMissingPhotos(missingPhotoCount)}
          message="Everything that is still on this phone is in the backup."
        />
      )}
    </>
  );
}
