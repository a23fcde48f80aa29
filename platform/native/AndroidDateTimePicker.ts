import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../dialogs';
import { getDeviceLocale } from './device';

/** Opens the system dialog, which takes its colours from the activity's theme. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;

  // Effect events read the latest props, so a render of the parent does not reset the dialog.
  const confirmValue = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);
  const getOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    let isOpen = true;
    const handleDismissal = (): void => {
      if (!isOpen) return;
      isOpen = false;
      dismissPicker();
    };
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange(_event, date) {
        isOpen = false;
        confirmValue(date);
      },
      onDismiss: handleDismissal,
      onError: handleDismissal,
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}
