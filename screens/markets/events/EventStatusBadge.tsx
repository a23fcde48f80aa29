import type { ReactNode } from 'react';
import { Badge } from '../../../components/display/Badge';
import type { MarketEventRow } from '../../../database/tables/markets';

const STATUS_BADGES = {
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

/** A planned event has no badge: its date already says so. */
export function EventStatusBadge({ status }: Pick<MarketEventRow, 'status'>): ReactNode {
  return status !== 'planned' && <Badge {...STATUS_BADGES[status]} />;
}
