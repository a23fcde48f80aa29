import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useStages } from '../../contexts/StudioSetupContext';
import { formatSerialNumber } from '../../domain/serialNumbers';
import { usePiecesQuery } from '../../hooks/board/usePieceListQueries';
import { GUTTER } from '../../theme/layout';
import { joinDetails } from '../../utils/text';
import { GroupedRow } from '../display/GroupedRow';
import { ListRow } from '../display/ListRow';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../sheets/Sheet';
import { EmptyState } from '../states/EmptyState';
import { QueryView } from '../states/QueryView';
import { PiecePhoto } from './PiecePhoto';

interface PiecePickerSheetProps {
  title: string;
  onSelect: (pieceId: string) => void;
  footer?: ReactNode;
}

/** Picks one saved piece. */
export function PiecePickerSheet({ title, onSelect, footer }: PiecePickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const piecesQuery = usePiecesQuery({ searchText });
  const stages = useStages();

  return (
    <Sheet title={title} layout="list" footer={footer}>
      <SearchField
        className="px-5 pb-3"
        placeholder="Search pieces"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={piecesQuery}>
        {pieces => (
          <FlashList
            data={pieces}
            keyExtractor={piece => piece.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
            onEndReached={piecesQuery.loadNextPage}
            ListEmptyComponent={
              searchText.trim() === '' ? (
                <EmptyState title="No pieces yet" message="Add a piece, and it will show here." />
              ) : (
                <EmptyState title="No pieces match" message="Try a name, a tag or a number." />
              )
            }
            renderItem={({ item: piece, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === pieces.length - 1}>
                <ListRow
                  title={piece.name}
                  subtitle={joinDetails([
                    formatSerialNumber(piece.serialNumber),
                    stages.find(stage => stage.id === piece.stageId)?.name,
                  ])}
                  leading={<PiecePhoto piece={piece} />}
                  trailing={null}
                  onPress={() => onSelect(piece.id)}
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
