import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { addFile, resetFiles } from '../../test/native/blobUtilMock';
import { describeOnBothSystems } from '../../test/native/operatingSystems';
import { archiver } from './archiver';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_PATH = '/app/cache/backup.zip';
const progressListeners = new Set();

function emitProgress(progress) {
  progressListeners.forEach(listener => listener({ progress }));
}

beforeEach(() => {
  resetFiles();
  [cancel, listContents, unzip, zip].forEach(mock => mock.mockReset());
  subscribe.mockImplementation(listener => {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  });
});

describeOnBothSystems(() => {
  test('lists entries with their uncompressed size', async () => {
    listContents.mockResolvedValue([
      { path: 'data.json', size: 90, compressedSize: 10, isDirectory: false },
    ]);

    expect(await archiver.listEntries(ARCHIVE_PATH)).toEqual([
      { path: 'data.json', sizeBytes: 90, isDirectory: false },
    ]);
  });

  test('zips the sources at the fastest level', async () => {
    await archiver.createArchive(['/app/documents/media'], ARCHIVE_PATH);

    expect(zip).toHaveBeenCalledWith(['/app/documents/media'], ARCHIVE_PATH, {
      compressionLevel: 1,
    });
  });

  test('refuses to add to an existing archive', async () => {
    addFile(ARCHIVE_PATH);

    await expect(archiver.createArchive([], ARCHIVE_PATH)).rejects.toThrow('already exists');
  });

  test('extracts only the requested entries', async () => {
    await archiver.extractArchive(ARCHIVE_PATH, '/app/cache/out', { entryPaths: ['data.json'] });

    expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/app/cache/out', { entries: ['data.json'] });
  });

  test('reports progress to its own task only', async () => {
    zip.mockImplementation(async () => emitProgress(0.25));
    unzip.mockImplementation(async () => emitProgress(0.75));
    const onProgress = jest.fn();

    await Promise.all([
      archiver.createArchive([], ARCHIVE_PATH, { onProgress }),
      archiver.extractArchive('/app/cache/other.zip', '/app/cache/out'),
    ]);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('rejects an aborted task only after the native work has stopped', async () => {
    const controller = new AbortController();
    const events = [];
    cancel.mockImplementation(async () => events.push('cancel requested'));
    zip.mockImplementation(async () => {
      controller.abort();
      await new Promise(resolve => setImmediate(resolve));
      events.push('native work stopped');
    });

    await archiver
      .createArchive([], ARCHIVE_PATH, { signal: controller.signal })
      .catch(() => events.push('rejected'));

    expect(events).toEqual(['cancel requested', 'native work stopped', 'rejected']);
  });

  test('does not start a task that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(
      archiver.createArchive([], ARCHIVE_PATH, { signal: controller.signal }),
    ).rejects.toThrow('aborted');
    expect(zip).not.toHaveBeenCalled();
  });
});
