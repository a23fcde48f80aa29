import type { ReactNode } from 'react';
import { GroupedList } from '../../../components/display/GroupedList';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { PieceGroupRow } from '../../../components/pieces/PieceGroupRow';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { useVersionPiecesQuery } from '../../../hooks/glazes/useRecipeQueries';
import { useVersionLabel } from '../../../hooks/glazes/useVersionLabel';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { RootScreenProps } from '../../../navigation/types';

export function VersionPiecesScreen({
  route,
  navigation,
}: RootScreenProps<'VersionPieces'>): ReactNode {
  const { versionId } = route.params;
  const query = useVersionPiecesQuery(versionId);
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <StackHeader
        title={useVersionLabel(versionId) ?? 'Glaze'}
        subtitle="Pieces with this glaze"
      />
      <QueryView query={query}>
        {groups => (
          <GroupedList
            items={groups}
            paddingBottom={paddingBottom}
            onEndReached={query.loadNextPage}
            emptyState={
              <EmptyView
                illustration="pots"
                title="Not on any piece"
                message="Choose this glaze on a piece and it’s listed here."
              />
            }
            renderRow={group => (
              <PieceGroupRow
                group={group}
                photoClassName="h-16 w-16 rounded-input"
                onPress={() => navigation.navigate('PieceDetail', { pieceId: group.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
