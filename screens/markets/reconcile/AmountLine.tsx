import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';

interface AmountLineProps {
  label: string;
  /** Minor units, or null for an amount that was not counted. */
  amount: number | null;
  isTotal?: boolean;
}

export function AmountLine({ label, amount, isTotal = false }: AmountLineProps): ReactNode {
  const { formatAmount } = useMoneyFormatter();
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={amount === null ? 'textMuted' : 'text'}
        isNumeric
        className="ml-auto"
      >
        {amount === null ? 'Not counted' : formatAmount(amount)}
      </AppText>
    </View>
  );
}
