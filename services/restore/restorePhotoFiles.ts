import sql from 'sql-template-tag';
import type { SqlExecutor } from '../../database/database';
import { selectValues } from '../../database/statements';
import type { FileStore } from '../../platform/fileStore';
import { listPhotoFileNames } from '../backup/recordCounts';
import { getPhotoDirectory, getPhotoPath, getRetainedPhotoDirectory } from '../photos/photoPaths';
import type { RestoreProgressListener } from './restoreSource';

interface PhotoRestoreInput {
  staged: SqlExecutor;
  /** Null if the studio's database is unusable. */
  database: SqlExecutor | null;
  photoDirectory: string | null;
  onProgress: RestoreProgressListener;
}

/** Moves the files that `staged` needs into the photo directory. Returns how many were not found. */
export async function restorePhotoFiles(
  fileStore: FileStore,
  { staged, database, photoDirectory, onProgress }: PhotoRestoreInput,
): Promise<number> {
  onProgress({ step: 'photos' });
  const presentFileNames = new Set(await fileStore.listDirectory(getPhotoDirectory(fileStore)));
  const fileNames = (await listPhotoFileNames(staged)).filter(name => !presentFileNames.has(name));

  // A retained file replaces the backup's equal one here, so that no photo is stored twice.
  const sourcePaths = new Map<string, string>();
  for (const directory of [photoDirectory, getRetainedPhotoDirectory(fileStore)]) {
    if (directory === null) continue;
    for (const fileName of await fileStore.listDirectory(directory)) {
      sourcePaths.set(fileName, `${directory}/${fileName}`);
    }
  }

  // Inserting a photo row dequeues its file. If the rows never arrive, cleanup undoes the moves.
  await database?.execute(sql`
    INSERT OR IGNORE INTO photoCleanupQueue (fileName, isInForm)
    SELECT value, 0 FROM ${selectValues(fileNames)}
    WHERE NOT EXISTS (SELECT 1 FROM photos WHERE photos.fileName = value)`);

  let missingCount = 0;
  for (const [index, fileName] of fileNames.entries()) {
    const sourcePath = sourcePaths.get(fileName);
    if (sourcePath === undefined) missingCount += 1;
    else await fileStore.moveFile(sourcePath, getPhotoPath(fileStore, fileName));
    onProgress({ step: 'photos', fraction: (index + 1) / fileNames.length });
  }
  return missingCount;
}
