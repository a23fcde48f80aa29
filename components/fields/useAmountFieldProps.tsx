import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { AppText } from '../display/AppText';
import type { TextFieldProps } from './TextField';

/** The keypad and the currency symbol of a money field. */
export function useAmountFieldProps(): Pick<
  TextFieldProps,
  'inputMode' | 'leading' | 'selectTextOnFocus'
> {
  const { currencySymbol, exponent } = useMoneyFormatter();
  return {
    inputMode: exponent === 0 ? 'numeric' : 'decimal',
    leading: <AppText color="textMuted">{currencySymbol}</AppText>,
    selectTextOnFocus: true,
  };
}
