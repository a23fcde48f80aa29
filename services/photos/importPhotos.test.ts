import { hasPhotoFile, importTestPhoto } from '../../test/builders/photos';
import { createTestContext, relaunchContext } from '../../test/testContext';
import { importPhotoFile, importPhotos } from './importPhotos';
import { removeUnreferencedPhotoFiles } from './photoCleanup';
import { getPhotoPath } from './photoPaths';

const LIBRARY_INPUT = { source: 'library', selectionLimit: 10 } as const;

test('stores a photo with a 2048 px long edge at JPEG quality 0.8', async () => {
  const context = await createTestContext();
  const { photoPicker, files, fileStore } = context.device;

  const photo = await importPhotoFile(context, photoPicker.writeImage(3024, 4032));

  const storedImage = JSON.parse(files.readText(getPhotoPath(fileStore, photo.fileName)));
  expect(storedImage).toMatchObject({ width: 1536, height: 2048, quality: 0.8 });
  expect(photo).toMatchObject({ width: 1536, height: 2048 });
});

test('leaves no temporary file behind', async () => {
  const context = await createTestContext();

  await importPhotos(context, LIBRARY_INPUT);

  expect(context.device.files.listFiles('/cache')).toEqual([]);
});

test.each(['cancelled', 'denied', 'unavailable'] as const)('reports a %s pick', async status => {
  const context = await createTestContext();
  context.device.photoPicker.status = status;

  expect(await importPhotos(context, LIBRARY_INPUT)).toEqual({ status });
});

test('keeps the other photos when one cannot be read', async () => {
  const context = await createTestContext();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  context.device.photoPicker.photoCount = 3;
  context.platform.appProcess.failCalls(
    call => call.name === 'imageResizer.resizeToJpeg' && call.args[0] === '/cache/picked-2.jpg',
  );

  const result = await importPhotos(context, LIBRARY_INPUT);

  expect(result).toMatchObject({ status: 'imported', photos: [{}, {}], failedCount: 1 });
});

test('cleanup spares a photo that an open form holds', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);

  await removeUnreferencedPhotoFiles(context);

  expect(hasPhotoFile(context, photo)).toBe(true);
});

test('cleanup after a relaunch removes a photo that was never saved', async () => {
  const context = await createTestContext();
  const photo = await importTestPhoto(context);

  const nextContext = await relaunchContext(context);
  await removeUnreferencedPhotoFiles(nextContext);

  expect(hasPhotoFile(nextContext, photo)).toBe(false);
});
