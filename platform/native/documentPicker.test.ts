import { addFile, files, resetFiles } from '../../test/native/blobUtilMock';
import { CANCELLATION, documentPickerMock } from '../../test/native/documentPickerMock';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock(
  '@react-native-documents/picker',
  () => jest.requireActual('../../test/native/documentPickerMock').documentPickerMock,
);

const { keepLocalCopy, pick, saveDocuments } = documentPickerMock;

const DESTINATION_PATH = '/app/cache/restore.zip';

beforeEach(() => {
  resetFiles();
  pick.mockResolvedValue([{ uri: 'content://backup' }]);
  saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: null }]);
  keepLocalCopy.mockImplementation(async () => {
    addFile('/app/cache/copy 1/picked.zip', 'archive');
    return [{ status: 'success', localUri: 'file:///app/cache/copy%201/picked.zip' }];
  });
});

describeOnBothSystems(() => {
  test('puts the picked archive at the destination', async () => {
    expect(await documentPicker.pickArchive(DESTINATION_PATH)).toBe('picked');
    expect(files.get(DESTINATION_PATH)).toBe('archive');
  });

  test("removes the library's temporary directory", async () => {
    await documentPicker.pickArchive(DESTINATION_PATH);

    expect(await fileStore.listDirectory('/app/cache')).toEqual(['restore.zip']);
  });

  test('reports a cancelled pick', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.pickArchive(DESTINATION_PATH)).toBe('cancelled');
  });

  test('rejects when the library resolves with a copy error', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

    await expect(documentPicker.pickArchive(DESTINATION_PATH)).rejects.toThrow('No space');
  });

  test('saves a copy under the base name', async () => {
    expect(await documentPicker.saveFile('/app/cache/all sales.csv', 'text/csv')).toBe('saved');
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///app/cache/all%20sales.csv'],
      fileName: 'all sales.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('reports a cancelled save', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.saveFile('/app/cache/a.csv', 'text/csv')).toBe('cancelled');
  });

  test('rejects when the library resolves with a save error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://saved', error: 'Read-only' }]);

    await expect(documentPicker.saveFile('/app/cache/a.csv', 'text/csv')).rejects.toThrow(
      'Read-only',
    );
  });
});

describeOn('ios', () => {
  test("imports a copy of a zip file, so the user's own stays in place", async () => {
    await documentPicker.pickArchive(DESTINATION_PATH);

    expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['zip'] });
  });
});

describeOn('android', () => {
  test('offers files of every type', async () => {
    await documentPicker.pickArchive(DESTINATION_PATH);

    expect(pick).toHaveBeenLastCalledWith({ mode: 'import', type: ['allFiles'] });
  });
});
