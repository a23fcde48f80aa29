import { addFile, blobUtilMock, files, resetFiles } from '../../test/native/blobUtilMock';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { fileStore } from './fileStore';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);

beforeEach(() => {
  resetFiles();
  jest.clearAllMocks();
});

describeOnBothSystems(() => {
  test('reads text that was written and appended', async () => {
    await fileStore.writeText('/app/cache/a.csv', 'Céladon');
    await fileStore.appendText('/app/cache/a.csv', ' mug');

    expect(await fileStore.readText('/app/cache/a.csv')).toBe('Céladon mug');
  });

  test('keeps a leading byte order mark', async () => {
    await fileStore.writeText('/app/cache/a.csv', '\uFEFFCéladon');

    expect(files.get('/app/cache/a.csv')).toBe('\uFEFFCéladon');
  });

  test.each(['moveFile', 'copyFile'] as const)('%s creates parent directories', async method => {
    addFile('/app/cache/a.jpg', 'photo');

    await fileStore[method]('/app/cache/a.jpg', '/app/documents/media/photos/a.jpg');

    expect(files.get('/app/documents/media/photos/a.jpg')).toBe('photo');
  });

  test.each(['moveFile', 'copyFile'] as const)('%s never overwrites a file', async method => {
    addFile('/app/cache/a.jpg', 'new');
    addFile('/app/cache/b.jpg', 'old');

    await expect(fileStore[method]('/app/cache/a.jpg', '/app/cache/b.jpg')).rejects.toThrow(
      'already exists',
    );
    expect(files.get('/app/cache/b.jpg')).toBe('old');
  });

  test('removes a directory tree', async () => {
    addFile('/app/cache/staging/photos/a.jpg');

    await fileStore.remove('/app/cache/staging');

    expect(await fileStore.listDirectory('/app/cache')).toEqual([]);
  });

  test('resolves when removing a missing path', async () => {
    await expect(fileStore.remove('/app/cache/missing')).resolves.toBeUndefined();
  });

  test('resolves when creating an existing directory', async () => {
    await expect(fileStore.createDirectory('/app/cache')).resolves.toBeUndefined();
  });

  test('rejects creating a directory where a file is', async () => {
    addFile('/app/cache/a');

    await expect(fileStore.createDirectory('/app/cache/a')).rejects.toThrow('EEXIST');
  });

  test('lists a missing directory as empty', async () => {
    expect(await fileStore.listDirectory('/app/cache/missing')).toEqual([]);
  });

  test('reports a file size in bytes', async () => {
    addFile('/app/cache/a', 'é');

    expect(await fileStore.getSizeBytes('/app/cache/a')).toBe(2);
  });

  test('reports free space as a number', async () => {
    expect(await fileStore.getFreeBytes()).toBe(5e9);
  });
});

test('encodes reserved characters in a file URI', () => {
  expect(fileStore.getFileUri('/app/50% #1?.jpg')).toBe('file:///app/50%25%20%231%3F.jpg');
});

describeOn('ios', () => {
  test('encodes the path that it excludes from the device backup', async () => {
    await fileStore.excludeFromDeviceBackup('/app/My Documents');

    expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenCalledWith('/app/My%20Documents');
  });
});

describeOn('android', () => {
  test('does not call the iOS backup exclusion', async () => {
    await fileStore.excludeFromDeviceBackup('/app/documents/recovery');

    expect(blobUtilMock.ios.excludeFromBackupKey).not.toHaveBeenCalled();
  });
});
