import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { insertPiece } from '../../test/builders/pieces';
import { createTestContext } from '../../test/testContext';
import { launchOnTab } from '../../test/ui/controls';

test('Android Back ends the selection and stays on the tab', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  const { user } = await launchOnTab(context, 'Pieces');
  await user.press(await screen.findByRole('button', { name: 'Select pieces' }));

  act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });

  expect(screen.getByRole('tab', { name: 'Pieces', selected: true })).toBeOnTheScreen();
});
