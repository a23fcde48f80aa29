import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import { useRef, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../platform/dialogs';
import { DialogCard } from './DialogCard';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const inputRef = useRef<HTMLInputElement>(null);
  const formatBound = (bound?: Date) =>
    bound && mode === 'date' ? format(bound, INPUT_FORMATS.date) : undefined;

  function confirmInput(): void {
    if (!inputRef.current?.reportValidity()) return;
    const parsedValue = parse(inputRef.current.value, INPUT_FORMATS[mode], value);
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onConfirm(mode === 'date' ? set(parsedValue, timeOfDay) : parsedValue);
  }

  return (
    <DialogCard
      title={title}
      onDismiss={onDismiss}
      actions={[
        { label: 'Done', role: 'default', onPress: confirmInput },
        { label: 'Cancel', role: 'cancel', onPress: onDismiss },
      ]}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        className="date-time-input"
        defaultValue={format(value, INPUT_FORMATS[mode])}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
      />
    </DialogCard>
  );
}
