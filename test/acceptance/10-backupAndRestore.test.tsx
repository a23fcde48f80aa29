import { screen } from '@testing-library/react-native';
import { insertPhotographedPiece } from '../builders/backup';
import { sellPieces } from '../builders/markets';
import { hasPhotoFile } from '../builders/photos';
import { insertPiece } from '../builders/pieces';
import { pressDialogButton } from '../interactions';
import { renderApp } from '../renderApp';
import { createTestContext } from '../testContext';
import { completeRestore, pressSettingsRow } from '../ui/backup';
import { findButton } from '../ui/controls';

test('acceptance 10: a piece deleted after a backup returns with the restore', async () => {
  const context = await createTestContext();
  const { photo } = await insertPhotographedPiece(context, 'Moon jar');
  await sellPieces(context, [await insertPiece(context, { stageName: 'Finished', price: 3800 })]);
  const app = await renderApp(context.platform);
  const { user, device } = app;

  await pressSettingsRow(app, /^Back up/);
  await user.press(await findButton(/^Choose a backup folder/));
  await user.press(await findButton('Back up now'));
  await screen.findByText('Saved to your backup folder');
  await user.press(await findButton('Back'));
  await user.press(await findButton('Back'));

  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  await user.press(await findButton(/^Moon jar/));
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete piece'));
  await pressDialogButton('Delete');
  await screen.findByRole('tab', { name: 'Today' });

  device.documentPicker.archiveBytes = device.backupDirectory.copiedFiles[0].bytes;
  await pressSettingsRow(app, /^Restore a backup/);
  expect(await screen.findByLabelText('Pieces: now 1, backup 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: now 0, backup 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sales: now 1, backup 1')).toBeOnTheScreen();
  await completeRestore(app);

  await user.press(screen.getByRole('tab', { name: 'Pieces' }));
  expect(await findButton(/^Moon jar/)).toBeOnTheScreen();
  expect(hasPhotoFile(context, photo)).toBe(true);
  await pressSettingsRow(app, /^Recovery copies/);
  expect(await findButton(/Before a restore/)).toBeOnTheScreen();
});
