import { gzipSync, strFromU8 } from 'fflate';

// Offsets and sizes from the zip specification (PKWARE APPNOTE, sections 4.3.12 and 4.3.16).
const END_RECORD = { signature: 0x06054b50, size: 22, directoryOffset: 16 };
const ENTRY_HEADER = {
  signature: 0x02014b50,
  size: 46,
  checksum: 16,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const GZIP_TRAILER_SIZE = 8;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** fflate exports no CRC-32 function, but a gzip trailer starts with that value. */
function calculateChecksum(bytes: Uint8Array): number {
  const gzipBytes = gzipSync(bytes, { level: 0 });
  return createView(gzipBytes).getUint32(gzipBytes.length - GZIP_TRAILER_SIZE, true);
}

/** Compares extracted `entries` with the central directory's checksums, which fflate ignores. */
export function assertZipChecksums(
  archiveBytes: Uint8Array,
  entries: Record<string, Uint8Array>,
): void {
  const view = createView(archiveBytes);
  let endOffset = archiveBytes.length - END_RECORD.size;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;

  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  while (view.getUint32(offset, true) === ENTRY_HEADER.signature) {
    const nameStart = offset + ENTRY_HEADER.size;
    const nameEnd = nameStart + view.getUint16(offset + ENTRY_HEADER.nameLength, true);
    const name = strFromU8(archiveBytes.subarray(nameStart, nameEnd));
    const bytes = entries[name];
    if (
      bytes &&
      calculateChecksum(bytes) !== view.getUint32(offset + ENTRY_HEADER.checksum, true)
    ) {
      throw new Error(`entry ${name} fails its CRC-32 check`);
    }
    offset =
      nameEnd +
      view.getUint16(offset + ENTRY_HEADER.extraLength, true) +
      view.getUint16(offset + ENTRY_HEADER.commentLength, true);
  }
}
