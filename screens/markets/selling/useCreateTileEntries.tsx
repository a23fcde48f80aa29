import { useWindowDimensions, View } from 'react-native';
import { listItemsOfPieces } from '../../../domain/basket';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../../theme/layout';
import { splitIntoChunks } from '../../../utils/chunks';
import type { ListEntry } from '../EntryList';
import { SellingTile } from './SellingTile';
import type { Checkout } from './useCheckout';

const MIN_TILE_WIDTH = 112;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

/** Returns a function that lays groups out as rows of tiles, with fewer columns for larger text. */
export function useCreateTileEntries(checkout: Checkout): (groups: PieceGroup[]) => ListEntry[] {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const fittingCount = Math.round(rowWidth / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, fittingCount));

  function createRowEntry(groups: PieceGroup[]): ListEntry {
    return {
      key: `tiles.${groups[0]?.id ?? ''}`,
      type: 'tiles',
      render: () => (
        <View className="-mx-1 flex-row">
          {groups.map((group, index) => (
            <View key={index} className="px-1 pb-3" style={{ width: `${100 / columnCount}%` }}>
              <SellingTile
                group={group}
                basketCount={listItemsOfPieces(checkout.basket, group.pieceIds).length}
                onAdd={() => void checkout.addPiece(group)}
                onRemove={() => checkout.removePiece(group)}
              />
            </View>
          ))}
        </View>
      ),
    };
  }

  return groups => splitIntoChunks(groups, columnCount).map(createRowEntry);
}
