import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { RowGroup } from '../../../components/display/RowGroup';
import { ValueRow } from '../../../components/display/ValueRow';
import { BottomBar } from '../../../components/layout/BottomBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useConfirm } from '../../../contexts/ConfirmationContext';
import { useDateFormatter } from '../../../contexts/TodayContext';
import { useDeleteTileMutation, useRateTileMutation } from '../../../hooks/glazes/useTileMutations';
import { useTileQuery } from '../../../hooks/glazes/useTileQueries';
import type { RootScreenProps } from '../../../navigation/types';
import type { Tile } from '../../../services/glazes/tileQueries';
import { NotesCard } from '../NotesCard';
import { RatingField } from './RatingField';
import { TilePhotos } from './TilePhotos';
import { useFiringLabel } from './useFiringLabel';

export function TileDetailScreen({ route, navigation }: RootScreenProps<'TileDetail'>): ReactNode {
  const { tileId } = route.params;
  const query = useTileQuery(tileId);
  const deleteTile = useDeleteTileMutation();
  const confirm = useConfirm();
  const { formatDate } = useDateFormatter();
  const tile = query.error ? undefined : query.data;

  async function confirmDeletion({ tileCode }: Tile): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete tile ${tileCode}?`,
      message: 'Its photos, rating and result go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteTile.mutate(tileId, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <StackHeader
        title={tile ? `Tile ${tile.tileCode}` : 'Test tile'}
        subtitle={tile && `Added ${formatDate(tile.createdAt)}`}
      >
        {tile && (
          <IconButton icon={Trash} label="Delete tile" onPress={() => void confirmDeletion(tile)} />
        )}
      </StackHeader>
      <QueryView query={query}>{data => <TileContent tile={data} />}</QueryView>
    </Screen>
  );
}

function TileContent({ tile }: { tile: Tile }): ReactNode {
  const { id: tileId, recipeId, recipeVersionId: versionId, firingId } = tile;
  const navigation = useNavigation();
  const rateTile = useRateTileMutation(tileId);
  const firingLabel = useFiringLabel(firingId);
  const editTile = (): void => navigation.navigate('TileEditor', { tileId });

  return (
    <>
      <ScreenBody>
        <TilePhotos photos={tile.photos} onAdd={editTile} />
        <RatingField rating={tile.rating} onChange={rating => rateTile.mutate(rating)} />
        <NotesCard title="Result" text={tile.result} />
        <RowGroup>
          <ValueRow
            label="Glaze"
            value={tile.versionLabel}
            onPress={() => navigation.navigate('RecipeDetail', { recipeId, versionId })}
          />
          <ValueRow label="Clay body" value={tile.clayBodyName} />
          <ValueRow
            label="Firing"
            value={firingLabel}
            onPress={
              firingId === null
                ? undefined
                : () => navigation.navigate('FiringDetail', { firingId })
            }
          />
        </RowGroup>
      </ScreenBody>
      <BottomBar>
        <Button label="Edit tile" icon={Pencil} onPress={editTile} />
      </BottomBar>
    </>
  );
}
