import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../../components/display/ThemedText';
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
      <ThemedText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </ThemedText>
      <ThemedText
        variant="bodyStrong"
        color={amount === null ? 'textMuted' : 'text'}
        isNumeric
        className="ml-auto"
      >
        {amount === null ? 'Not counted' : formatAmount(amount)}
      </ThemedText>
    </View>
  );
}
