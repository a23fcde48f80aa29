import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useBackupStatusQuery } from '../../hooks/backup/useBackupQueries';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';
import { useBackupFormatter } from './useBackupFormatter';
import { useRestoreBackup } from './useRestoreBackup';

export function BackupSettingsRows(): ReactNode {
  const navigation = useNavigation();
  const restoreBackup = useRestoreBackup();
  const { formatAge } = useBackupFormatter();
  const status = useBackupStatusQuery().data;
  const lastBackupText =
    status?.lastBackupAt == null
      ? 'No backup yet'
      : `Last backup ${formatAge(status.lastBackupAt)}`;

  return (
    <RowGroup>
      <ListRow
        title="Back up"
        subtitle={status && lastBackupText}
        subtitleColor={status?.isOverdue ? 'warning' : 'textMuted'}
        leading={<IconTile icon={Archive} />}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title="Restore a backup"
        subtitle="See what’s in it first"
        leading={<IconTile icon={ArchiveRestore} />}
        onPress={restoreBackup}
      />
      <ListRow
        title="Recovery copies"
        subtitle="Go back to an earlier day"
        leading={<IconTile icon={LifeBuoy} />}
        onPress={() => navigation.navigate('RecoveryCopies')}
      />
    </RowGroup>
  );
}
