// These render host elements by name, so that service tests and the benchmark can create a
// platform without loading React Native.
import { createElement, type ReactNode } from 'react';
import type { ConfirmationDialogProps, DateTimePickerProps } from '../../platform/dialogs';

export const DIALOG_TEST_ID = 'confirmation-dialog';
export const DATE_TIME_PICKER_TEST_ID = 'date-time-picker';

export function FakeConfirmationDialog(props: ConfirmationDialogProps): ReactNode {
  if (!props.isVisible) return null;
  return createElement(
    'View',
    { testID: DIALOG_TEST_ID, onDismiss: props.onDismiss },
    createElement('Text', { role: 'heading' }, props.title),
    createElement('Text', null, props.message),
    props.actions.map(({ label, onPress }) =>
      createElement('Text', { key: label, role: 'button', onPress: () => onPress() }, label),
    ),
  );
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  function confirmValue(value: Date): void {
    const { minimumDate = value, maximumDate = value } = props;
    if (value < minimumDate || value > maximumDate) {
      throw new RangeError(`value ${value.toISOString()} is outside minimumDate and maximumDate`);
    }
    props.onConfirm(value);
  }

  return createElement(
    'View',
    { ...props, testID: DATE_TIME_PICKER_TEST_ID, onConfirm: confirmValue },
    createElement('Text', { role: 'heading' }, props.title),
  );
}
