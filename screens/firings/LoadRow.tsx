import type { ReactNode } from 'react';
import { Badge } from '../../components/display/Badge';
import { ListRow } from '../../components/display/ListRow';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../components/pieces/PiecePhoto';
import { useStage } from '../../contexts/StudioSetupContext';
import type { PieceResult } from '../../domain/firings';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { OUTCOME_STYLES } from './outcomeStyles';

interface LoadRowProps {
  group: PieceGroup & PieceResult;
  /** False while the kiln is still loaded. */
  showsOutcome: boolean;
  /** Tells apart the parts of a batch that have gone different ways. */
  showsStage?: boolean;
  onPress: () => void;
}

/** The pieces of one group that share a result. */
export function LoadRow({ group, showsOutcome, showsStage, onPress }: LoadRowProps): ReactNode {
  const stageName = useStage(showsStage ? group.stageId : undefined)?.name;
  const subtitle = joinDetails([describePieceGroup(group), group.failureReason ?? stageName]);
  const outcomeStyle = OUTCOME_STYLES[group.outcome];
  return (
    <ListRow
      title={group.name}
      subtitle={subtitle}
      accessibilityLabel={
        showsOutcome ? `${group.name}, ${subtitle}, ${outcomeStyle.label}` : undefined
      }
      leading={<PiecePhoto piece={group} />}
      trailing={showsOutcome ? <Badge {...outcomeStyle} /> : undefined}
      onPress={onPress}
    />
  );
}
