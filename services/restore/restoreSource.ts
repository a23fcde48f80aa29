import type { Database } from '../../database/database';
import type { RecordCounts } from '../backup/recordCounts';

export interface RestoreProgress {
  step: 'extraction' | 'validation' | 'recoveryCopy' | 'photos' | 'records';
  /** From 0 to 1, if the step reports it. */
  fraction?: number;
}

export type RestoreProgressListener = (progress: RestoreProgress) => void;

export interface SourceSummary {
  createdAt: number;
  sizeBytes: number;
  counts: RecordCounts;
  /** Photo files that were already missing when the backup was made. */
  missingPhotoCount: number;
}

/** A backup or a recovery copy that is open for preview. */
export interface RestoreSource {
  summary: SourceSummary;
  /** The database in the staging directory that `stageRecords` fills. */
  stagedDatabasePath: string;
  /** Holds the source's own photo files once it is staged. */
  photoDirectory: string | null;
  /** Leaves the source's records in `staged`, or rejects with the reason to refuse them. */
  stageRecords(staged: Database, onProgress: RestoreProgressListener): Promise<void>;
}
