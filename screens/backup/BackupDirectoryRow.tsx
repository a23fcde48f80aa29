import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useShowSheet } from '../../contexts/SheetContext';
import {
  useChooseBackupDirectoryMutation,
  useForgetBackupDirectoryMutation,
} from '../../hooks/backup/useBackupMutations';

interface BackupDirectoryRowProps {
  directoryName: string | null;
  isDisabled: boolean;
}

export function BackupDirectoryRow({
  directoryName,
  isDisabled,
}: BackupDirectoryRowProps): ReactNode {
  const showSheet = useShowSheet();
  const chooseDirectory = useChooseBackupDirectoryMutation().mutate;
  const forgetDirectory = useForgetBackupDirectoryMutation().mutate;

  function showMenu(subtitle: string): void {
    void showSheet(() => (
      <MenuSheet
        title="Backup folder"
        subtitle={subtitle}
        items={[
          { label: 'Choose another folder', icon: FolderOpen, onPress: () => chooseDirectory() },
          {
            label: 'Stop using this folder',
            detail: 'The backups in it stay there',
            icon: FolderX,
            onPress: () => forgetDirectory(),
          },
        ]}
      />
    ));
  }

  return (
    <ListRow
      title={directoryName === null ? 'Choose a backup folder' : 'Backup folder'}
      subtitle={directoryName ?? 'Ideally one on a cloud drive'}
      leading={<IconTile icon={Folder} />}
      isDisabled={isDisabled}
      onPress={() => (directoryName === null ? chooseDirectory() : showMenu(directoryName))}
    />
  );
}
