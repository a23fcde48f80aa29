import { screen } from '@testing-library/react-native';
import { chooseBackupDirectory } from '../../services/backup/backupDirectory';
import { createBackup } from '../../services/backup/createBackup';
import { listRecoveryCopies } from '../../services/recovery/recoveryFiles';
import { insertPhotographedPiece } from '../../test/builders/backup';
import { closeUncountedEvent, insertEvent } from '../../test/builders/markets';
import { insertPiece } from '../../test/builders/pieces';
import { advanceTime, pressDialogButton, setAppVisibility } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { createTestContext } from '../../test/testContext';
import { DAY_MS } from '../../test/time';
import { pressSettingsRow } from '../../test/ui/backup';
import { findButton, pressButton } from '../../test/ui/controls';
import { renderEvent } from '../../test/ui/markets';

async function startBackup(context) {
  const app = await renderApp(context.platform);
  await pressSettingsRow(app, /^Back up/);
  await app.user.press(await findButton('Back up now'));
  await advanceTime(0);
  return app;
}

test('with an unreachable folder the potter is told, and saving a copy counts', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);
  context.device.backupDirectory.isReachable = false;
  const { user, device } = await startBackup(context);
  await screen.findByText(/Your backup folder couldn’t be reached/);

  await user.press(await findButton('Save or share it'));
  await user.press(await findButton('Save a copy'));

  expect(await screen.findByText('Backed up today')).toBeOnTheScreen();
  expect(device.documentPicker.savedFiles).toHaveLength(1);
});

test('with a folder chosen, the summary of an event backs up in one tap', async () => {
  const context = await createTestContext();
  await chooseBackupDirectory(context);
  await closeUncountedEvent(context, await insertEvent(context));
  const app = await renderEvent(context);
  await pressButton(app, 'Summary');
  await screen.findByText('Event closed');

  await pressButton(app, 'Back up now');

  expect(await screen.findByText('Saved to your backup folder')).toBeOnTheScreen();
});

test('the potter is told about a missing photo', async () => {
  const context = await createTestContext();
  await insertPhotographedPiece(context);
  context.device.files.remove('/documents/media');

  await startBackup(context);

  expect(await screen.findByText('1 photo is missing')).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  const context = await createTestContext();
  context.device.files.freeBytes = 1000;

  await startBackup(context);

  expect(await screen.findByText(/Your phone is too full/)).toBeOnTheScreen();
});

test('Cancel stops a running backup', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.device.archiver, 'createArchive')
    .mockImplementation(
      (_sourcePaths, _archivePath, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const { user, device } = await startBackup(context);
  await screen.findByRole('progressbar', { name: 'Packing your photos' });

  await user.press(await findButton('Cancel'));
  await advanceTime(0);

  expect(await findButton('Back up now')).toBeOnTheScreen();
  expect(screen.queryByText('No backup was made')).toBeNull();
  expect(device.files.listFiles()).toEqual(['/documents/wareboard.db']);
});

test('a local backup can be deleted', async () => {
  const context = await createTestContext();
  await createBackup(context);
  const app = await renderApp(context.platform);
  await pressSettingsRow(app, /^Back up/);

  await app.user.press(await findButton(/Backup on this phone/));
  await app.user.press(await findButton('Delete'));
  await pressDialogButton('Delete');
  await advanceTime(0);

  expect(screen.queryByText('On this phone')).toBeNull();
  expect(context.device.files.listFiles('/documents/backups')).toEqual([]);
});

test('Today prompts for an overdue backup, and opens the Backup screen', async () => {
  const context = await createTestContext();
  await insertPiece(context);
  jest.setSystemTime(Date.now() + 14 * DAY_MS);
  const { user } = await renderApp(context.platform);

  await user.press(await findButton(/^Time for a backup/));

  expect(await findButton('Back up now')).toBeOnTheScreen();
});

describe('the daily copy', () => {
  let context;
  const countCopies = async () => (await listRecoveryCopies(context.device.fileStore)).length;

  beforeEach(async () => {
    context = await createTestContext();
    await insertPiece(context);
    await renderApp(context.platform);
  });

  test('follows the first screen', async () => {
    expect(await countCopies()).toBe(0);

    await advanceTime(1000);

    expect(await countCopies()).toBe(1);
  });

  test('is made again on the next day’s first foreground', async () => {
    await advanceTime(1000);
    jest.setSystemTime(Date.now() + DAY_MS);

    await setAppVisibility(context.device, 'foreground');

    expect(await countCopies()).toBe(2);
  });
});

test('a recovery copy can be made and deleted', async () => {
  const app = await renderApp();
  await pressSettingsRow(app, /^Recovery copies/);

  await app.user.press(await findButton('Make a copy now'));
  await app.user.press(await findButton(/Made by you/));
  await app.user.press(await findButton('Delete'));
  await pressDialogButton('Delete');

  expect(await screen.findByText('No recovery copies yet')).toBeOnTheScreen();
});
