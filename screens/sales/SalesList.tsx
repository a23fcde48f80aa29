import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GroupedRow } from '../../components/display/GroupedRow';
import { ThemedText } from '../../components/display/ThemedText';
import { SaleRow } from '../../components/sales/SaleRow';
import { useEditSale } from '../../components/sales/useEditSale';
import { QueryView } from '../../components/states/QueryView';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import { getMonthStart, type PeriodTotal } from '../../domain/salesPeriods';
import { useSalesQuery } from '../../hooks/salesHistory/useSalesHistoryQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { SaleSummary } from '../../services/sales/saleQueries';
import type { SalesFilter } from '../../services/salesHistory/salesFilter';
import { GUTTER } from '../../theme/layout';

interface SalesListProps {
  filter: SalesFilter;
  months: PeriodTotal[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** The sales that match `filter`, latest first, under a heading for each month. */
export function SalesList({ filter, months, children }: SalesListProps): ReactNode {
  const query = useSalesQuery(filter);
  const editSale = useEditSale();
  const paddingBottom = useBottomInset();

  function renderSale(sales: SaleSummary[], sale: SaleSummary, index: number): ReactElement {
    const month = getMonthStart(sale.localDate);
    const isInMonth = (other?: SaleSummary) => !!other && getMonthStart(other.localDate) === month;
    const isFirst = !isInMonth(sales[index - 1]);
    const total = isFirst && months.find(candidate => candidate.startDate === month);
    return (
      <>
        {total && <MonthHeading total={total} />}
        <GroupedRow isFirst={isFirst} isLast={!isInMonth(sales[index + 1])}>
          <SaleRow sale={sale} showsEvent onPress={() => editSale(sale.id)} />
        </GroupedRow>
      </>
    );
  }

  return (
    <QueryView query={query}>
      {sales => (
        <FlashList
          // A new filter starts at the top, where its totals are.
          key={JSON.stringify(filter)}
          data={sales}
          extraData={months}
          keyExtractor={sale => sale.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
          ListHeaderComponent={<View className="gap-4 pt-1">{children}</View>}
          renderItem={({ item, index }) => renderSale(sales, item, index)}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryView>
  );
}

function MonthHeading({ total }: { total: PeriodTotal }): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const { formatDateParts } = useDateFormatter();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2.5 pt-[26px]">
      <ThemedText variant="heading" role="heading">
        {formatDateParts(total.startDate, { month: 'long', year: 'numeric' })}
      </ThemedText>
      <ThemedText variant="captionStrong" color="textMuted" isNumeric>
        {formatAmount(total.revenue)}
      </ThemedText>
    </View>
  );
}
