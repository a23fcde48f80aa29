import { screen } from '@testing-library/react-native';
import {
  createBackupBytes,
  editArchive,
  insertPhotographedPiece,
  readStudio,
} from '../builders/backup';
import { renderApp } from '../renderApp';
import { createTestContext } from '../testContext';
import { pressSettingsRow } from '../ui/backup';

test('acceptance 11: a zip without manifest.json is refused, and the data is unchanged', async () => {
  const context = await createTestContext();
  context.device.documentPicker.archiveBytes = editArchive(
    await createBackupBytes(context),
    files => delete files['manifest.json'],
  );
  await insertPhotographedPiece(context);
  const studioBefore = await readStudio(context);

  await pressSettingsRow(await renderApp(context.platform), /^Restore a backup/);

  expect(await screen.findByText("This backup can't be read")).toBeOnTheScreen();
  expect(screen.getByText(/It has no manifest\.json/)).toBeOnTheScreen();
  expect(await readStudio(context)).toEqual(studioBefore);
});
