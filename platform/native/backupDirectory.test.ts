import { CANCELLATION, documentPickerMock } from '../../test/native/documentPickerMock';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { backupDirectory } from './backupDirectory';

const mockCopyToBookmark = jest.fn();
const mockCopyToTree = jest.fn();
const mockTree = { exists: true, sizesByUri: new Map() };

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock(
  '@react-native-documents/picker',
  () => jest.requireActual('../../test/native/documentPickerMock').documentPickerMock,
);
jest.mock('expo', () => ({
  requireNativeModule: () => ({ copyFileToBookmarkedDirectory: mockCopyToBookmark }),
}));
jest.mock('expo-file-system', () => {
  function File(uri) {
    this.uri = uri;
    this.size = uri.startsWith('file:') ? 100 : mockTree.sizesByUri.get(uri);
    this.copy = mockCopyToTree;
    this.delete = () => mockTree.sizesByUri.delete(uri);
  }
  function Directory() {
    this.exists = mockTree.exists;
    this.list = () => [...mockTree.sizesByUri.keys()].map(uri => new File(uri));
  }
  return { Directory, File };
});

const { pickDirectory, releaseLongTermAccess, releaseSecureAccess } = documentPickerMock;

const SOURCE_PATH = '/app/cache/backup.zip';
const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3APots';
const REFERENCE = { uri: TREE_URI, bookmark: 'old', displayName: 'Pots' };
const COPY_URI = `${TREE_URI}/document/primary%3APots%2Fbackup.zip`;
const OTHER_URI = `${TREE_URI}/document/primary%3APots%2Fnotes.txt`;

beforeEach(() => Object.assign(mockTree, { exists: true, sizesByUri: new Map() }));

describeOnBothSystems(() => {
  test.each([
    ['file:///private/var/mobile/My%20Pots/', 'My Pots'],
    ['file:///private/var/mobile/com~apple~CloudDocs/', 'iCloud Drive'],
    [TREE_URI, 'Pots'],
    ['content://com.example.cloud/tree/acc%3D1%3Bdoc%3D7', 'Chosen folder'],
  ])('names %s "%s"', async (uri, displayName) => {
    pickDirectory.mockResolvedValue({ uri, bookmarkStatus: 'success', bookmark: 'AAAA' });

    expect(await backupDirectory.pickDirectory()).toEqual({ uri, bookmark: 'AAAA', displayName });
  });

  test('resolves to null when the pick is cancelled', async () => {
    pickDirectory.mockRejectedValue(CANCELLATION);

    expect(await backupDirectory.pickDirectory()).toBeNull();
  });

  test('rejects a directory without long-term access', async () => {
    pickDirectory.mockResolvedValue({ uri: TREE_URI, bookmarkStatus: 'error', bookmarkError: 'x' });

    await expect(backupDirectory.pickDirectory()).rejects.toThrow('was refused');
  });
});

describeOn('ios', () => {
  test('copies through the bookmark and returns its renewal', async () => {
    mockCopyToBookmark.mockResolvedValue('renewed');

    expect(await backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).toEqual({
      ...REFERENCE,
      bookmark: 'renewed',
    });
    expect(mockCopyToBookmark).toHaveBeenCalledWith('old', SOURCE_PATH, 'backup.zip');
  });

  test('releases the security scope', async () => {
    await backupDirectory.releaseDirectory(REFERENCE);

    expect(releaseSecureAccess).toHaveBeenCalledWith([TREE_URI]);
  });
});

describeOn('android', () => {
  test('keeps a copy that has the size of the source', async () => {
    mockCopyToTree.mockImplementation(async () => mockTree.sizesByUri.set(COPY_URI, 100));

    expect(await backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).toEqual(REFERENCE);
    expect(mockTree.sizesByUri.has(COPY_URI)).toBe(true);
  });

  test('rejects when the directory is unreachable', async () => {
    mockTree.exists = false;

    await expect(backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).rejects.toThrow('unreachable');
  });

  test('deletes a truncated copy', async () => {
    mockCopyToTree.mockImplementation(async () => mockTree.sizesByUri.set(COPY_URI, 40));

    await expect(backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).rejects.toThrow('expected size');
    expect(mockTree.sizesByUri.size).toBe(0);
  });

  test("keeps another app's new file when the copy fails", async () => {
    mockCopyToTree.mockImplementation(async () => {
      mockTree.sizesByUri.set(OTHER_URI, 7).set(COPY_URI, 40);
      throw new Error('Disk full');
    });

    await expect(backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).rejects.toThrow('Disk full');
    expect([...mockTree.sizesByUri.keys()]).toEqual([OTHER_URI]);
  });

  test('keeps an earlier backup that has the same name', async () => {
    mockTree.sizesByUri.set(COPY_URI, 100);
    mockCopyToTree.mockRejectedValue(new Error('Name exists'));

    await expect(backupDirectory.copyFile(REFERENCE, SOURCE_PATH)).rejects.toThrow('Name exists');
    expect(mockTree.sizesByUri.has(COPY_URI)).toBe(true);
  });

  test('releases the persisted grant', async () => {
    await backupDirectory.releaseDirectory(REFERENCE);

    expect(releaseLongTermAccess).toHaveBeenCalledWith([TREE_URI]);
  });
});
