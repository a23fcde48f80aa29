import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { WAITING_ROLES, type FiringType } from '../../../domain/firings';
import { useWaitingPieceIdsQuery } from '../../../hooks/firings/useFiringQueries';

export interface LoadProps {
  type: FiringType;
  /** Null for a new firing. */
  firingId: string | null;
  pieceIds: string[];
  onChange: (pieceIds: string[]) => void;
}

/** Adds every piece that waits for this type of firing. Renders nothing once none is left. */
export function AddAllButton({ type, firingId, pieceIds, onChange }: LoadProps): ReactNode {
  const waitingIds = useWaitingPieceIdsQuery(type, firingId).data ?? [];
  const loadedIds = new Set(pieceIds);
  const addedIds = waitingIds.filter(id => !loadedIds.has(id));
  const role = WAITING_ROLES[type];
  if (role === null || addedIds.length === 0) return null;

  return (
    <Button
      variant="secondary"
      icon={ListChecks}
      label={
        addedIds.length === 1
          ? `Add the ${role} piece`
          : `Add all ${addedIds.length} ${role} pieces`
      }
      onPress={() => onChange([...pieceIds, ...addedIds])}
    />
  );
}
