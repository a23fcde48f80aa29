import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { ThemedText } from '../display/ThemedText';
import type { TextFieldProps } from './TextField';

/** The keypad and the currency symbol of a money field. */
export function useAmountFieldProps(): Pick<
  TextFieldProps,
  'inputMode' | 'leading' | 'selectTextOnFocus'
> {
  const { currencySymbol, exponent } = useMoneyFormatter();
  return {
    inputMode: exponent === 0 ? 'numeric' : 'decimal',
    leading: <ThemedText color="textMuted">{currencySymbol}</ThemedText>,
    selectTextOnFocus: true,
  };
}
