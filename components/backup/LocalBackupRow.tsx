import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import type { LocalBackup } from '../../services/backup/localBackups';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { useBackupFormatter } from './useBackupFormatter';

interface LocalBackupRowProps {
  backup: LocalBackup;
  onPress: () => void;
}

export function LocalBackupRow({ backup, onPress }: LocalBackupRowProps): ReactNode {
  const { formatMoment, formatSize } = useBackupFormatter();
  return (
    <ListRow
      title={formatMoment(backup.createdAt)}
      subtitle={joinDetails(['Backup on this phone', formatSize(backup.sizeBytes)])}
      leading={<IconTile icon={FileArchive} tone="neutral" />}
      onPress={onPress}
    />
  );
}
