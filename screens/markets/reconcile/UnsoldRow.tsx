import type { ReactNode } from 'react';
import { ListRow } from '../../../components/display/ListRow';
import { describePieceGroup } from '../../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../../components/pieces/PiecePhoto';
import { useStage } from '../../../contexts/StudioSetupContext';
import { useCatalogName } from '../../../hooks/catalog/useCatalogQuery';
import type { PieceGroup } from '../../../services/pieces/pieceGroups';
import { joinDetails } from '../../../utils/text';

interface UnsoldRowProps {
  group: PieceGroup;
  isReturned: boolean;
  onPress: () => void;
}

/** Says where an unsold group will go when the event closes, or where it has gone. */
export function UnsoldRow({ group, isReturned, onPress }: UnsoldRowProps): ReactNode {
  const stage = useStage(group.stageId);
  const locationName = useCatalogName('locations', group.locationId) ?? 'the studio';
  const destination = `${isReturned ? 'Returned' : 'Back'} to ${locationName}`;
  return (
    <ListRow
      title={group.name}
      subtitle={joinDetails([
        describePieceGroup(group),
        stage?.kind === 'finished' ? destination : stage?.name,
      ])}
      subtitleColor={stage?.kind === 'failed' ? 'danger' : undefined}
      leading={<PiecePhoto piece={group} />}
      onPress={onPress}
    />
  );
}
