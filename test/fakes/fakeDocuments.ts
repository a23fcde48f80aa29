import { strToU8 } from 'fflate';
import type {
  BackupDirectory,
  DirectoryReference,
  DocumentPicker,
  PdfGenerator,
  PdfRequest,
  ShareSheet,
} from '../../platform/documents';
import { CACHE_DIRECTORY } from './fakeFileStore';
import type { MemoryFileSystem } from './memoryFileSystem';
import { getBaseName } from './paths';

/** The content of a file at the moment that it left the app. */
interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** `bytes` as UTF-8, with any byte-order mark. */
  text: string;
}

function readExportedFile(files: MemoryFileSystem, path: string, mimeType: string): ExportedFile {
  const bytes = files.readBytes(path);
  return {
    name: getBaseName(path),
    mimeType,
    bytes,
    get text() {
      return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
    },
  };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The content of the file that the user picks. Null cancels the picker. */
  archiveBytes: Uint8Array | null = null;
  saveResult: 'saved' | 'cancelled' = 'saved';
  readonly savedFiles: ExportedFile[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  async pickArchive(destinationPath: string): Promise<'picked' | 'cancelled'> {
    if (!this.archiveBytes) return 'cancelled';
    this.files.assertMissing(destinationPath);
    this.files.writeBytes(destinationPath, this.archiveBytes);
    return 'picked';
  }

  async saveFile(sourcePath: string, mimeType: string): Promise<'saved' | 'cancelled'> {
    const file = readExportedFile(this.files, sourcePath, mimeType);
    if (this.saveResult === 'saved') this.savedFiles.push(file);
    return this.saveResult;
  }
}

export class FakeBackupDirectory implements BackupDirectory {
  /** The directory that the user picks. Null cancels the picker. */
  pickResult: DirectoryReference | null = {
    uri: 'content://documents/tree/studio-backups',
    bookmark: 'studio-backups-bookmark',
    displayName: 'Studio backups',
  };
  isReachable = true;
  readonly copiedFiles: ExportedFile[] = [];
  readonly releasedReferences: DirectoryReference[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  async pickDirectory(): Promise<DirectoryReference | null> {
    return this.pickResult;
  }

  async copyFile(reference: DirectoryReference, sourcePath: string): Promise<DirectoryReference> {
    if (!this.isReachable) throw new Error(`directory ${reference.uri} is unreachable`);
    this.copiedFiles.push(readExportedFile(this.files, sourcePath, 'application/zip'));
    return reference;
  }

  async releaseDirectory(reference: DirectoryReference): Promise<void> {
    this.releasedReferences.push(reference);
  }
}

/** Writes the request's HTML as the content of the PDF file. */
export class FakePdfGenerator implements PdfGenerator {
  readonly requests: PdfRequest[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  async generatePdf(request: PdfRequest): Promise<void> {
    this.files.assertMissing(request.outputPath);
    this.files.writeBytes(request.outputPath, strToU8(request.html));
    this.requests.push(request);
  }
}

export class FakeShareSheet implements ShareSheet {
  result: 'shared' | 'dismissed' = 'shared';
  /** Every file that was offered, whatever the result. */
  readonly sharedFiles: ExportedFile[] = [];

  constructor(private readonly files: MemoryFileSystem) {}

  async shareFile(path: string, mimeType: string): Promise<'shared' | 'dismissed'> {
    if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
      throw new Error(`path ${path} is outside cacheDirectory`);
    }
    this.sharedFiles.push(readExportedFile(this.files, path, mimeType));
    return this.result;
  }
}
