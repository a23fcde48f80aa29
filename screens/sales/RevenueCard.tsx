import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/display/Card';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import type { SalesSummary } from '../../services/salesHistory/salesSummary';
import { joinDetails } from '../../utils/text';
import { MonthlyChart } from './MonthlyChart';

export function RevenueCard({ summary }: { summary: SalesSummary }): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  const { revenue, saleCount, stallFees, months } = summary;
  return (
    <Card className="gap-3 p-4">
      <View accessible>
        <AppText variant="overline" color="textMuted">
          Revenue
        </AppText>
        <AppText variant="display" isNumeric adjustsFontSizeToFit numberOfLines={1}>
          {formatAmount(revenue)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            pluralize('sale', saleCount, true),
            stallFees > 0 && `${formatAmount(revenue - stallFees)} after stall fees`,
          ])}
        </AppText>
      </View>
      <MonthlyChart months={months} />
    </Card>
  );
}
