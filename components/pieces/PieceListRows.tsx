import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useStages } from '../../contexts/StudioSetupContext';
import { formatSerialNumber } from '../../domain/serialNumbers';
import type { PieceSummary } from '../../services/pieces/listPieces';
import { GUTTER } from '../../theme/layout';
import { joinDetails } from '../../utils/text';
import { GroupedRow } from '../display/GroupedRow';
import { ListRow } from '../display/ListRow';
import { PiecePhoto } from './PiecePhoto';

interface PieceListRowsProps {
  pieces: PieceSummary[];
  onSelect: (pieceId: string) => void;
  onEndReached?: () => void;
}

/** A virtualized list with one row per piece, for a sheet. */
export function PieceListRows({ pieces, onSelect, onEndReached }: PieceListRowsProps): ReactNode {
  const stages = useStages();
  return (
    <FlashList
      data={pieces}
      keyExtractor={piece => piece.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8 }}
      onEndReached={onEndReached}
      renderItem={({ item: piece, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === pieces.length - 1}>
          <ListRow
            title={piece.name}
            subtitle={joinDetails([
              formatSerialNumber(piece.serialNumber),
              stages.find(stage => stage.id === piece.stageId)?.name,
            ])}
            leading={<PiecePhoto piece={piece} />}
            onPress={() => onSelect(piece.id)}
          />
        </GroupedRow>
      )}
    />
  );
}
