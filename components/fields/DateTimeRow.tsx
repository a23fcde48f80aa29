import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { useDateFormatter } from '../../contexts/TodayContext';
import type { DateTimePickerProps } from '../../platform/dialogs';
import { ValueRow } from '../display/ValueRow';

interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate'
> {
  label: string;
  value: Date | null;
  placeholder?: string;
  onChange: (value: Date) => void;
}

/** A row for a `RowGroup` that opens the device's date or time picker. */
export function DateTimeRow(props: DateTimeRowProps): ReactNode {
  const { label, value, placeholder, onChange, ...pickerProps } = props;
  const { DateTimePicker, clock } = usePlatform();
  const { formatLongDate, formatTime } = useDateFormatter();
  const [initialValue, setInitialValue] = useState<Date | null>(null);
  const formatValue = props.mode === 'date' ? formatLongDate : formatTime;

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialValue(value ?? props.minimumDate ?? new Date(clock.now()));
  }

  return (
    <>
      <ValueRow
        label={label}
        value={value && formatValue(value.getTime())}
        placeholder={placeholder}
        onPress={openPicker}
      />
      {initialValue && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          value={initialValue}
          onDismiss={() => setInitialValue(null)}
          onConfirm={pickedValue => {
            setInitialValue(null);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
