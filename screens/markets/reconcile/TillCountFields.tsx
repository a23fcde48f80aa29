import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import {
  calculateDifference,
  calculateExpectedCash,
  type TillCounts,
} from '../../../domain/reconciliation';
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
  const countedCash = parseLiveAmount(counts.countedCash, money).amount;
  const cardTotal = parseLiveAmount(counts.cardTotal, money).amount;

  function renderField(name: keyof TillCounts, label: string): ReactNode {
    return (
      <View className="flex-row flex-wrap items-start justify-between gap-x-3">
        <AppText variant="bodyStrong" aria-hidden className="py-3.5">
          {label}
        </AppText>
        <LiveAmountField
          className="ml-auto w-[52%] max-w-[200px]"
          label={label}
          isLabelHidden
          textAlign="right"
          value={counts[name]}
          onChangeText={text => onChange({ ...counts, [name]: text })}
        />
      </View>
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
