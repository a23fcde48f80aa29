export interface ArchiveEntry {
  path: string;
  /** Uncompressed size, as the archive declares it. */
  sizeBytes: number;
  isDirectory: boolean;
}

export interface ArchiveTaskOptions {
  /** Receives a fraction from 0 to 1. Android reports a whole directory as one step. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the call after the work has stopped. The caller removes partial output. */
  signal?: AbortSignal;
}

export interface ExtractOptions extends ArchiveTaskOptions {
  /** Extracts only these entries. Rejects if none of them exists. */
  entryPaths?: string[];
}

export interface Archiver {
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /**
   * Writes a new zip file. A file in `sourcePaths` keeps its base name. A directory contributes
   * its contents without its own name.
   */
  createArchive(
    sourcePaths: string[],
    archivePath: string,
    options?: ArchiveTaskOptions,
  ): Promise<void>;
  /** Verifies the checksum of each extracted entry. Empty directories may be skipped. */
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options?: ExtractOptions,
  ): Promise<void>;
}
