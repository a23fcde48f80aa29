export interface DocumentPicker {
  /** Lets the user pick a zip file and copies it to `destinationPath`, which must not exist. */
  pickArchive(destinationPath: string): Promise<'picked' | 'cancelled'>;
  /** Lets the user save a copy of `sourcePath` outside the app. Rejects if the copy fails. */
  saveFile(sourcePath: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

/** A device-specific grant to a directory outside the app. It stays valid after a restart. */
export interface DirectoryReference {
  uri: string;
  bookmark: string;
  displayName: string;
}

export interface BackupDirectory {
  /** Resolves to null if the user cancels. */
  pickDirectory(): Promise<DirectoryReference | null>;
  /**
   * Copies `sourcePath` under its base name and verifies the size of the copy. Rejects, leaving no
   * partial file, if the directory is unreachable. Resolves to the reference to store from now on.
   */
  copyFile(reference: DirectoryReference, sourcePath: string): Promise<DirectoryReference>;
  releaseDirectory(reference: DirectoryReference): Promise<void>;
}

export type PaperSize = 'letter' | 'a4';

export interface PdfRequest {
  /** A complete document with no external resources. */
  html: string;
  paperSize: PaperSize;
  /** The page margin in points. The adapter applies it, so `html` declares no `@page` rule. */
  marginPoints: number;
  /** Must not exist. */
  outputPath: string;
}

export interface PdfGenerator {
  generatePdf(request: PdfRequest): Promise<void>;
}

export interface ShareSheet {
  /**
   * Offers `path`, which is inside `FileStore.cacheDirectory`, under its base name. `shared` means
   * that the user chose a target, and does not prove delivery.
   */
  shareFile(path: string, mimeType: string): Promise<'shared' | 'dismissed'>;
}
