import Share from 'react-native-share';
import { describeOnBothSystems } from '../../test/native/operatingSystems';
import { shareSheet } from './shareSheet';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describeOnBothSystems(() => {
  test('shares a cached file by its encoded URI', async () => {
    Share.open.mockResolvedValue({ success: true });

    expect(await shareSheet.shareFile('/app/cache/Fair #2.pdf', 'application/pdf')).toBe('shared');
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///app/cache/Fair%20%232.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('reports a dismissed sheet', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await shareSheet.shareFile('/app/cache/a.csv', 'text/csv')).toBe('dismissed');
  });

  test('rejects a file outside the cache', async () => {
    await expect(shareSheet.shareFile('/app/documents/a.csv', 'text/csv')).rejects.toThrow(
      'is not inside',
    );
  });
});
