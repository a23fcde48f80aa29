import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { useAmountFieldProps } from '../../components/fields/useAmountFieldProps';
import { useMoneyFormatter } from '../../contexts/StudioSetupContext';
import { createOptionalAmountSchema } from '../../domain/inputSchemas';
import type { MoneyFormat } from '../../domain/money';
import { getCodeMessage } from '../../messages/getErrorMessage';

interface LiveAmount {
  /** Minor units, or null if the text is blank or invalid. */
  amount: number | null;
  error: string | undefined;
}

export function parseLiveAmount(text: string, format: MoneyFormat): LiveAmount {
  const result = createOptionalAmountSchema(format).safeParse(text);
  const errorCode = result.error?.issues[0]?.message;
  return { amount: result.data ?? null, error: errorCode && getCodeMessage(errorCode) };
}

/** An optional amount that takes effect, and is checked, on every keystroke. */
export function LiveAmountField(props: TextFieldProps & { value: string }): ReactNode {
  const money = useMoneyFormatter();
  return (
    <TextField
      {...useAmountFieldProps()}
      error={parseLiveAmount(props.value, money).error}
      {...props}
    />
  );
}
