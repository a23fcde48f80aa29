import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{}],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const VALUE = new Date(2027, 0, 12, 9);
const PROPS = {
  title: 'Due time',
  mode: 'time',
  value: VALUE,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("opens the system dialog with the device's clock format", () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: VALUE, is24Hour: true });
});

test('confirms the chosen value', () => {
  const chosenValue = new Date(2027, 0, 12, 17);
  render(<AndroidDateTimePicker {...PROPS} />);

  getDialogOptions().onValueChange({}, chosenValue);

  expect(PROPS.onConfirm).toHaveBeenCalledWith(chosenValue);
});

test.each(['onDismiss', 'onError'])("dismisses on the library's %s", callbackName => {
  render(<AndroidDateTimePicker {...PROPS} />);

  getDialogOptions()[callbackName]();

  expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
});

test('does not reopen when its parent renders', () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  screen.rerender(<AndroidDateTimePicker {...PROPS} value={new Date(VALUE)} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
