import { strToU8 } from 'fflate';
import type { Platform } from '../../platform/platform';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { getBaseName } from '../../test/fakes/paths';
import { isFaultEnabled } from '../faults';
import { chooseFiles, createBlob, downloadFile, readBlobBytes } from './browserFiles';

type DocumentStandIns = Pick<
  Platform,
  'backupDirectory' | 'documentPicker' | 'pdfGenerator' | 'shareSheet'
>;

const DOWNLOADS_DIRECTORY = { uri: 'preview://downloads', bookmark: '', displayName: 'Downloads' };

/** A file that leaves the app is downloaded. A PDF is HTML, which opens in a tab for printing. */
export function createDocumentStandIns(files: MemoryFileSystem): DocumentStandIns {
  function exportFile(path: string, mimeType: string): void {
    const bytes = files.readBytes(path);
    if (mimeType === 'application/pdf') {
      window.open(URL.createObjectURL(createBlob(bytes, 'text/html;charset=utf-8')));
    } else {
      downloadFile(getBaseName(path), bytes, mimeType);
    }
  }

  return {
    documentPicker: {
      async pickArchive(destinationPath) {
        const [file] = await chooseFiles({ accept: '.zip', multiple: false });
        if (!file) return 'cancelled';
        files.writeBytes(destinationPath, await readBlobBytes(file));
        return 'picked';
      },
      async saveFile(sourcePath, mimeType) {
        exportFile(sourcePath, mimeType);
        return 'saved';
      },
    },
    backupDirectory: {
      pickDirectory: async () => DOWNLOADS_DIRECTORY,
      async copyFile(reference, sourcePath) {
        if (isFaultEnabled('unreachableBackupDirectory')) {
          throw new Error(`directory ${reference.uri} is unreachable`);
        }
        exportFile(sourcePath, 'application/zip');
        return reference;
      },
      releaseDirectory: () => Promise.resolve(),
    },
    pdfGenerator: {
      async generatePdf({ html, paperSize, marginPoints, outputPath }) {
        if (isFaultEnabled('failWrites'))
          throw new Error(`outputPath ${outputPath} is not writable`);
        const pageRule = `@page { size: ${paperSize}; margin: ${marginPoints}pt }`;
        files.writeBytes(outputPath, strToU8(`${html}<style>${pageRule}</style>`));
      },
    },
    shareSheet: {
      async shareFile(path, mimeType) {
        exportFile(path, mimeType);
        return 'shared';
      },
    },
  };
}
