import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { RECOVERY_REASONS, RecoveryCopyRow } from '../../components/backup/RecoveryCopyRow';
import { useBackupFormatter } from '../../components/backup/useBackupFormatter';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { RowGroup } from '../../components/display/RowGroup';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { StackHeader } from '../../components/layout/StackHeader';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useConfirm } from '../../contexts/ConfirmationContext';
import { useStartRestore } from '../../contexts/RestoreContext';
import { useShowSheet } from '../../contexts/SheetContext';
import {
  useCreateRecoveryCopyMutation,
  useDeleteRecoveryCopyMutation,
} from '../../hooks/backup/useBackupMutations';
import { useRecoveryCopiesQuery } from '../../hooks/backup/useBackupQueries';
import { MAX_AUTOMATIC_COPIES } from '../../services/recovery/recoveryCopies';
import type { RecoveryCopy } from '../../services/recovery/recoveryFiles';

export function RecoveryCopiesScreen(): ReactNode {
  const query = useRecoveryCopiesQuery();
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const startRestore = useStartRestore();
  const { formatMoment } = useBackupFormatter();
  const creation = useCreateRecoveryCopyMutation();
  const deleteCopy = useDeleteRecoveryCopyMutation().mutate;

  async function confirmDeletion(copy: RecoveryCopy): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this recovery copy?',
      message: 'You won’t be able to go back to it. Your studio stays as it is.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteCopy(copy.fileName);
  }

  function showMenu(copy: RecoveryCopy): void {
    void showSheet(() => (
      <MenuSheet
        title={formatMoment(copy.createdAt)}
        subtitle={RECOVERY_REASONS[copy.reason].label}
        items={[
          {
            label: 'Preview and restore',
            detail: 'See what’s in it before anything changes',
            icon: ArchiveRestore,
            onPress: () => startRestore({ kind: 'recoveryCopy', copy }),
          },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmDeletion(copy),
          },
        ]}
      />
    ));
  }

  return (
    <Screen>
      <StackHeader title="Recovery copies" subtitle="Earlier states of your studio" />
      <QueryView query={query}>
        {copies => (
          <ScreenBody>
            {copies.length === 0 ? (
              <EmptyView
                illustration="crate"
                title="No recovery copies yet"
                message="Once you’ve added some work, a copy is made each day that you open Wareboard."
              />
            ) : (
              <>
                <RowGroup>
                  {copies.map(copy => (
                    <RecoveryCopyRow key={copy.id} copy={copy} onPress={() => showMenu(copy)} />
                  ))}
                </RowGroup>
                <Banner
                  message={`The last ${MAX_AUTOMATIC_COPIES} daily copies are kept, and the others stay until you delete them. They live on this phone, so they don’t replace a backup.`}
                />
              </>
            )}
          </ScreenBody>
        )}
      </QueryView>
      <BottomBar>
        <Button
          label="Make a copy now"
          icon={Plus}
          isBusy={creation.isPending}
          onPress={() => creation.mutate()}
        />
      </BottomBar>
    </Screen>
  );
}
