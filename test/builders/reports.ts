import Papa from 'papaparse';
import { insertRows } from '../../database/statements';
import type { SaleRow } from '../../database/tables/markets';
import type { ServiceContext } from '../../services/serviceContext';
import type { TestDevice } from '../testDevice';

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

/** Parses the file that was shared last, into records keyed by column name. */
export function parseSharedCsv(device: TestDevice): Record<string, string>[] {
  const text = device.shareSheet.sharedFiles.at(-1)?.text ?? '';
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
