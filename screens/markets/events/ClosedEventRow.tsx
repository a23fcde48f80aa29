import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/display/ListRow';
import { ThemedText } from '../../../components/display/ThemedText';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { useDateFormatter, useToday } from '../../../contexts/TodayContext';
import { getYearStart } from '../../../domain/salesPeriods';
import type { EventWithSales } from '../../../services/markets/eventQueries';
import { joinDetails } from '../../../utils/text';
import { DateTile } from './DateTile';

interface ClosedEventRowProps {
  event: EventWithSales;
  onPress: () => void;
}

export function ClosedEventRow({ event, onPress }: ClosedEventRowProps): ReactNode {
  const totalText = useMoneyFormatter().formatShortAmount(event.salesTotal);
  const { formatDate, formatDateParts } = useDateFormatter();
  const isCurrentYear = getYearStart(event.date) === getYearStart(useToday());
  const countText = pluralize('sale', event.saleCount, true);
  return (
    <ListRow
      title={event.name}
      subtitle={joinDetails([
        !isCurrentYear && formatDateParts(event.date, { year: 'numeric' }),
        countText,
      ])}
      accessibilityLabel={`${event.name}, ${formatDate(event.date)}, ${countText}, ${totalText}`}
      leading={<DateTile date={event.date} tone="neutral" />}
      trailing={
        <ThemedText
          variant="bodyStrong"
          isNumeric
          maxFontSizeMultiplier={1.5}
          className="max-w-[40%] text-right"
        >
          {totalText}
        </ThemedText>
      }
      onPress={onPress}
    />
  );
}
