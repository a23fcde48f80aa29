import Papa from 'papaparse';
import type { TestDevice } from '../testDevice';

/** Parses the file that was shared last, into records keyed by column name. */
export function parseSharedCsv(device: TestDevice): Record<string, string>[] {
  const text = device.shareSheet.sharedFiles.at(-1)?.text ?? '';
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
