import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useBackupFormatter } from '../../components/backup/useBackupFormatter';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { useConfirm } from '../../contexts/ConfirmationContext';
import { useStartRestore } from '../../contexts/RestoreContext';
import { useShowSheet } from '../../contexts/SheetContext';
import { useShowToast } from '../../contexts/ToastContext';
import {
  useDeleteLocalBackupMutation,
  useSaveLocalBackupMutation,
  useShareLocalBackupMutation,
} from '../../hooks/backup/useBackupMutations';
import type { LocalBackup } from '../../services/backup/localBackups';

type LocalBackupAction = (backup: LocalBackup) => void;

export function useLocalBackupActions(): {
  showExportMenu: LocalBackupAction;
  showFullMenu: LocalBackupAction;
} {
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const startRestore = useStartRestore();
  const { formatMoment, formatSize } = useBackupFormatter();
  const saveBackup = useSaveLocalBackupMutation().mutate;
  const shareBackup = useShareLocalBackupMutation().mutate;
  const deleteBackup = useDeleteLocalBackupMutation().mutate;

  async function confirmDeletion(backup: LocalBackup): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this backup?',
      message: 'Your studio, and any copy you saved elsewhere, stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteBackup(backup);
  }

  function showMenu(backup: LocalBackup, otherItems: MenuItem[]): void {
    const exportItems: MenuItem[] = [
      {
        label: 'Save a copy',
        detail: 'To your files or a cloud drive',
        icon: Download,
        onPress: () =>
          saveBackup(backup, {
            onSuccess: isSaved => isSaved && showToast({ message: 'Backup saved' }),
          }),
      },
      {
        label: 'Share',
        detail: 'Send it to another app or device',
        icon: Share,
        onPress: () => shareBackup(backup),
      },
    ];
    void showSheet(() => (
      <MenuSheet
        title={formatMoment(backup.createdAt)}
        subtitle={formatSize(backup.sizeBytes)}
        items={[...exportItems, ...otherItems]}
      />
    ));
  }

  return {
    showExportMenu: backup => showMenu(backup, []),
    showFullMenu: backup =>
      showMenu(backup, [
        {
          label: 'Preview and restore',
          icon: ArchiveRestore,
          onPress: () => startRestore({ kind: 'localBackup', backup }),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmDeletion(backup),
        },
      ]),
  };
}
