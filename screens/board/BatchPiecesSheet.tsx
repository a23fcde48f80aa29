import type { ReactNode } from 'react';
import { RowGroup } from '../../components/display/RowGroup';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PieceGroupRow } from '../../components/pieces/PieceGroupRow';
import { PieceListRows } from '../../components/pieces/PieceListRows';
import { Sheet } from '../../components/sheets/Sheet';
import { QueryView } from '../../components/states/QueryView';
import { usePiecesByIdQuery } from '../../hooks/board/usePieceListQueries';
import type { PieceSummary } from '../../services/pieces/listPieces';
import type { PieceGroup } from '../../services/pieces/pieceGroups';

/** A batch up to this size gets a sheet that fits its rows, in place of a virtualized list. */
const MAX_SMALL_BATCH_SIZE = 8;

interface BatchPiecesSheetProps {
  group: PieceGroup;
  onSelect: (pieceId: string) => void;
}

export function BatchPiecesSheet({ group, onSelect }: BatchPiecesSheetProps): ReactNode {
  const piecesQuery = usePiecesByIdQuery(group.pieceIds);
  const isSmallBatch = group.pieceIds.length <= MAX_SMALL_BATCH_SIZE;

  function renderPieces(pieces: PieceSummary[]): ReactNode {
    const rows = pieces.map(piece => ({ ...piece, serialNumbers: [piece.serialNumber] }));
    if (!isSmallBatch) return <PieceListRows groups={rows} onSelect={onSelect} />;
    return (
      <RowGroup>
        {rows.map(row => (
          <PieceGroupRow key={row.id} group={row} onPress={() => onSelect(row.id)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet
      title={group.name}
      subtitle={describePieceGroup(group)}
      layout={isSmallBatch ? 'scroll' : 'list'}
    >
      <QueryView query={piecesQuery}>{renderPieces}</QueryView>
    </Sheet>
  );
}
