import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LocalBackupRow } from '../../components/backup/LocalBackupRow';
import { RecoveryCopyRow } from '../../components/backup/RecoveryCopyRow';
import { useRestoreBackup } from '../../components/backup/useRestoreBackup';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { EmptyView } from '../../components/states/EmptyView';
import { useStartRestore } from '../../contexts/RestoreContext';
import { useLocalBackupsQuery, useRecoveryCopiesQuery } from '../../hooks/backup/useBackupQueries';
import { getErrorMessage } from '../../messages/getErrorMessage';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactNode {
  const startRestore = useStartRestore();
  const restoreBackup = useRestoreBackup();
  const { data: copies = [], isError: hasCopiesError } = useRecoveryCopiesQuery();
  const { data: localBackups = [], isError: hasBackupsError } = useLocalBackupsQuery();

  return (
    <Screen>
      <ScreenBody>
        <View className="-mb-6">
          <EmptyView
            illustration="crate"
            title="Your studio couldn’t be opened"
            message={getErrorMessage(
              error,
              'Nothing has been deleted. Try again, or go back to an earlier copy.',
            )}
          />
        </View>
        {(hasCopiesError || hasBackupsError) && (
          <Banner
            tone="warning"
            message="The copies on this phone couldn’t be listed. Try again."
          />
        )}
        <RowGroup>
          <ListRow
            title="Restore a backup"
            subtitle="From your files or a cloud drive"
            leading={<IconTile icon={ArchiveRestore} />}
            onPress={restoreBackup}
          />
          {localBackups.map(backup => (
            <LocalBackupRow
              key={backup.directoryName}
              backup={backup}
              onPress={() => startRestore({ kind: 'localBackup', backup })}
            />
          ))}
        </RowGroup>
        {copies.length > 0 && (
          <View>
            <SectionHeading title="Recovery copies" />
            <RowGroup>
              {copies.map(copy => (
                <RecoveryCopyRow
                  key={copy.id}
                  copy={copy}
                  onPress={() => startRestore({ kind: 'recoveryCopy', copy })}
                />
              ))}
            </RowGroup>
          </View>
        )}
      </ScreenBody>
      <BottomBar>
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      </BottomBar>
    </Screen>
  );
}
