import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { useAmountFieldProps } from './useAmountFieldProps';

/** A money field. Its value is the text as typed, for `createAmountSchema` to parse. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return <FormTextField {...useAmountFieldProps()} {...props} />;
}
