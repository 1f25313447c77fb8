import CRC32 from 'crc-32';
import { type UnzipFileFilter, type Unzipped, unzipSync } from 'fflate';

import { memoizeByIdentity } from './memoize';

// A header of the central directory starts with `PK\x01\x02`, and holds its entry's CRC-32.
const HEADER_FIRST_BYTE = 0x50;
const HEADER_SIGNATURE = 0x504b0102;
const CHECKSUM_OFFSET = 16;

const listChecksums = memoizeByIdentity((archive: Uint8Array): Set<number> => {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const lastOffset = archive.length - CHECKSUM_OFFSET - Int32Array.BYTES_PER_ELEMENT;
  const checksums = new Set<number>();
  let offset = archive.indexOf(HEADER_FIRST_BYTE);
  while (offset >= 0 && offset <= lastOffset) {
    if (view.getUint32(offset) === HEADER_SIGNATURE) {
      checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
    }
    offset = archive.indexOf(HEADER_FIRST_BYTE, offset + 1);
  }
  return checksums;
});

/** fflate checks no checksum, so on its own it can turn a damaged byte into another length. */
export function unzipVerified(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  const entries = unzipSync(archive, { filter });
  for (const [name, content] of Object.entries(entries)) {
    if (!listChecksums(archive).has(CRC32.buf(content))) {
      throw new Error(`ZIP entry "${name}" does not match its checksum`);
    }
  }
  return entries;
}
