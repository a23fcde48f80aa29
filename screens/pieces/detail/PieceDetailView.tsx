import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '../../../components/states/QueryView';
import { useJournalQuery } from '../../../hooks/journal/useJournalQueries';
import type { PieceDetail } from '../../../services/pieces/getPieceDetail';
import { MAX_CONTENT_WIDTH } from '../../../theme/layout';
import { JournalEntryRow } from '../journal/JournalEntryRow';
import { JournalStartRow } from '../journal/JournalStartRow';
import { PhotoCarousel } from './PhotoCarousel';
import { PieceActionBar } from './PieceActionBar';
import { PieceSummary } from './PieceSummary';
import { PieceTopBar, TOP_BAR_HEIGHT } from './PieceTopBar';
import { usePieceActions } from './usePieceActions';

/** The carousel's height, as a share of the window's. */
const PHOTO_HEIGHT_RATIO = 0.46;
const PLACEHOLDER_HEIGHT_RATIO = 0.36;
const MIN_CAROUSEL_HEIGHT = 260;

/** One virtualized list: the photos and fields are its header, and the journal is its rows. */
export function PieceDetailView({ piece }: { piece: PieceDetail }): ReactNode {
  const actions = usePieceActions(piece);
  const journal = useJournalQuery(piece.id);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isPastPhotos, setIsPastPhotos] = useState(false);

  const heightRatio = piece.photos.length > 0 ? PHOTO_HEIGHT_RATIO : PLACEHOLDER_HEIGHT_RATIO;
  const carouselSize = {
    width: Math.min(window.width - insets.left - insets.right, MAX_CONTENT_WIDTH),
    height: Math.max(MIN_CAROUSEL_HEIGHT, Math.round(window.height * heightRatio)),
  };
  const collapseOffset = carouselSize.height - insets.top - TOP_BAR_HEIGHT;

  return (
    <>
      <PieceTopBar title={piece.name} isCollapsed={isPastPhotos} actions={actions} />
      <FlashList
        data={journal.data}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={({ item }) => <JournalEntryRow entry={item} />}
        onEndReached={journal.loadNextPage}
        onScroll={event => setIsPastPhotos(event.nativeEvent.contentOffset.y > collapseOffset)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View>
            <PhotoCarousel piece={piece} size={carouselSize} onAddPhotos={actions.editPiece} />
            <PieceSummary piece={piece} actions={actions} />
          </View>
        }
        ListFooterComponent={
          <QueryView query={journal}>
            {() => <JournalStartRow createdAt={piece.createdAt} />}
          </QueryView>
        }
      />
      <PieceActionBar piece={piece} actions={actions} />
    </>
  );
}
