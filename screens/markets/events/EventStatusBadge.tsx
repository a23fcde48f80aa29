import type { ReactNode } from 'react';
import { Badge } from '../../../components/display/Badge';
import type { MarketEventRow } from '../../../database/tables/markets';

const STATUS_BADGES = {
  planned: { label: 'Planned', tone: 'info' },
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

export function EventStatusBadge({ status }: Pick<MarketEventRow, 'status'>): ReactNode {
  return <Badge {...STATUS_BADGES[status]} />;
}
