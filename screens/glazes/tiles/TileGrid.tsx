import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TileCard } from '../../../components/glazes/TileCard';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { TileSummary } from '../../../services/glazes/tileQueries';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../../theme/layout';

const MIN_COLUMN_WIDTH = 115;
const CELL_PADDING = 5;

interface TileGridProps {
  tiles: readonly TileSummary[];
  emptyState: ReactElement;
  onEndReached: () => void;
}

export function TileGrid({ tiles, emptyState, onEndReached }: TileGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  const paddingHorizontal = GUTTER - CELL_PADDING;
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * paddingHorizontal;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)));

  return (
    <FlashList
      data={tiles}
      numColumns={columnCount}
      keyExtractor={tile => tile.id}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => (
        <View className="pb-4" style={{ paddingHorizontal: CELL_PADDING }}>
          <TileCard tile={item} />
        </View>
      )}
    />
  );
}
