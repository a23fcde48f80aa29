import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/display/RowGroup';
import { FormAmountField } from '../../../components/fields/FormAmountField';
import { FormTextField } from '../../../components/fields/FormTextField';
import { LocalDateRow } from '../../../components/fields/LocalDateRow';
import { FormBody } from '../../../components/layout/FormBody';
import { useMoneyFormatter } from '../../../contexts/StudioSetupContext';
import { createEventSchema, type EventValues } from '../../../domain/marketEvents';
import { useSaveEventMutation } from '../../../hooks/markets/useEventMutations';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { LocalDate } from '../../../utils/localDate';

interface EventFormProps {
  /** Undefined for a new event. */
  eventId?: string;
  initialValues: EventValues;
  onSaved: (eventId: string) => void;
}

export function EventForm({ eventId, initialValues, onSaved }: EventFormProps): ReactNode {
  const saveEvent = useSaveEventMutation(eventId);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createEventSchema(useMoneyFormatter())),
    defaultValues: initialValues,
  });
  const [date, endDate] = useWatch({ control, name: ['date', 'endDate'] });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  /** A last day that is not after the first makes it a one-day event. */
  function setDays(firstDay: LocalDate, lastDay: LocalDate | null): void {
    setValue('date', firstDay, { shouldDirty: true });
    setValue('endDate', lastDay && lastDay > firstDay ? lastDay : null, { shouldDirty: true });
  }

  const submitForm = handleSubmit(() =>
    saveEvent.mutate(getValues(), {
      onSuccess: savedEventId => {
        disableGuard();
        onSaved(savedEventId);
      },
    }),
  );

  return (
    <FormBody
      error={saveEvent.error}
      submitButton={{
        label: 'Save event',
        isBusy: saveEvent.isPending || saveEvent.isSuccess,
        onPress: () => void submitForm(),
      }}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField control={control} name="venue" label="Venue" autoCapitalize="words" />
      <RowGroup>
        <LocalDateRow label="Date" value={date} onChange={day => setDays(day, endDate)} />
        <LocalDateRow
          label="Last day"
          value={endDate}
          placeholder="Same day"
          minimumDate={date}
          onChange={day => setDays(date, day)}
        />
      </RowGroup>
      <FormAmountField
        control={control}
        name="stallFee"
        label="Stall fee"
        placeholder="0"
        hint="Taken off your sales to show what you cleared."
      />
      <FormAmountField
        control={control}
        name="openingFloat"
        label="Opening float"
        placeholder="0"
        hint="The cash you start with, for giving change."
      />
    </FormBody>
  );
}
