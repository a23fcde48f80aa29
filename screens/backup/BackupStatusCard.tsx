import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackupFormatter } from '../../components/backup/useBackupFormatter';
import { Badge } from '../../components/display/Badge';
import { Card } from '../../components/display/Card';
import { ThemedText } from '../../components/display/ThemedText';
import { Illustration } from '../../components/states/Illustration';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { BackupStatus } from '../../services/backup/backupStatus';

interface BackupStatusCardProps {
  status: BackupStatus;
  hasLocalBackup: boolean;
}

export function BackupStatusCard({ status, hasLocalBackup }: BackupStatusCardProps): ReactNode {
  const { lastBackupAt, hasChanges, isOverdue } = status;
  const { formatAge } = useBackupFormatter();
  const { formatLongDate, formatTime } = useDateFormatter();
  const noBackupTitle = hasLocalBackup ? 'Only on this phone' : 'No backup yet';

  return (
    <Card className="items-center gap-3 px-5 pb-5 pt-4">
      <Illustration subject="crate" />
      <View className="gap-1">
        <ThemedText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {lastBackupAt === null ? noBackupTitle : `Backed up ${formatAge(lastBackupAt)}`}
        </ThemedText>
        <ThemedText color="textMuted" className="text-center">
          {lastBackupAt === null
            ? 'Keep a copy of every record and photo somewhere other than this phone.'
            : `${formatLongDate(lastBackupAt)}, ${formatTime(lastBackupAt)}`}
        </ThemedText>
      </View>
      {lastBackupAt !== null &&
        (hasChanges ? (
          <Badge label="New work since then" tone={isOverdue ? 'warning' : 'neutral'} />
        ) : (
          <Badge label="Up to date" tone="success" />
        ))}
    </Card>
  );
}
