import type { ReactNode } from 'react';
import { useStages } from '../../contexts/StudioSetupContext';
import { formatSerialNumber } from '../../domain/serialNumbers';
import type { PieceSummary } from '../../services/pieces/listPieces';
import { joinDetails } from '../../utils/text';
import { GroupedList } from '../display/GroupedList';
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
    <GroupedList
      items={pieces}
      onEndReached={onEndReached}
      renderRow={piece => (
        <ListRow
          title={piece.name}
          subtitle={joinDetails([
            formatSerialNumber(piece.serialNumber),
            stages.find(stage => stage.id === piece.stageId)?.name,
          ])}
          leading={<PiecePhoto piece={piece} />}
          onPress={() => onSelect(piece.id)}
        />
      )}
    />
  );
}
