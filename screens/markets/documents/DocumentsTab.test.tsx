import { screen } from '@testing-library/react-native';
import { insertEvent, insertStock } from '../../../test/builders/markets';
import type { RenderedApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';
import { pressButton } from '../../../test/ui/controls';
import { renderEvent } from '../../../test/ui/markets';

async function renderDocuments(pieceCount: number): Promise<RenderedApp> {
  const context = await createTestContext();
  await insertStock(context, await insertEvent(context), { pieceCount });
  const app = await renderEvent(context);
  await app.user.press(await screen.findByRole('tab', { name: 'Documents' }));
  return app;
}

test('an event with no stock offers to add some', async () => {
  await renderDocuments(0);

  expect(await screen.findByRole('button', { name: 'Add pieces' })).toBeOnTheScreen();
});

test('one tap shares the packing list', async () => {
  const app = await renderDocuments(2);

  await pressButton(app, 'Share packing list');

  expect(app.device.shareSheet.sharedFiles).toMatchObject([
    { name: 'Packing list - Spring Fair.pdf', mimeType: 'application/pdf' },
  ]);
});

test('the other document waits while a PDF is being made', async () => {
  const app = await renderDocuments(2);
  jest.spyOn(app.device.pdfGenerator, 'generatePdf').mockReturnValue(new Promise(() => undefined));

  await pressButton(app, 'Share packing list');

  expect(await screen.findByRole('button', { name: 'Making the PDF…' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Share price cards' })).toBeDisabled();
});

test('a failed PDF says so, and can be tried again', async () => {
  const app = await renderDocuments(2);
  const stopFailing = app.platform.appProcess.failCalls(
    call => call.name === 'pdfGenerator.generatePdf',
  );

  await pressButton(app, 'Share price cards');
  await screen.findByText(/The PDF couldn’t be made/);
  stopFailing();
  await pressButton(app, 'Share price cards');

  expect(app.device.shareSheet.sharedFiles).toHaveLength(1);
});
