import { insertPhotographedPiece } from '../../test/builders/backup';
import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { createPieces } from '../pieces/createPieces';
import { deletePieces } from '../pieces/deletePieces';
import { removeUnreferencedPhotoFiles } from './photoCleanup';

test('a file stays while another row refers to it', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);
  const [pieceId] = await createPieces(context, { name: 'Mug', quantity: '2', photos: [photo] });

  await deletePieces(context, [pieceId]);

  expect(hasPhotoFile(context, photo)).toBe(true);
});

test('a file that an open form holds stays', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);

  await removeUnreferencedPhotoFiles(context);

  expect(hasPhotoFile(context, photo)).toBe(true);
});

test('a file that no form saved is removed after a relaunch', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);

  await removeUnreferencedPhotoFiles(await relaunchContext(context));

  expect(hasPhotoFile(context, photo)).toBe(false);
});

test('a removal that was interrupted resumes after a relaunch', async () => {
  const context = await createTestContext();
  const { pieceId, photo } = await insertPhotographedPiece(context);
  const kill = context.platform.appProcess.killAtCall(call => call.name === 'fileStore.remove');
  await Promise.race([kill, deletePieces(context, [pieceId])]);

  await removeUnreferencedPhotoFiles(await relaunchContext(context));

  expect(hasPhotoFile(context, photo)).toBe(false);
});

test('during another file task, the removal follows that task', async () => {
  const context = await createTestContext();
  const { pieceId, photo } = await insertPhotographedPiece(context);
  const endTask = await context.fileMutex.acquire();

  await deletePieces(context, [pieceId]);
  const hadFileDuringTask = hasPhotoFile(context, photo);
  endTask();
  await context.fileMutex.waitForUnlock();

  expect(hadFileDuringTask).toBe(true);
  expect(hasPhotoFile(context, photo)).toBe(false);
});
