import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { addFile, files, resetFiles } from '../../test/native/blobUtilMock';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { photoPicker, removeStalePickerFiles } from './photoPicker';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => {
  resetFiles();
  jest.clearAllMocks();
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///cache/camera.jpg' }] });
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/my%20mug.jpg' }] });
});

describeOnBothSystems(() => {
  test('returns decoded paths from the library', async () => {
    expect(await photoPicker.pickPhotos('library', 5)).toEqual({
      status: 'picked',
      temporaryPaths: ['/cache/my mug.jpg'],
    });
  });

  test('returns the photo from the camera', async () => {
    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({
      status: 'picked',
      temporaryPaths: ['/cache/camera.jpg'],
    });
  });

  test('passes the selection limit to the library', async () => {
    await photoPicker.pickPhotos('library', 5);

    expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 5 }));
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reports %j as %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status });
  });

  test('rejects for any other error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

    await expect(photoPicker.pickPhotos('library', 1)).rejects.toThrow('No activity');
  });

  test('cancels a second launch while the first is open', async () => {
    const results = await Promise.all([
      photoPicker.pickPhotos('library', 1),
      photoPicker.pickPhotos('library', 1),
    ]);

    expect(results.map(result => result.status)).toEqual(['picked', 'cancelled']);
  });
});

describeOn('ios', () => {
  test('does not open the camera without permission', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describeOn('android', () => {
  test('requests no camera permission', async () => {
    await photoPicker.pickPhotos('camera', 1);

    expect(request).not.toHaveBeenCalled();
  });

  test("removes only the picker's files from the cache", async () => {
    addFile('/app/cache/rn_image_picker_lib_temp_1.jpg');
    addFile('/app/cache/sales.csv');

    await removeStalePickerFiles();

    expect([...files.keys()]).toEqual(['/app/cache/sales.csv']);
  });
});
