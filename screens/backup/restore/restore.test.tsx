import { screen } from '@testing-library/react-native';
import sql from 'sql-template-tag';
import { createManualRecoveryCopy } from '../../../services/recovery/recoveryCopies';
import { corruptDatabaseFile, createBackupBytes } from '../../../test/builders/backup';
import { insertPiece } from '../../../test/builders/pieces';
import { pressDialogButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { restartPlatform } from '../../../test/testPlatform';
import { completeRestore, pressSettingsRow } from '../../../test/ui/backup';
import { findButton } from '../../../test/ui/controls';

/** Opens, on a fresh install, the preview of a backup that has a teapot in a renamed stage. */
async function openPreviewOnFreshInstall() {
  const source = await createTestContext();
  await insertPiece(source, { name: 'Teapot', stageName: 'Wet' });
  await source.database.execute(sql`UPDATE stages SET name = 'Thrown' WHERE name = 'Wet'`);
  const app = await renderApp();
  app.device.documentPicker.archiveBytes = await createBackupBytes(source);
  await app.user.press(await findButton(/^Restore a backup/));
  await findButton('Restore this backup');
  return app;
}

test('a first launch offers a restore, and then shows the restored records and stages', async () => {
  await completeRestore(await openPreviewOnFreshInstall());

  expect(await findButton(/Teapot.*Thrown/)).toBeOnTheScreen();
});

test('closing the preview lets other file tasks run again', async () => {
  const app = await openPreviewOnFreshInstall();

  await app.user.press(await findButton('Close'));

  await pressSettingsRow(app, /^Recovery copies/);
  await app.user.press(await findButton('Make a copy now'));
  expect(await findButton(/Made by you/)).toBeOnTheScreen();
});

test('cancelling the file picker returns to the screen that opened it', async () => {
  const { user } = await renderApp();

  await user.press(await findButton(/^Restore a backup/));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('nothing can be pressed while a restore runs', async () => {
  const { user, device } = await openPreviewOnFreshInstall();
  jest.spyOn(device.archiver, 'extractArchive').mockReturnValue(new Promise(() => undefined));

  await user.press(await findButton('Restore this backup'));
  await pressDialogButton('Restore');

  await screen.findByRole('progressbar', { name: 'Unpacking the backup' });
  expect(screen.queryAllByRole('button', { disabled: false })).toEqual([]);
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('a failed write is reported as a restore that did not finish', async () => {
  const { user, device } = await openPreviewOnFreshInstall();
  device.sqlDriver.shouldFailWrites = true;

  await user.press(await findButton('Restore this backup'));
  await pressDialogButton('Restore');

  expect(await screen.findByText('The restore didn’t finish')).toBeOnTheScreen();
});

test('with a corrupt database, the start-up screen restores a recovery copy', async () => {
  const context = await createTestContext();
  await insertPiece(context, { name: 'Teapot' });
  await createManualRecoveryCopy(context);
  corruptDatabaseFile(context);
  const app = await renderApp(restartPlatform(context.platform));

  await app.user.press(await findButton(/Made by you/));
  await screen.findByLabelText('Pieces: copy 1');
  await completeRestore(app);

  expect(await findButton(/Teapot/)).toBeOnTheScreen();
});

test('with a database from a newer version, the start-up screen says so and offers a restore', async () => {
  const context = await createTestContext();
  await context.database.execute(sql`UPDATE settings SET schemaVersion = 999`);

  await renderApp(restartPlatform(context.platform));

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(await findButton(/^Restore a backup/)).toBeOnTheScreen();
});
