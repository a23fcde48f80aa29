import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SheetScrollView } from './SheetScrollView';

const VIEWPORT_HEIGHT = 200;

function renderScrollView() {
  render(
    <SheetScrollView>
      <TextInput aria-label="Notes" />
    </SheetScrollView>,
  );
  fireEvent(screen.getByLabelText('Notes'), 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
}

function showKeyboard({ fieldTop, fieldHeight }) {
  TextInput.State.currentlyFocusedInput.mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, fieldHeight),
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  renderScrollView();
});

test('scrolls to a focused field below the viewport', () => {
  showKeyboard({ fieldTop: 300, fieldHeight: 50 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 182 });
});

test('scrolls to the top of a field that is taller than the viewport', () => {
  showKeyboard({ fieldTop: 300, fieldHeight: 240 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

test('does not scroll for a field that is already in view', () => {
  fireEvent.scroll(screen.getByLabelText('Notes'), { nativeEvent: { contentOffset: { y: 250 } } });

  showKeyboard({ fieldTop: 300, fieldHeight: 50 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
