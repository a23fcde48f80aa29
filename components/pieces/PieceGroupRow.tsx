import type { ReactNode } from 'react';
import { useStage } from '../../contexts/StudioSetupContext';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../display/ListRow';
import { describePieceGroup } from './describePieceGroup';
import { PiecePhoto } from './PiecePhoto';

interface PieceGroupRowProps {
  group: Pick<PieceGroup, 'name' | 'serialNumbers' | 'stageId' | 'coverFileName'>;
  /** Sets the photo's size and corner radius. */
  photoClassName?: string;
  onPress: () => void;
}

/** A piece or a batch, with its stage. */
export function PieceGroupRow({ group, photoClassName, onPress }: PieceGroupRowProps): ReactNode {
  const stageName = useStage(group.stageId)?.name;
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails([describePieceGroup(group), stageName])}
      leading={<PiecePhoto piece={group} className={photoClassName} />}
      onPress={onPress}
    />
  );
}
