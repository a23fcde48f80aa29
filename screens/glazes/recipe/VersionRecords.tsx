import { useNavigation } from '@react-navigation/native';
import Amphora from 'lucide-react-native/icons/amphora';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/display/IconTile';
import { ListRow } from '../../../components/display/ListRow';
import { RowGroup } from '../../../components/display/RowGroup';
import { TilesSection } from '../../../components/glazes/TilesSection';
import type { RecipeVersion } from '../../../services/glazes/getRecipe';
import { NotesCard } from '../NotesCard';

/** The tiles, notes and pieces of one version, for a `ScreenBody`. */
export function VersionRecords({ version }: { version: RecipeVersion }): ReactNode {
  const navigation = useNavigation();
  const { id: versionId, usage } = version;

  return (
    <>
      <TilesSection
        owner={{ versionId }}
        emptyMessage="Not tested yet. Dip a tile for the next firing."
      />
      <NotesCard title="Notes" text={version.notes} />
      {usage.pieceCount > 0 && (
        <RowGroup>
          <ListRow
            title={`On ${pluralize('piece', usage.pieceCount, true)}`}
            leading={<IconTile icon={Amphora} />}
            onPress={() => navigation.navigate('VersionPieces', { versionId })}
          />
        </RowGroup>
      )}
    </>
  );
}
