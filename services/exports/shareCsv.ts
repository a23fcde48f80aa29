import sql from 'sql-template-tag';
import { formatPlainAmount, type MoneyFormat } from '../../domain/money';
import type { Platform } from '../../platform/platform';
import { toLocalDate } from '../../utils/localDate';
import { PIECE_GLAZE_NAMES } from '../glazes/pieceGlazes';
import { matchSalesFilter, type SalesFilter } from '../salesHistory/salesFilter';
import type { ServiceContext } from '../serviceContext';
import { getMoneyFormat } from '../settings/getSettings';
import { createExportPath } from './exportPaths';
import { formatCsv, type CsvRow } from './formatCsv';

const INVENTORY_COLUMNS = ['id', 'name', 'stage', 'clay', 'glazes', 'location', 'price', 'tags'];
const SALES_COLUMNS = ['date', 'event', 'description', 'method', 'price'];

/** Keyed by column name. `price` is in minor units. */
type ExportRecord = Record<string, string | number | null> & { price: number | null };

/** Shares every saved piece, in number order. The `id` column is the piece's serial number. */
export async function shareInventoryCsv(context: ServiceContext): Promise<void> {
  const records = await context.database.queryAll<ExportRecord>(sql`
    SELECT
      serialNumber AS id, pieces.name, stages.name AS stage, clayBodies.name AS clay,
      ${PIECE_GLAZE_NAMES} AS glazes, locations.name AS location, price,
      (SELECT group_concat(tags.name, ', ' ORDER BY tags.normalizedName)
        FROM pieceTags JOIN tags ON tags.id = tagId WHERE pieceId = pieces.id) AS tags
    FROM pieces
      JOIN stages ON stages.id = stageId
      LEFT JOIN clayBodies ON clayBodies.id = clayBodyId
      LEFT JOIN locations ON locations.id = locationId
    WHERE isDraft = 0 ORDER BY serialNumber`);
  await shareRecords(context, { title: 'inventory', columnNames: INVENTORY_COLUMNS, records });
}

/** Shares the sales that match `filter`, earliest first. */
export async function shareSalesCsv(context: ServiceContext, filter: SalesFilter): Promise<void> {
  const records = await context.database.queryAll<ExportRecord>(sql`
    SELECT localDate AS date, marketEvents.name AS event, description, method, price
    FROM sales LEFT JOIN marketEvents ON marketEvents.id = eventId
    WHERE ${matchSalesFilter(filter)} ORDER BY localDate, occurredAt, sales.rowid`);
  await shareRecords(context, { title: 'sales', columnNames: SALES_COLUMNS, records });
}

interface CsvExport {
  title: string;
  columnNames: string[];
  records: ExportRecord[];
}

async function shareRecords(
  { database, platform }: ServiceContext,
  { title, columnNames, records }: CsvExport,
): Promise<void> {
  const { exponent } = await getMoneyFormat(database, platform.locale);
  const moneyFormat: MoneyFormat = { exponent, decimalSeparator: '.' };
  const rows = records.map(record => createRow(record, columnNames, moneyFormat));
  const path = createCsvPath(platform, title);
  await platform.fileStore.writeText(path, formatCsv(columnNames, rows));
  await platform.shareSheet.shareFile(path, 'text/csv');
}

function createRow(record: ExportRecord, columnNames: string[], moneyFormat: MoneyFormat): CsvRow {
  const priceText = record.price === null ? null : formatPlainAmount(record.price, moneyFormat);
  return columnNames.map(name => (name === 'price' ? priceText : (record[name] ?? null)));
}

function createCsvPath(platform: Platform, title: string): string {
  const today = toLocalDate(platform.clock.now());
  return createExportPath(platform, `Wareboard ${title} ${today}`, 'csv');
}
