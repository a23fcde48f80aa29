import { screen } from '@testing-library/react-native';
import { setAppVisibility } from '../interactions';
import { relaunchApp } from '../renderApp';
import { findButton } from '../ui/controls';
import { openNewPieceEditor } from '../ui/pieces';

test('acceptance 3: text typed before the app is killed is restored from a draft on Today', async () => {
  const { user, device, platform } = await openNewPieceEditor();
  await user.paste(screen.getByLabelText('Name'), 'Lidded jar');
  await user.paste(screen.getByLabelText('Notes'), 'Sunken knob');

  await setAppVisibility(device, 'background');
  const relaunched = await relaunchApp(platform);
  await relaunched.user.press(await findButton(/^Draft, Lidded jar/));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lidded jar');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sunken knob');
});
