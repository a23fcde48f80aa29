import type { ReactNode } from 'react';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { GroupedList } from '../display/GroupedList';
import { PieceGroupRow } from './PieceGroupRow';

interface PieceListRowsProps {
  groups: Pick<PieceGroup, 'id' | 'name' | 'serialNumbers' | 'stageId' | 'coverFileName'>[];
  /** Receives the group's first piece. */
  onSelect: (pieceId: string) => void;
  onEndReached?: () => void;
}

/** A virtualized list with one row per piece or batch, for a sheet. */
export function PieceListRows({ groups, onSelect, onEndReached }: PieceListRowsProps): ReactNode {
  return (
    <GroupedList
      items={groups}
      onEndReached={onEndReached}
      renderRow={group => <PieceGroupRow group={group} onPress={() => onSelect(group.id)} />}
    />
  );
}
