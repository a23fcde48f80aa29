import { screen, waitFor } from '@testing-library/react-native';
import { addJournalEntry } from '../../../services/journal/journalEntries';
import { insertPiece } from '../../../test/builders/pieces';
import { pressDialogButton } from '../../../test/interactions';
import { createTestContext } from '../../../test/testContext';
import { findButton } from '../../../test/ui/controls';
import { openFirstPiece } from '../../../test/ui/pieces';

async function openNewEntry() {
  const context = await createTestContext();
  await insertPiece(context);
  const app = await openFirstPiece(context.platform);
  await app.user.press(await findButton('Add entry'));
  await findButton('Save entry');
  return app;
}

async function openSavedEntry() {
  const context = await createTestContext();
  const pieceId = await insertPiece(context);
  await addJournalEntry(context, { pieceId, text: 'Trimmed', photos: [] });
  const app = await openFirstPiece(context.platform);
  await app.user.press(await findButton(/^Edit entry/));
  await findButton('Save entry');
  return app;
}

test('a new entry shows its photo and note in the timeline', async () => {
  const { user } = await openNewEntry();

  await user.press(await findButton('Camera'));
  await findButton('Photo 1 of 1');
  await user.paste(screen.getByLabelText('Note'), 'Handle on');
  await user.press(await findButton('Save entry'));

  expect(await findButton('View journal photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Handle on')).toBeOnTheScreen();
});

test('an empty entry shows an error until it has a photo', async () => {
  const { user } = await openNewEntry();
  await user.press(await findButton('Save entry'));
  expect(await screen.findByText('Add a photo or write a note.')).toBeOnTheScreen();

  await user.press(await findButton('Camera'));

  await waitFor(() => expect(screen.queryByText('Add a photo or write a note.')).toBeNull());
});

test('closing an entry with typed text asks first', async () => {
  const { user } = await openNewEntry();
  await user.paste(screen.getByLabelText('Note'), 'Handle on');

  await user.press(await findButton('Close'));
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Handle on');
});

test('an edited entry shows its new text', async () => {
  const { user } = await openSavedEntry();

  await user.paste(screen.getByLabelText('Note'), 'Trimmed twice');
  await user.press(await findButton('Save entry'));

  expect(await screen.findByText('Trimmed twice')).toBeOnTheScreen();
});

test('a deleted entry leaves the timeline', async () => {
  const { user } = await openSavedEntry();

  await user.press(await findButton('Delete entry'));
  await pressDialogButton('Delete');

  await findButton('Edit piece');
  await waitFor(() => expect(screen.queryByText('Trimmed')).toBeNull());
});
