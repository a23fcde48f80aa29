import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfGenerator, PdfRequest } from '../documents';
import { fileStore } from './fileStore';

const PAPER_SIZES_IN_POINTS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};
const TIMEOUT_MILLISECONDS = 60_000;

// The library runs one conversion at a time.
const mutex = new Mutex();

/** On iOS the library never settles its promise if the page fails to load. */
function rejectAfterTimeout<Result>(conversion: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF conversion exceeded ${TIMEOUT_MILLISECONDS} ms`)),
      TIMEOUT_MILLISECONDS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Android ignores the `padding` option, and takes its margins from CSS. */
function addPageMargin(html: string, marginPoints: number): string {
  return html.replace('</head>', `<style>@page { margin: ${marginPoints}pt; }</style></head>`);
}

async function convertHtml(request: PdfRequest): Promise<void> {
  const { html, paperSize, marginPoints, outputPath } = request;
  const { filePath } = await rejectAfterTimeout(
    generatePDF({
      html: Platform.OS === 'android' ? addPageMargin(html, marginPoints) : html,
      fileName: 'document',
      ...PAPER_SIZES_IN_POINTS[paperSize],
      padding: marginPoints,
      // The iOS default is off-white.
      bgColor: '#FFFFFF',
      // No shouldPrintBackgrounds: iOS would apply it to the web view off the main thread. The
      // document's print-color-adjust rule has the same effect.
    }),
  );
  await fileStore.moveFile(filePath, outputPath);
}

export const pdfGenerator: PdfGenerator = {
  generatePdf: request => mutex.runExclusive(() => convertHtml(request)),
};
