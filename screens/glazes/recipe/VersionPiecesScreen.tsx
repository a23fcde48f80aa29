import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { GroupedRow } from '../../../components/display/GroupedRow';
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
import { GUTTER } from '../../../theme/layout';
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
          <FlashList
            data={groups}
            keyExtractor={group => group.id}
            onEndReached={query.loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
            ListEmptyComponent={
              <EmptyState
                illustration="pots"
                title="Not on any piece"
                message="Choose this glaze on a piece and it’s listed here."
              />
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === groups.length - 1}>
                <ListRow
                  title={item.name}
                  subtitle={joinDetails([
                    describePieceGroup(item),
                    stages.find(stage => stage.id === item.stageId)?.name,
                  ])}
                  leading={<PiecePhoto piece={item} className="h-16 w-16 rounded-input" />}
                  onPress={() => navigation.navigate('PieceDetail', { pieceId: item.id })}
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
