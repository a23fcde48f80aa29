import pluralize from 'pluralize';
import { SaleRow } from '../../../components/sales/SaleRow';
import type { SaleSummary } from '../../../services/sales/saleQueries';
import { createRowEntries, createSection, type ListEntry } from '../EntryList';

export function createSaleEntries(
  sales: readonly SaleSummary[],
  onPressSale: (saleId: string) => void,
): ListEntry[] {
  return createSection(
    pluralize('sale', sales.length, true),
    createRowEntries('sale', sales, sale => (
      <SaleRow sale={sale} onPress={() => onPressSale(sale.id)} />
    )),
  );
}
