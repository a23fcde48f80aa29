import { screen } from '@testing-library/react-native';
import { createContextWithReminders, planCheck } from '../../test/builders/checks';
import { insertFiring } from '../../test/builders/firings';
import { insertPiece } from '../../test/builders/pieces';
import { pressDialogButton, pressNotification } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { HOUR_MS } from '../../test/time';
import { pressButton } from '../../test/ui/controls';

let context;
let pieceId;

beforeEach(async () => {
  context = await createContextWithReminders();
  pieceId = await insertPiece(context, { name: 'Moon jar', stageName: 'Dry' });
});

async function deliverReminder(overrides = {}) {
  const checkId = await planCheck(context, overrides);
  jest.setSystemTime(Date.now() + HOUR_MS);
  return checkId;
}

async function typeInNewCheck() {
  const app = await renderApp(context.platform);
  await pressButton(app, 'Add');
  await pressButton(app, 'New check');
  await app.user.paste(await screen.findByLabelText('What to check'), 'Half typed');
  return app;
}

test('a notification that launches the app opens its piece', async () => {
  context.device.reminderScheduler.pressReminder(await deliverReminder({ pieceId }));

  await renderApp(context.platform);

  expect(await screen.findByRole('heading', { name: 'Moon jar' })).toBeOnTheScreen();
});

test('a notification with no piece closes a sheet and a screen to show Today', async () => {
  const checkId = await deliverReminder();
  const app = await renderApp(context.platform);
  await pressButton(app, 'Firings');
  await pressButton(app, 'New firing');
  await pressButton(app, /^Choose pieces/);

  await pressNotification(context.device, checkId);

  expect(await screen.findByRole('heading', { name: 'Studio Today' })).toBeOnTheScreen();
});

test('the piece opens on top of a form, which keeps its input', async () => {
  const checkId = await deliverReminder({ pieceId });
  const app = await typeInNewCheck();

  await pressNotification(context.device, checkId);
  await screen.findByRole('heading', { name: 'Moon jar' });
  await pressButton(app, 'Back');

  expect(await screen.findByLabelText('What to check')).toHaveDisplayValue('Half typed');
});

test('a form asks before it closes for Today', async () => {
  const checkId = await deliverReminder();
  await typeInNewCheck();

  await pressNotification(context.device, checkId);
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Half typed');
});

test('a sheet with typed input stays open, and a toast names the check', async () => {
  const checkId = await deliverReminder({ pieceId });
  await insertFiring(context, { pieceIds: [pieceId] });
  const app = await renderApp(context.platform);
  await pressButton(app, /^Bisque firing/);
  await pressButton(app, 'Unload the kiln');
  await pressButton(app, /^Moon jar/);
  await app.user.paste(await screen.findByLabelText('Another reason'), 'Half typed');

  await pressNotification(context.device, checkId);

  expect(await screen.findByText('Due now: Trim')).toBeOnTheScreen();
  expect(screen.getByLabelText('Another reason')).toHaveDisplayValue('Half typed');
});
