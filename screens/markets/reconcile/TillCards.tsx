import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/display/Badge';
import { Card } from '../../../components/display/Card';
import { Divider } from '../../../components/display/Divider';
import { ThemedText } from '../../../components/display/ThemedText';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import {
  calculateDifference,
  calculateEventNet,
  calculateExpectedCash,
} from '../../../domain/reconciliation';
import type { EventOverview } from '../../../services/markets/eventQueries';
import { AmountLine } from './AmountLine';

interface CountCardProps {
  event: EventOverview;
  /** Minor units, or null if not counted. */
  counted: number | null;
  /** Shows `counted`, as a field or as a line. */
  children: ReactNode;
}

export function CashCountCard({ event, counted, children }: CountCardProps): ReactNode {
  const expectedCash = calculateExpectedCash(event);
  return (
    <TitledCard title="Cash" differenceAmount={calculateDifference(counted, expectedCash)}>
      <AmountLine label="Opening float" amount={event.openingFloat} />
      <AmountLine label="Cash sales" amount={event.cashSales} />
      <AmountLine label="Expected" amount={expectedCash} />
      {children}
    </TitledCard>
  );
}

export function CardCountCard({ event, counted, children }: CountCardProps): ReactNode {
  return (
    <TitledCard title="Card" differenceAmount={calculateDifference(counted, event.cardSales)}>
      <AmountLine label="Expected" amount={event.cardSales} />
      {children}
    </TitledCard>
  );
}

export function TakingsCard({ event }: { event: EventOverview }): ReactNode {
  return (
    <TitledCard title="Takings" differenceAmount={null}>
      <AmountLine label="Cash" amount={event.cashSales} />
      <AmountLine label="Card" amount={event.cardSales} />
      {event.otherSales > 0 && <AmountLine label="Other" amount={event.otherSales} />}
      <AmountLine label="Stall fee" amount={-event.stallFee} />
      <Divider />
      <AmountLine label="After fee" amount={calculateEventNet(event)} isTotal />
    </TitledCard>
  );
}

interface TitledCardProps {
  title: string;
  differenceAmount: number | null;
  children: ReactNode;
}

function TitledCard({ title, differenceAmount, children }: TitledCardProps): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <View
        aria-live="polite"
        className="min-h-7 flex-row flex-wrap content-center items-center justify-between gap-x-3"
      >
        <ThemedText variant="heading" role="heading">
          {title}
        </ThemedText>
        {differenceAmount !== null && <DifferenceBadge differenceAmount={differenceAmount} />}
      </View>
      {children}
    </Card>
  );
}

function DifferenceBadge({ differenceAmount }: { differenceAmount: number }): ReactNode {
  const amountText = useMoneyFormatter().formatAmount(differenceAmount);
  if (differenceAmount > 0) return <Badge tone="warning" label={`Difference +${amountText}`} />;
  return (
    <Badge tone={differenceAmount < 0 ? 'danger' : 'success'} label={`Difference ${amountText}`} />
  );
}
