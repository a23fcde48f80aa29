import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/display/Card';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { EventTotal } from '../../services/salesHistory/salesSummary';
import { BarRow } from './BarRow';
import { describeEventTotal, getEventTotalName } from './eventTotalLabels';

const MAX_BAR_COUNT = 6;

interface EventChartSectionProps {
  /** Highest revenue first. */
  totals: EventTotal[];
  onShowAll: () => void;
}

export function EventChartSection({ totals, onShowAll }: EventChartSectionProps): ReactNode {
  const { formatShortAmount } = useMoneyFormatter();
  const dateFormatter = useDateFormatter();
  const showAllAction = { label: `Show all ${totals.length}`, onPress: onShowAll };
  return (
    <View>
      <SectionHeading
        title="By event"
        action={totals.length > MAX_BAR_COUNT ? showAllAction : undefined}
      />
      <Card className="gap-3.5 p-4">
        {totals.slice(0, MAX_BAR_COUNT).map(total => (
          <BarRow
            key={String(total.eventId)}
            name={getEventTotalName(total)}
            detail={describeEventTotal(total, dateFormatter)}
            valueText={formatShortAmount(total.revenue)}
            value={total.revenue}
            maxValue={totals[0]?.revenue ?? 0}
          />
        ))}
      </Card>
    </View>
  );
}
