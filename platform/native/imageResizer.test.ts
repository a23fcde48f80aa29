import { ImageManipulator } from 'expo-image-manipulator';
import { addFile, files, resetFiles } from '../../test/native/blobUtilMock';
import { describeOnBothSystems } from '../../test/native/operatingSystems';
import { imageResizer } from './imageResizer';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdge: 2048, quality: 0.8 };

/** Like the library, the mock scales to any requested size, up or down. */
function mockSourceImage(width, height) {
  let scale = 1;
  const release = jest.fn();
  const saveAsync = jest.fn(async options => {
    addFile('/app/cache/output.jpg');
    return {
      uri: 'file:///app/cache/output.jpg',
      width: width * scale,
      height: height * scale,
      base64: options.base64 ? 'AAAA' : undefined,
    };
  });
  ImageManipulator.manipulate.mockReturnValue({
    release,
    resize: size => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => ({ width: width * scale, height: height * scale, saveAsync, release }),
  });
  return { release, saveAsync };
}

beforeEach(resetFiles);

describeOnBothSystems(() => {
  test.each([
    [4096, 3072, 2048, 1536],
    [3072, 4096, 1536, 2048],
    [800, 600, 800, 600],
  ])('turns %d x %d into %d x %d', async (sourceWidth, sourceHeight, width, height) => {
    mockSourceImage(sourceWidth, sourceHeight);

    expect(await imageResizer.resizeToJpeg('/cache/a.heic', OPTIONS)).toEqual({
      temporaryPath: '/app/cache/output.jpg',
      width,
      height,
    });
  });

  test('encodes JPEG at the requested quality', async () => {
    const { saveAsync } = mockSourceImage(800, 600);

    await imageResizer.resizeToJpeg('/cache/a.png', OPTIONS);

    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: false });
  });

  test('releases the context and both bitmaps when saving fails', async () => {
    const { release, saveAsync } = mockSourceImage(4096, 3072);
    saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(imageResizer.resizeToJpeg('/cache/a.jpg', OPTIONS)).rejects.toThrow('Disk full');
    expect(release).toHaveBeenCalledTimes(3);
  });

  test('creates a data URI and leaves no file', async () => {
    mockSourceImage(800, 600);

    expect(await imageResizer.createDataUri('/cache/a.jpg', OPTIONS)).toBe(
      'data:image/jpeg;base64,AAAA',
    );
    expect(files.size).toBe(0);
  });
});
