import { useToday } from '../../contexts/TodayContext';
import type { FiringSummary } from '../../services/firings/listFirings';

/** The label of a firing that is still to come or still loaded, and null for any other. */
export function useFiringStatus(firing: FiringSummary): 'Planned' | 'Loaded' | null {
  const today = useToday();
  if (firing.unloadedAt !== null) return null;
  if (firing.date > today) return 'Planned';
  return firing.pieceCount > 0 ? 'Loaded' : null;
}
