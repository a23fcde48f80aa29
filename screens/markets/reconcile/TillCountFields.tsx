import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../../components/display/ThemedText';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import {
  calculateDifference,
  calculateExpectedCash,
  type TillCounts,
} from '../../../domain/reconciliation';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { EventOverview } from '../../../services/markets/eventQueries';
import type { UnsoldStock } from '../../../services/markets/stockQueries';
import { LiveAmountField, parseLiveAmount } from '../LiveAmountField';
import { ForgottenSaleBanner } from './ForgottenSaleBanner';
import { CardCountCard, CashCountCard, TakingsCard } from './TillCards';

interface TillCountFieldsProps {
  event: EventOverview;
  stock: UnsoldStock;
  counts: TillCounts;
  onChange: (counts: TillCounts) => void;
}

export function TillCountFields(props: TillCountFieldsProps): ReactNode {
  const { event, stock, counts, onChange } = props;
  const money = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const countedCash = parseLiveAmount(counts.countedCash, money).amount;
  const cardTotal = parseLiveAmount(counts.cardTotal, money).amount;

  function renderField(name: keyof TillCounts, label: string): ReactNode {
    const { error } = parseLiveAmount(counts[name], money);
    return (
      <FieldFrame label={label} isLabelHidden error={error}>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <ThemedText variant="bodyStrong" aria-hidden>
            {label}
          </ThemedText>
          <LiveAmountField
            className={isLargeText ? 'w-full' : 'ml-auto w-[52%] max-w-[200px]'}
            label={label}
            isLabelHidden
            error={undefined}
            isInvalid={error !== undefined}
            textAlign="right"
            value={counts[name]}
            onChangeText={text => onChange({ ...counts, [name]: text })}
          />
        </View>
      </FieldFrame>
    );
  }

  return (
    <View className="gap-3">
      <CashCountCard event={event} counted={countedCash}>
        {renderField('countedCash', 'Counted cash')}
      </CashCountCard>
      <ForgottenSaleBanner
        eventId={event.id}
        stock={stock}
        method="cash"
        differenceAmount={calculateDifference(countedCash, calculateExpectedCash(event))}
      />
      <CardCountCard event={event} counted={cardTotal}>
        {renderField('cardTotal', 'Card total')}
      </CardCountCard>
      <ForgottenSaleBanner
        eventId={event.id}
        stock={stock}
        method="card"
        differenceAmount={calculateDifference(cardTotal, event.cardSales)}
      />
      <TakingsCard event={event} />
    </View>
  );
}
