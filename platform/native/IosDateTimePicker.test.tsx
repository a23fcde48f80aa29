import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

const INITIAL_DATE = new Date(2027, 0, 12);
const CHOSEN_DATE = new Date(2027, 0, 15);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <SafeAreaInsetsContext.Provider value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <IosDateTimePicker title="Due date" mode="date" value={INITIAL_DATE} {...callbacks} />
    </SafeAreaInsetsContext.Provider>,
  );
  return callbacks;
}

function finishDismissal() {
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

test('confirms the chosen date', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, CHOSEN_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  finishDismissal();

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test('holds the result until the view controller is removed', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).not.toHaveBeenCalled();
});

test('discards the chosen date on Cancel', () => {
  const { onConfirm, onDismiss } = renderPicker();

  fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, CHOSEN_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  finishDismissal();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
