import type { ReactNode } from 'react';
import { Badge } from '../../components/display/Badge';
import { ListRow } from '../../components/display/ListRow';
import { describePieceGroup } from '../../components/pieces/describePieceGroup';
import { PiecePhoto } from '../../components/pieces/PiecePhoto';
import type { PieceResult } from '../../domain/firings';
import type { PieceGroup } from '../../services/pieces/pieceGroups';
import { joinDetails } from '../../utils/text';
import { OUTCOME_STYLES } from './outcomeStyles';

interface LoadRowProps {
  group: PieceGroup & PieceResult;
  /** False while the kiln is still loaded. */
  showsOutcome: boolean;
  onPress: () => void;
}

/** The pieces of one group that share a result. */
export function LoadRow({ group, showsOutcome, onPress }: LoadRowProps): ReactNode {
  const subtitle = joinDetails([describePieceGroup(group), group.failureReason]);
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
