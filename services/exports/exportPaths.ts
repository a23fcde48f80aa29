import type { Platform } from '../../platform/platform';
import { getExportDirectory } from '../storage/storagePaths';

/** A code point takes up to 4 bytes, and a file name up to 255. */
const MAX_BASE_NAME_CODE_POINTS = 60;

/**
 * Returns an unused path for a file to share. Each file has its own directory, because the
 * receiving app may still be reading an earlier export of the same name.
 */
export function createExportPath(platform: Platform, title: string, extension: string): string {
  const directory = `${getExportDirectory(platform.fileStore)}/${platform.createId()}`;
  return `${directory}/${createBaseName(title)}.${extension}`;
}

/** Keeps letters, digits, apostrophes and hyphens, which every file system and file URI accepts. */
function createBaseName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}'’-]+/gu) ?? [];
  return Array.from(words.join(' ')).slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
}
