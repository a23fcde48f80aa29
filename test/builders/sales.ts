import { insertRows } from '../../database/statements';
import type { SaleRow } from '../../database/tables/markets';
import type { ServiceContext } from '../../services/serviceContext';

/** Inserts sale rows as given, without moving any piece. By default each is a cash custom item. */
export function insertSales(
  { database, platform }: ServiceContext,
  sales: Partial<SaleRow>[],
): Promise<void> {
  const rows = sales.map((overrides): SaleRow => ({
    id: platform.createId(),
    eventId: null,
    pieceId: null,
    basketId: null,
    description: 'Mug',
    price: 3800,
    method: 'cash',
    previousStageId: null,
    occurredAt: platform.clock.now(),
    localDate: '2026-03-10',
    ...overrides,
  }));
  return insertRows(database, 'sales', rows);
}
