import type { UseQueryResult } from '@tanstack/react-query';
import type { SaleSummary } from '../../services/sales/saleQueries';
import {
  listBestSellers,
  type BestSeller,
  type BestSellerKind,
} from '../../services/salesHistory/bestSellers';
import { listSalesPage } from '../../services/salesHistory/listSalesPage';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import {
  getSalesSummary,
  listEventTotals,
  type EventTotal,
  type SalesSummary,
} from '../../services/salesHistory/salesSummary';
import {
  usePagedServiceQuery,
  useServiceQuery,
  type PagedQueryState,
  type QueryState,
} from '../useServiceQuery';

export function useSalesSummaryQuery(filter: SalesFilter): UseQueryResult<SalesSummary> {
  return useServiceQuery(
    ['salesSummary', filter],
    ({ database }) => getSalesSummary(database, filter),
    { keepsPreviousData: true },
  );
}

export function useSalesQuery(filter: SalesFilter): PagedQueryState<SaleSummary> {
  return usePagedServiceQuery<SaleSummary, string>(['sales', filter], ({ database }, cursor) =>
    listSalesPage(database, filter, cursor),
  );
}

export function useBestSellersQuery(
  kind: BestSellerKind,
  filter: SalesFilter,
): QueryState<BestSeller[]> {
  return useServiceQuery(
    ['bestSellers', kind, filter],
    ({ database }) => listBestSellers(database, kind, filter),
    { keepsPreviousData: true },
  );
}

export function useEventTotalsQuery(filter: SalesFilter): QueryState<EventTotal[]> {
  return useServiceQuery(['eventTotals', filter], ({ database }) =>
    listEventTotals(database, filter),
  );
}
