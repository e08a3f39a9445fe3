// A frame is a header and an entry. The header is the format version byte, the entry's length in 4 bytes and that
// length's complement, by which a reader finds the next frame after damage.

const FORMAT_VERSION = 2;
const LENGTH_OFFSET = 1;
const COMPLEMENT_OFFSET = 5;
const HEADER_BYTE_COUNT = 9;

export function createFrame(entry: Uint8Array): Uint8Array {
  const frame = new Uint8Array(HEADER_BYTE_COUNT + entry.length);
  const view = new DataView(frame.buffer);
  frame[0] = FORMAT_VERSION;
  view.setUint32(LENGTH_OFFSET, entry.length);
  view.setUint32(COMPLEMENT_OFFSET, ~entry.length);
  frame.set(entry, HEADER_BYTE_COUNT);
  return frame;
}

function hasHeaderAt(view: DataView, offset: number): boolean {
  return (
    offset + HEADER_BYTE_COUNT <= view.byteLength &&
    view.getUint8(offset) === FORMAT_VERSION &&
    view.getInt32(offset + LENGTH_OFFSET) === ~view.getInt32(offset + COMPLEMENT_OFFSET)
  );
}

/**
 * Yields the entries of a file, without a last frame that an interrupted write left incomplete. Bytes outside any
 * frame count as one entry: a frame with a damaged header, or a file of version 1, which is one bare entry.
 */
export function* readEntries(bytes: Uint8Array): Generator<{ offset: number; entry: Uint8Array }> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let end = 0;
  while (end + HEADER_BYTE_COUNT <= bytes.length) {
    const offset = end;
    if (hasHeaderAt(view, offset)) {
      end += HEADER_BYTE_COUNT + view.getUint32(offset + LENGTH_OFFSET);
      if (end <= bytes.length) yield { offset, entry: bytes.subarray(offset + HEADER_BYTE_COUNT, end) };
    } else {
      while (end < bytes.length && !hasHeaderAt(view, end)) end += 1;
      yield { offset, entry: bytes.subarray(offset, end) };
    }
  }
}
