const UNITS = ['KB', 'MB', 'GB', 'TB'];
const BYTES_PER_KILOBYTE = 1000;

/** `412 MB` or `1.4 GB`, in the decimal units that phones use for storage. */
export function formatByteSize(sizeBytes: number, languageTag?: string): string {
  let value = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  let unitIndex = 0;
  while (value >= BYTES_PER_KILOBYTE && unitIndex < UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const maximumFractionDigits = value < 10 ? 1 : 0;
  return `${value.toLocaleString(languageTag, { maximumFractionDigits })} ${UNITS[unitIndex]}`;
}
