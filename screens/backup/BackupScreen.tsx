import { usePreventRemove } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { LocalBackupRow } from '../../components/backup/LocalBackupRow';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { RowGroup } from '../../components/display/RowGroup';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { useConfirm } from '../../contexts/ConfirmationContext';
import { useBackupRun } from '../../hooks/backup/useBackupMutations';
import { useBackupOverviewQuery } from '../../hooks/backup/useBackupQueries';
import { getErrorMessage } from '../../messages/getErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import type { BackupProgress } from '../../services/backup/writeArchive';
import { BackupDirectoryRow } from './BackupDirectoryRow';
import { BackupResultBanners } from './BackupResultBanners';
import { BackupStatusCard } from './BackupStatusCard';
import { StepProgress } from './StepProgress';
import { useLocalBackupActions } from './useLocalBackupActions';

const STEP_LABELS: Record<BackupProgress['step'], string> = {
  records: 'Gathering your records',
  photos: 'Packing your photos',
  verification: 'Checking the backup',
  delivery: 'Saving the backup',
};

export function BackupScreen({ navigation, route }: RootScreenProps<'Backup'>): ReactNode {
  const query = useBackupOverviewQuery();
  const confirm = useConfirm();
  const { showExportMenu, showFullMenu } = useLocalBackupActions();
  const { mutation, progress, startBackup, cancelBackup } = useBackupRun();
  const { data: result, error, isPending: isRunning } = mutation;

  const startIfRequested = useEffectEvent(() => {
    if (route.params?.shouldStart) startBackup();
  });
  useEffect(() => startIfRequested(), []);

  usePreventRemove(isRunning, ({ data: { action } }) => {
    void confirm({
      title: 'Stop the backup?',
      message: 'It hasn’t finished yet.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      isDestructive: true,
    }).then(isConfirmed => {
      if (!isConfirmed) return;
      cancelBackup();
      navigation.dispatch(action);
    });
  });

  return (
    <Screen>
      <StackHeader title="Backup" subtitle="Every record and photo in one file" />
      <QueryView query={query}>
        {({ status, localBackups }) => (
          // A new key scrolls back to the top, where the outcome appears.
          <ScreenBody key={mutation.status}>
            {error && (
              <Banner
                tone="danger"
                title="No backup was made"
                message={getErrorMessage(
                  error,
                  'Check that your phone has free space, then try again.',
                )}
              />
            )}
            {result && (
              <BackupResultBanners
                result={result}
                status={status}
                isOnDevice={localBackups.some(
                  backup => backup.directoryName === result.backup.directoryName,
                )}
                onExport={() => showExportMenu(result.backup)}
              />
            )}
            <BackupStatusCard status={status} hasLocalBackup={localBackups.length > 0} />
            <RowGroup>
              <BackupDirectoryRow directoryName={status.directoryName} isDisabled={isRunning} />
            </RowGroup>
            {localBackups.length > 0 && !isRunning && (
              <View>
                <SectionHeading title="On this phone" />
                <RowGroup>
                  {localBackups.map(backup => (
                    <LocalBackupRow
                      key={backup.directoryName}
                      backup={backup}
                      onPress={() => showFullMenu(backup)}
                    />
                  ))}
                </RowGroup>
              </View>
            )}
          </ScreenBody>
        )}
      </QueryView>
      <BottomBar>
        {isRunning ? (
          <>
            <StepProgress stepLabels={STEP_LABELS} progress={progress} />
            <Button
              label="Cancel"
              variant="secondary"
              isDisabled={progress.step === 'delivery'}
              onPress={cancelBackup}
            />
          </>
        ) : (
          <Button label="Back up now" icon={Archive} onPress={startBackup} />
        )}
      </BottomBar>
    </Screen>
  );
}
