import type { ReactNode } from 'react';
import { useStages } from '../../contexts/StudioSetupContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { GroupedList } from '../display/GroupedList';
import { ListRow } from '../display/ListRow';
import { describePieceGroup } from './describePieceGroup';
import { PiecePhoto } from './PiecePhoto';

interface PieceListRowsProps {
  groups: Pick<PieceGroup, 'id' | 'name' | 'serialNumbers' | 'stageId' | 'coverFileName'>[];
  /** Receives the group's first piece. */
  onSelect: (pieceId: string) => void;
  onEndReached?: () => void;
}

/** A virtualized list with one row per piece or batch, for a sheet. */
export function PieceListRows({ groups, onSelect, onEndReached }: PieceListRowsProps): ReactNode {
  const stages = useStages();
  return (
    <GroupedList
      items={groups}
      onEndReached={onEndReached}
      renderRow={group => (
        <ListRow
          title={group.name}
          subtitle={joinDetails([
            describePieceGroup(group),
            stages.find(stage => stage.id === group.stageId)?.name,
          ])}
          leading={<PiecePhoto piece={group} />}
          onPress={() => onSelect(group.id)}
        />
      )}
    />
  );
}
