import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { QueryView } from '../../../components/states/QueryView';
import { useNextTileCodeQuery, useTileQuery } from '../../../hooks/glazes/useTileQueries';
import type { RootScreenProps } from '../../../navigation/types';
import { EMPTY_TILE } from '../../../services/glazes/saveTile';
import { TileForm } from './TileForm';

export function TileEditorScreen({ route }: RootScreenProps<'TileEditor'>): ReactNode {
  const { tileId, versionId = '', firingId = null } = route.params ?? {};
  return (
    <Screen>
      <StackHeader exit="close" title={tileId === undefined ? 'New test tile' : 'Edit test tile'} />
      {tileId === undefined ? (
        <NewTileForm recipeVersionId={versionId} firingId={firingId} />
      ) : (
        <SavedTileForm tileId={tileId} />
      )}
    </Screen>
  );
}

function NewTileForm(links: { recipeVersionId: string; firingId: string | null }): ReactNode {
  return (
    <QueryView query={useNextTileCodeQuery()} keepsDataOnError>
      {tileCode => <TileForm initialValues={{ ...EMPTY_TILE, ...links, tileCode }} />}
    </QueryView>
  );
}

function SavedTileForm({ tileId }: { tileId: string }): ReactNode {
  return (
    <QueryView query={useTileQuery(tileId)} keepsDataOnError>
      {tile => <TileForm tileId={tileId} initialValues={tile} />}
    </QueryView>
  );
}
