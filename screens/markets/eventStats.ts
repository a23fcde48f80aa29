import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { calculateEventNet } from '../../domain/reconciliation';
import type { EventOverview } from '../../services/markets/eventQueries';
import type { Stat } from './StatRow';

export function createSalesStats(
  event: EventOverview,
  { formatShortAmount }: MoneyFormatter,
): Stat[] {
  const net = calculateEventNet(event);
  return [
    { label: 'Sales', value: formatShortAmount(event.salesTotal) },
    { label: 'Sold', value: `${event.soldCount} of ${event.stockCount}` },
    { label: 'After fee', value: formatShortAmount(net), color: net > 0 ? 'success' : 'text' },
  ];
}

export function createStockStats(
  event: EventOverview,
  { formatShortAmount }: MoneyFormatter,
): Stat[] {
  const { pendingCount, packedCount } = event;
  return [
    { label: pendingCount === 1 ? 'Piece' : 'Pieces', value: String(pendingCount) },
    { label: 'Value', value: formatShortAmount(event.pendingValue) },
    {
      label: 'Packed',
      value: `${packedCount} of ${pendingCount}`,
      color: pendingCount > 0 && packedCount === pendingCount ? 'success' : 'text',
    },
  ];
}
