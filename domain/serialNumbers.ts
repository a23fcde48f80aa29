export function formatSerialNumber(serialNumber: number): string {
  return `No. ${serialNumber}`;
}

/** Reads a search word such as `142` or `#142`. Returns null for any other word. */
export function parseSerialNumber(word: string): number | null {
  const digits = /^#?(\d{1,9})$/.exec(word)?.[1];
  return digits === undefined ? null : Number(digits);
}
