import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useBackupStatusQuery } from '../../hooks/backup/useBackupQueries';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { RowGroup } from '../display/RowGroup';
import { useBackupFormatter } from './useBackupFormatter';

/** Renders nothing unless a backup is overdue. */
export function BackupPrompt(): ReactNode {
  const navigation = useNavigation();
  const { formatAge } = useBackupFormatter();
  const status = useBackupStatusQuery().data;
  if (!status?.isOverdue) return null;

  return (
    <RowGroup>
      <ListRow
        title="Time for a backup"
        subtitle={
          status.lastBackupAt === null
            ? 'Your records are only on this phone'
            : `The last one was ${formatAge(status.lastBackupAt)}`
        }
        leading={<IconTile icon={Archive} tone="warning" />}
        onPress={() => navigation.navigate('Backup')}
      />
    </RowGroup>
  );
}
