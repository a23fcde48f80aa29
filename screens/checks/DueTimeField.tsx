import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { RowGroup } from '../../components/display/RowGroup';
import { DateTimeRow } from '../../components/fields/DateTimeRow';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { usePlatform } from '../../contexts/PlatformContext';
import { combineDateAndTime, listDueTimeChoices, type CheckInput } from '../../domain/checks';

export function DueTimeField({ control }: { control: Control<CheckInput> }): ReactNode {
  const { clock } = usePlatform();
  const { field } = useController({ control, name: 'dueAt' });
  const [choices, setChoices] = useState(() => listDueTimeChoices(clock.now()));
  const dueDate = new Date(field.value);

  /** Counts from the tap, because the form may have been open for a long time. */
  function selectChoice(label: string): void {
    const currentChoices = listDueTimeChoices(clock.now());
    const choice = currentChoices.find(currentChoice => currentChoice.label === label);
    setChoices(currentChoices);
    if (choice) field.onChange(choice.dueAt);
  }

  return (
    <FieldFrame label="When">
      <View className="-mt-1 flex-row flex-wrap gap-x-2 pb-1">
        {choices.map(({ label, dueAt }) => (
          <Chip
            key={label}
            label={label}
            isSelected={dueAt === field.value}
            onPress={() => selectChoice(label)}
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeRow
          label="Date"
          mode="date"
          value={dueDate}
          onChange={date => field.onChange(combineDateAndTime(date, dueDate))}
        />
        <DateTimeRow
          label="Time"
          mode="time"
          value={dueDate}
          onChange={time => field.onChange(combineDateAndTime(dueDate, time))}
        />
      </RowGroup>
    </FieldFrame>
  );
}
