import type { ReactNode } from 'react';
import { GroupedList } from '../../../components/display/GroupedList';
import { ListRow } from '../../../components/display/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useStages } from '../../../contexts/StudioSetupContext';
import { useVersionPiecesQuery } from '../../../hooks/glazes/useRecipeQueries';
import { useVersionLabel } from '../../../hooks/glazes/useVersionLabel';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { RootScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';

export function VersionPiecesScreen({
  route,
  navigation,
}: RootScreenProps<'VersionPieces'>): ReactNode {
  const { versionId } = route.params;
  const query = useVersionPiecesQuery(versionId);
  const stages = useStages();
  const paddingBottom = useBottomInset();

  return (
    <Screen>
      <ScreenHeader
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
              <EmptyState
                illustration="pots"
                title="Not on any piece"
                message="Choose this glaze on a piece and it’s listed here."
              />
            }
            renderRow={group => (
              <ListRow
                title={group.name}
                subtitle={joinDetails([
                  describePieceGroup(group),
                  stages.find(stage => stage.id === group.stageId)?.name,
                ])}
                leading={<PiecePhoto piece={group} className="h-16 w-16 rounded-input" />}
                onPress={() => navigation.navigate('PieceDetail', { pieceId: group.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
