import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { ConfirmationDialog } from './ConfirmationDialog';

function renderDialog() {
  const callbacks = { onCancel: jest.fn(), onDelete: jest.fn(), onDismiss: jest.fn() };
  render(
    <ConfirmationDialog
      isVisible
      title="Delete this sale?"
      message="The piece can go back to Finished."
      onDismiss={callbacks.onDismiss}
      actions={[
        { label: 'Cancel', role: 'cancel', onPress: callbacks.onCancel },
        { label: 'Delete and restore', role: 'default', onPress: jest.fn() },
        { label: 'Delete', role: 'destructive', onPress: callbacks.onDelete },
      ]}
    />,
  );
  finishAnimation();
  return callbacks;
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(1000));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Only iOS reports the removal of the modal's view controller. */
function finishDismissal() {
  finishAnimation();
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss?.());
}

describeOnBothSystems(() => {
  test('shows the title and the message', () => {
    renderDialog();

    expect(screen.getByRole('header', { name: 'Delete this sale?' })).toBeTruthy();
    expect(screen.getByText('The piece can go back to Finished.')).toBeTruthy();
  });

  test('puts the cancel action last', () => {
    renderDialog();

    expect(screen.getAllByRole('button')[2]).toHaveTextContent('Cancel');
  });

  test('delivers only the first of several presses', () => {
    const { onCancel, onDelete } = renderDialog();

    pressButton('Delete');
    pressButton('Delete');
    pressButton('Cancel');
    finishDismissal();

    expect(onDelete).toHaveBeenCalledTimes(1);
    expect(onCancel).not.toHaveBeenCalled();
  });

  test('opens again if a second confirmation keeps it visible', () => {
    renderDialog();

    pressButton('Delete');
    finishDismissal();
    finishAnimation();

    expect(screen.getByRole('button', { name: 'Delete' })).toBeTruthy();
  });
});

describeOn('ios', () => {
  test('holds the action until the view controller is removed', () => {
    const { onDelete } = renderDialog();

    pressButton('Delete');
    finishAnimation();

    expect(onDelete).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  test('dismisses on Back', () => {
    const { onDismiss } = renderDialog();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    finishAnimation();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
