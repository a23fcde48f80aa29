import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { formatCone, formatConeTemperature, parseConeRange } from '../../domain/cones';
import { FormSuggestionField } from '../fields/FormSuggestionField';
import type { FormTextFieldProps } from '../fields/FormTextField';

const RANGE_SUGGESTIONS = ['06–04', '5–6', '6', '6–10', '9–10', '10'];

interface FormConeFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  /** Defaults to the usual ranges of clays and glazes. */
  suggestions?: readonly string[];
}

function describeTemperature(text: string): string | undefined {
  if (text.trim() === '') return undefined;
  const range = parseConeRange(text);
  return range
    ? formatConeTemperature(range)
    : 'Not a cone Wareboard knows. It’s kept as typed, with no kiln warnings.';
}

/** A cone or a range of cones as text, with its temperature and one-tap suggestions. */
export function FormConeField<Values extends FieldValues, Output>({
  suggestions = RANGE_SUGGESTIONS,
  ...props
}: FormConeFieldProps<Values, Output>): ReactNode {
  const text = useWatch({ control: props.control, name: props.name });
  return (
    <FormSuggestionField
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="Such as 6, 04 or 5–6"
      {...props}
      hint={describeTemperature(text) ?? props.hint}
      suggestions={suggestions}
      formatValue={formatCone}
    />
  );
}
