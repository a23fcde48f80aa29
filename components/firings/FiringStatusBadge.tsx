import type { ReactNode } from 'react';
import { useToday } from '../../contexts/TodayContext';
import type { FiringSummary } from '../../services/firings/listFirings';
import { Badge } from '../display/Badge';

/** Marks a firing that is still to come or still loaded, and renders nothing for any other. */
export function FiringStatusBadge({ firing }: { firing: FiringSummary }): ReactNode {
  const today = useToday();
  if (firing.unloadedAt !== null) return null;
  if (firing.date > today) return <Badge label="Planned" tone="info" />;
  return firing.pieceCount > 0 && <Badge label="Loaded" tone="primary" />;
}
