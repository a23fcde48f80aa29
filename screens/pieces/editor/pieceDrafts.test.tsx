import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { listDrafts } from '../../../services/drafts/listDrafts';
import { insertDraft } from '../../../test/builders/drafts';
import { insertPiece } from '../../../test/builders/pieces';
import { advanceTime, findDialog, pressDialogButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { findButton } from '../../../test/ui/controls';
import { openFirstPiece, openNewPieceEditor } from '../../../test/ui/pieces';

async function typeIntoNewPiece() {
  const context = await createTestContext();
  const app = await openNewPieceEditor(context.platform);
  await app.user.paste(screen.getByLabelText('Name'), 'Lidded jar');
  return { ...app, context };
}

test('the editor saves a draft within 5 s', async () => {
  const { context } = await typeIntoNewPiece();

  await advanceTime(5000);

  expect(await listDrafts(context)).toMatchObject([{ name: 'Lidded jar' }]);
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('the draft is saved before the camera opens', async () => {
  const { context, user, device } = await typeIntoNewPiece();
  let draftsAtLaunch;
  jest.spyOn(device.photoPicker, 'pickPhotos').mockImplementation(async () => {
    draftsAtLaunch = await listDrafts(context);
    return { status: 'cancelled' };
  });

  await user.press(await findButton('Camera'));
  await advanceTime(0);

  expect(draftsAtLaunch).toMatchObject([{ name: 'Lidded jar' }]);
});

test('closing the editor lists its draft on Today', async () => {
  const { user } = await typeIntoNewPiece();

  await user.press(await findButton('Close'));

  expect(await findButton(/^Draft, Lidded jar/)).toBeOnTheScreen();
});

test('an untouched editor leaves no draft', async () => {
  const context = await createTestContext();
  const { user } = await openNewPieceEditor(context.platform);

  await advanceTime(5000);
  await user.press(await findButton('Close'));

  await findButton('Settings');
  expect(await listDrafts(context)).toEqual([]);
});

test('closing asks first if the draft cannot be saved', async () => {
  const { user, device } = await typeIntoNewPiece();
  device.sqlDriver.shouldFailWrites = true;

  await user.press(await findButton('Close'));
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lidded jar');
});

test('discarding asks for confirmation, then removes the draft for good', async () => {
  const { context, user } = await typeIntoNewPiece();
  await advanceTime(5000);

  await user.press(await findButton('Discard draft'));
  expect((await findDialog()).getByText('Discard this draft?')).toBeOnTheScreen();
  await pressDialogButton('Discard');
  await advanceTime(10_000);

  expect(await listDrafts(context)).toEqual([]);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a piece with unsaved changes offers to continue them', async () => {
  const context = await createTestContext();
  const pieceId = await insertPiece(context, { name: 'Mug' });
  await insertDraft(context, { name: 'Tall mug' }, { pieceId });
  const { user } = await openFirstPiece(context.platform);

  await user.press(await findButton('Continue editing'));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tall mug');
});

test('Today flags only the drafts that are older than 30 days', async () => {
  const context = await createTestContext();
  const now = Date.now();
  for (const ageDays of [31, 30]) {
    jest.setSystemTime(subDays(now, ageDays));
    await insertDraft(context, { name: `Aged ${ageDays}` });
  }
  jest.setSystemTime(now);

  await renderApp(context.platform);

  expect(await findButton(/^Draft, Aged 31.*31 days old/)).toBeOnTheScreen();
  expect(await findButton(/^Draft, Aged 30/)).not.toHaveTextContent(/days old/);
});
