import { useNavigation } from '@react-navigation/native';
import Amphora from 'lucide-react-native/icons/amphora';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useRestoreBackup } from '../../components/backup/useRestoreBackup';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/display/ListRow';
import { RowGroup } from '../../components/display/RowGroup';

/** The two ways to begin, for a studio with no pieces. */
export function FirstStepsCard(): ReactNode {
  const navigation = useNavigation();
  const restoreBackup = useRestoreBackup();
  return (
    <RowGroup>
      <ListRow
        title="Add your first piece"
        subtitle="A photo and a name are enough"
        leading={<IconTile icon={Amphora} />}
        onPress={() => navigation.navigate('PieceEditor')}
      />
      <ListRow
        title="Restore a backup"
        subtitle="Coming from another phone?"
        leading={<IconTile icon={ArchiveRestore} />}
        onPress={() => restoreBackup()}
      />
    </RowGroup>
  );
}
