import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { joinConditions } from '../../database/statements';
import { createPage, PAGE_SIZE, type Page } from '../page';
import { SELECT_SALE_SUMMARIES, type SaleSummary } from '../sales/saleQueries';
import { matchSalesFilter, type SalesFilter } from './salesFilter';

/** Latest first. `cursor` is the id of the previous page's last sale. */
export async function listSalesPage(
  executor: SqlExecutor,
  filter: SalesFilter,
  cursor: string | null,
): Promise<Page<SaleSummary, string>> {
  const isMatch = joinConditions([
    matchSalesFilter(filter),
    cursor !== null &&
      sql`(sales.localDate, sales.occurredAt, sales.rowid)
        < (SELECT localDate, occurredAt, rowid FROM sales WHERE id = ${cursor})`,
  ]);
  const sales = await executor.queryAll<SaleSummary>(sql`
    ${SELECT_SALE_SUMMARIES} WHERE ${isMatch}
    ORDER BY sales.localDate DESC, sales.occurredAt DESC, sales.rowid DESC LIMIT ${PAGE_SIZE}`);
  return createPage(sales, sale => sale.id);
}
