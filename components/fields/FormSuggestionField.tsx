import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { normalizeName } from '../../utils/text';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface FormSuggestionFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  suggestions: readonly string[];
  /** Gives a chip's accessible name. The chip whose name equals that of the text is selected. */
  formatValue?: (text: string) => string;
}

/** A text field above a row of chips that fill it with one tap. */
export function FormSuggestionField<Values extends FieldValues, Output>({
  suggestions,
  formatValue = text => text,
  className,
  ...props
}: FormSuggestionFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const selectedName = normalizeName(formatValue(field.value));

  return (
    <View className={className}>
      <FormTextField {...props} />
      <View className="pt-1.5">
        <ChipRow>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibilityLabel={formatValue(suggestion)}
              isSelected={normalizeName(formatValue(suggestion)) === selectedName}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
