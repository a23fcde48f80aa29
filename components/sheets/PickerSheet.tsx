import type { ReactNode } from 'react';
import { OptionListSheet, type CreateOption, type OptionSource } from './OptionListSheet';

interface PickerSheetProps<Value> extends OptionSource<Value> {
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Offers to add the searched text as a new option. */
  onCreate?: CreateOption;
  footer?: ReactNode;
}

/** Picks one value with one tap. */
export function PickerSheet<Value>({
  selectedValue,
  onSelect,
  ...props
}: PickerSheetProps<Value>): ReactNode {
  return (
    <OptionListSheet
      {...props}
      role="radio"
      selectedValues={[selectedValue]}
      onPressOption={onSelect}
    />
  );
}
