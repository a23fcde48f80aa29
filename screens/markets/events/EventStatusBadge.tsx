import type { ReactNode } from 'react';
import { Badge } from '../../../components/display/Badge';
import type { MarketEventRow } from '../../../database/tables/markets';
import { useIsCompact } from '../../../hooks/useIsCompact';

const STATUS_BADGES = {
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

/** A planned event has no badge: its date already says so. */
export function EventStatusBadge({ status }: Pick<MarketEventRow, 'status'>): ReactNode {
  const isCompact = useIsCompact();
  return status !== 'planned' && !isCompact && <Badge {...STATUS_BADGES[status]} />;
}
