import { generatePDF } from 'react-native-html-to-pdf';
import { addFile, files, resetFiles } from '../../test/native/blobUtilMock';
import { describeOn, describeOnBothSystems } from '../../test/native/operatingSystems';
import { pdfGenerator } from './pdfGenerator';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const REQUEST = {
  html: '<html><head></head><body>Mugs</body></html>',
  paperSize: 'a4',
  marginPoints: 36,
  outputPath: '/app/cache/Packing list.pdf',
};

beforeEach(() => {
  resetFiles();
  // As on iOS, every conversion writes to the same temporary path.
  generatePDF.mockImplementation(async ({ html }) => {
    addFile('/app/temporary/document.pdf', html);
    return { filePath: '/app/temporary/document.pdf' };
  });
});

describeOnBothSystems(() => {
  test('moves the PDF to the output path', async () => {
    await pdfGenerator.generatePdf(REQUEST);

    expect([...files.keys()]).toEqual([REQUEST.outputPath]);
  });

  test.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('prints %s at %d x %d points', async (paperSize, width, height) => {
    await pdfGenerator.generatePdf({ ...REQUEST, paperSize });

    expect(generatePDF).toHaveBeenLastCalledWith(expect.objectContaining({ width, height }));
  });

  test('keeps concurrent documents apart', async () => {
    await Promise.all([
      pdfGenerator.generatePdf({ ...REQUEST, html: 'first', outputPath: '/app/cache/1.pdf' }),
      pdfGenerator.generatePdf({ ...REQUEST, html: 'second', outputPath: '/app/cache/2.pdf' }),
    ]);

    expect([...files.values()]).toEqual(['first', 'second']);
  });

  test('rejects a conversion that never finishes', async () => {
    generatePDF.mockReturnValue(new Promise(() => {}));

    const failure = pdfGenerator.generatePdf(REQUEST).catch(error => error.message);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await failure).toBe('PDF conversion exceeded 60000 ms');
  });
});

describeOn('ios', () => {
  test('applies the margin as padding on a white page', async () => {
    await pdfGenerator.generatePdf(REQUEST);

    expect(generatePDF).toHaveBeenLastCalledWith(
      expect.objectContaining({ html: REQUEST.html, padding: 36, bgColor: '#FFFFFF' }),
    );
  });
});

describeOn('android', () => {
  test('applies the margin as a page rule', async () => {
    await pdfGenerator.generatePdf(REQUEST);

    expect(files.get(REQUEST.outputPath)).toContain('@page { margin: 36pt; }');
  });
});
