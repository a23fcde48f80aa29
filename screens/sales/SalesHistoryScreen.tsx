import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipRow';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useShareSalesCsvMutation } from '../../hooks/exports/useExportMutations';
import { useSalesSummaryQuery } from '../../hooks/salesHistory/useSalesHistoryQueries';
import { BestSellersSection } from './BestSellersSection';
import { EventChartSection } from './EventChartSection';
import { RevenueCard } from './RevenueCard';
import { SalesList } from './SalesList';
import { useSalesFilter, type SalesFilterControls } from './useSalesFilter';

export function SalesHistoryScreen(): ReactNode {
  const controls = useSalesFilter();
  const { filter } = controls;
  const summaryQuery = useSalesSummaryQuery(filter);
  const shareSales = useShareSalesCsvMutation();
  const hasSales = !!summaryQuery.data?.saleCount;
  // Just after the filter is cleared, the summary on screen is still the filtered one.
  const isFiltered = controls.isFiltered || summaryQuery.isPlaceholderData;

  return (
    <Screen>
      <StackHeader title="Sales History">
        {hasSales && (
          <IconButton
            icon={Share}
            label="Export these sales"
            isDisabled={shareSales.isPending}
            onPress={() => shareSales.mutate(filter)}
          />
        )}
      </StackHeader>
      {(hasSales || isFiltered) && <FilterChips controls={controls} />}
      <QueryView query={summaryQuery}>
        {summary =>
          summary.saleCount === 0 ? (
            <ScreenBody>
              {isFiltered ? <NoMatches onClear={controls.clearFilter} /> : <NoSales />}
            </ScreenBody>
          ) : (
            <SalesList filter={filter} months={summary.months}>
              <RevenueCard summary={summary} />
              {filter.eventId === undefined && (
                <EventChartSection totals={summary.events} onShowAll={controls.chooseEvent} />
              )}
              <BestSellersSection filter={filter} />
            </SalesList>
          )
        }
      </QueryView>
    </Screen>
  );
}

function FilterChips({ controls }: { controls: SalesFilterControls }): ReactNode {
  const { filter, periodLabel, eventLabel } = controls;
  return (
    <View className="px-5 pb-1">
      <ChipRow>
        <Chip
          role="button"
          label={periodLabel}
          accessibilityLabel={`Dates, ${periodLabel}`}
          isSelected={filter.dateRange !== undefined}
          trailingIcon={ChevronDown}
          onPress={controls.choosePeriod}
        />
        <Chip
          role="button"
          label={eventLabel}
          accessibilityLabel={`Event, ${eventLabel}`}
          isSelected={filter.eventId !== undefined}
          trailingIcon={ChevronDown}
          onPress={controls.chooseEvent}
        />
      </ChipRow>
    </View>
  );
}

function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyView
      title="No sales match"
      message="Try other dates or another event."
      action={{ label: 'Show all sales', variant: 'secondary', onPress: onClear }}
    />
  );
}

function NoSales(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyView
      illustration="stall"
      title="No sales yet"
      message="Sell a piece, at a market or from the studio, and your revenue will show here."
      action={{
        label: 'Plan an event',
        icon: Plus,
        onPress: () => navigation.navigate('EventEditor'),
      }}
    />
  );
}
