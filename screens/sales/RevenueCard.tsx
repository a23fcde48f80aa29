import pluralize from 'pluralize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/display/Card';
import { ThemedText } from '../../components/display/ThemedText';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useToday } from '../../contexts/TodayContext';
import { getYearStart, sumByYear, type PeriodTotal } from '../../domain/salesPeriods';
import type { SalesSummary } from '../../services/salesHistory/salesSummary';
import { joinDetails } from '../../utils/text';
import { RevenueChart } from './RevenueChart';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;

/** A longer history can also be charted by year. */
const MAX_MONTHS_WITHOUT_YEARS = 12;

/** A total with more characters is set in smaller type. */
const MAX_DISPLAY_LENGTH = 12;

export function RevenueCard({ summary }: { summary: SalesSummary }): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const { revenue, saleCount, stallFees, months } = summary;
  const revenueText = formatAmount(revenue);
  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <ThemedText variant="overline" color="textMuted">
          Revenue
        </ThemedText>
        <ThemedText
          variant={revenueText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          isNumeric
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
          numberOfLines={1}
        >
          {revenueText}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {joinDetails([
            pluralize('sale', saleCount, true),
            stallFees > 0 && `${formatAmount(revenue - stallFees)} after stall fees`,
          ])}
        </ThemedText>
      </View>
      <RevenueTrend months={months} />
    </Card>
  );
}

function RevenueTrend({ months }: { months: PeriodTotal[] }): ReactNode {
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  const currentYearStart = getYearStart(useToday());
  const isCurrentYear = months.every(total => getYearStart(total.startDate) === currentYearStart);
  const offersYears = months.length > MAX_MONTHS_WITHOUT_YEARS;
  return (
    <>
      {offersYears && unit === 'year' ? (
        <RevenueChart key="year" totals={sumByYear(months)} labelFormat="year" />
      ) : (
        <RevenueChart
          key="month"
          totals={months}
          labelFormat={isCurrentYear ? 'month' : 'monthAndYear'}
        />
      )}
      {offersYears && <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />}
    </>
  );
}
