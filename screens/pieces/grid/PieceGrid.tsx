import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import type { PieceSelection } from '../../../components/selection/usePieceSelection';
import { EmptyView } from '../../../components/states/EmptyView';
import { QueryView } from '../../../components/states/QueryView';
import { usePiecesQuery } from '../../../hooks/board/usePieceListQueries';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { PieceSummary } from '../../../services/pieces/listPieces';
import type { PieceFilter } from '../../../services/pieces/pieceFilter';
import { GUTTER } from '../../../theme/layout';
import { PieceTile, TILE_MARGIN } from './PieceTile';

const PREFERRED_TILE_WIDTH = 190;
/** Above this text size, a phone shows one column so that names stay readable. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

interface PieceGridProps {
  filter: PieceFilter;
  selection: PieceSelection;
  onClearFilter: () => void;
}

export const PieceGrid = memo(function PieceGrid(props: PieceGridProps): ReactNode {
  const { filter, selection, onClearFilter } = props;
  const navigation = useNavigation();
  const piecesQuery = usePiecesQuery(filter);
  const paddingBottom = useBottomInset();
  const { width, fontScale } = useWindowDimensions();
  const minColumnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const columnCount = Math.max(
    minColumnCount,
    Math.floor(width / (PREFERRED_TILE_WIDTH * fontScale)),
  );
  const listRef = useRef<FlashListRef<PieceSummary>>(null);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderTile({ item: piece }: { item: PieceSummary }): ReactElement {
    const isSelected = selection.selectedIds.has(piece.id);
    const toggleSelection = (): void => selection.setSelected([piece.id], !isSelected);
    const openPiece = (): void => navigation.navigate('PieceDetail', { pieceId: piece.id });
    return (
      <PieceTile
        piece={piece}
        isSelected={selection.isActive ? isSelected : undefined}
        onPress={selection.isActive ? toggleSelection : openPiece}
        onLongPress={toggleSelection}
      />
    );
  }

  return (
    <QueryView query={piecesQuery} skeleton="grid">
      {pieces =>
        pieces.length === 0 ? (
          // Not ListEmptyComponent: a FlashList that empties while covered can stay blank.
          <ScreenBody>
            <EmptyView
              title="No pieces match"
              message="Try fewer words or filters. A piece’s number works too."
              action={{ label: 'Show all pieces', variant: 'secondary', onPress: onClearFilter }}
            />
          </ScreenBody>
        ) : (
          <FlashList
            ref={listRef}
            data={pieces}
            numColumns={columnCount}
            keyExtractor={piece => piece.id}
            renderItem={renderTile}
            onEndReached={piecesQuery.loadNextPage}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: GUTTER - TILE_MARGIN,
              paddingTop: 4,
              paddingBottom,
            }}
          />
        )
      }
    </QueryView>
  );
});
