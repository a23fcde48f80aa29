import type { ReactNode } from 'react';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PieceListRows } from '../../components/pieces/PieceListRows';
import { Sheet } from '../../components/sheets/Sheet';
import { QueryView } from '../../components/states/QueryView';
import { usePiecesByIdQuery } from '../../hooks/board/usePieceListQueries';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

interface BatchPiecesSheetProps {
  group: PieceGroup;
  onSelect: (pieceId: string) => void;
}

export function BatchPiecesSheet({ group, onSelect }: BatchPiecesSheetProps): ReactNode {
  const piecesQuery = usePiecesByIdQuery(group.pieceIds);
  return (
    <Sheet title={group.name} subtitle={describePieceGroup(group)} layout="list">
      <QueryView query={piecesQuery}>
        {pieces => (
          <PieceListRows
            groups={pieces.map(piece => ({ ...piece, serialNumbers: [piece.serialNumber] }))}
            onSelect={onSelect}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
