import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { AppText } from '../display/AppText';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A money field. Its value is the text as typed, for `createAmountSchema` to parse. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol, exponent } = useMoneyFormatter();
  return (
    <FormTextField
      inputMode={exponent === 0 ? 'numeric' : 'decimal'}
      leading={<AppText color="textMuted">{currencySymbol}</AppText>}
      selectTextOnFocus
      {...props}
    />
  );
}
