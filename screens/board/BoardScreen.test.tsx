import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStageId, insertBatch, insertPiece } from '../../test/builders/pieces';
import { renderApp } from '../../test/renderApp';
import { createTestContext, type TestContext } from '../../test/testContext';
import { findColumn } from '../../test/ui/board';
import { launchOnTab } from '../../test/ui/controls';
import { TodayScreen } from '../today/TodayScreen';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('an empty studio offers to add a piece', async () => {
  await launchOnTab(context, 'Board');

  expect(await screen.findByRole('button', { name: 'Add a piece' })).toBeOnTheScreen();
});

test('the header counts only the pieces in progress', async () => {
  await insertBatch(context, 3, { stageName: 'Wet' });
  await insertPiece(context, { stageName: 'Finished' });

  await launchOnTab(context, 'Board');

  expect(await screen.findByText('3 pieces in progress')).toBeOnTheScreen();
});

test('a card counts calendar days in its stage', async () => {
  await insertPiece(context, { stageChangedAt: Date.parse('2026-03-07T23:00:00Z') });

  await launchOnTab(context, 'Board');

  expect(await (await findColumn('Idea')).findByText('No. 1 · 3 days')).toBeOnTheScreen();
});

test('a distant column loads its cards only when its chip is pressed', async () => {
  await insertPiece(context, { name: 'Mug' });
  await insertPiece(context, { name: 'Cracked jar', stageName: 'Failed' });
  const { user } = await launchOnTab(context, 'Board');
  await (await findColumn('Idea')).findByText('Mug');
  expect(screen.queryByText('Cracked jar')).toBeNull();

  await user.press(screen.getByRole('radio', { name: 'Failed 1' }));

  expect(await screen.findByText('Cracked jar')).toBeOnTheScreen();
});

test('the route’s stageId opens the Board at that stage', async () => {
  await insertPiece(context);
  const stageId = await getStageId(context, 'Glazed');
  await renderApp(context.platform);
  const { navigation } = screen.UNSAFE_getByType(TodayScreen).props;

  act(() => navigation.navigate('Board', { stageId }));

  expect(await screen.findByRole('radio', { name: 'Glazed 0', checked: true })).toBeOnTheScreen();
});

test('the menu moves a card without dragging', async () => {
  await insertPiece(context, { name: 'Mug' });
  const { user } = await launchOnTab(context, 'Board');

  await user.press(await screen.findByRole('button', { name: 'Actions for Mug, No. 1' }));
  await user.press(await screen.findByRole('button', { name: 'Move to…' }));
  await user.press(await screen.findByRole('radio', { name: 'Dry' }));

  expect(await screen.findByRole('radio', { name: 'Dry 1' })).toBeOnTheScreen();
});

test('a screen reader moves a card with an accessibility action', async () => {
  await insertPiece(context, { name: 'Mug' });
  const { user } = await launchOnTab(context, 'Board');
  const card = await screen.findByRole('button', { name: 'Mug, No. 1 · Today' });

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });
  await user.press(await screen.findByRole('radio', { name: 'Wet' }));

  expect(await screen.findByText('Mug moved to Wet')).toBeOnTheScreen();
});

test('a batch card leads to each of its pieces', async () => {
  await insertBatch(context, 3, { name: 'Mug' });
  const { user } = await launchOnTab(context, 'Board');

  await user.press(await screen.findByRole('button', { name: 'Mug, 3 pieces · Today' }));
  await user.press(await screen.findByRole('button', { name: 'Mug, No. 2 · Idea' }));

  expect(await screen.findByRole('button', { name: 'Change stage' })).toBeOnTheScreen();
  expect(screen.getByText(/^No\. 2/)).toBeOnTheScreen();
});

test('a finished card records its sale', async () => {
  await insertPiece(context, { name: 'Mug', stageName: 'Finished', price: 3800 });
  const { user } = await launchOnTab(context, 'Board');

  await user.press(await screen.findByRole('button', { name: 'Actions for Mug, No. 1' }));
  await user.press(await screen.findByRole('button', { name: 'Record sale' }));

  expect(await screen.findByRole('heading', { name: /Record (a )?sale/ })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  await insertPiece(context, { name: 'Mug' });
  const { user, device } = await renderApp(context.platform);
  device.sqlDriver.shouldFailReads = true;
  await user.press(screen.getByRole('tab', { name: 'Board' }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  device.sqlDriver.shouldFailReads = false;

  await user.press(retryButton);

  expect(await (await findColumn('Idea')).findByText('Mug')).toBeOnTheScreen();
});
