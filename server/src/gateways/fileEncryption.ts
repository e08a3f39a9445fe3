// A stored file is a version byte, a random salt, and segments that are each sealed with AES-256-GCM.
// A nonce holds the segment's index and a flag for the last one, so reordering and truncation are detected.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, type KeyObject } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const KEY_BYTES = 32;
const SALT_BYTES = 32;
const HEADER_BYTES = 1 + SALT_BYTES;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
export const SEGMENT_BYTES = 64 * 1024;

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

interface Segment {
  bytes: Buffer;
  isLast: boolean;
}

/** Regroups `chunks` into `firstLength` bytes and then `length` bytes each. The last segment may be shorter. */
async function* splitSegments(chunks: Chunks, firstLength: number, length: number): AsyncGenerator<Segment> {
  let bufferedBytes = Buffer.alloc(0);
  let nextLength = firstLength;
  for await (const chunk of chunks) {
    bufferedBytes = Buffer.concat([bufferedBytes, chunk]);
    while (bufferedBytes.length > nextLength) {
      yield { bytes: bufferedBytes.subarray(0, nextLength), isLast: false };
      bufferedBytes = bufferedBytes.subarray(nextLength);
      nextLength = length;
    }
  }
  yield { bytes: bufferedBytes, isLast: true };
}

/** The derived key depends on `storageKey`, so a blob copied over another one does not decrypt. */
function deriveFileKey(masterKey: KeyObject, header: Buffer, storageKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, header, storageKey, KEY_BYTES));
}

function createNonce(segmentIndex: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(segmentIndex);
  nonce.writeUInt8(Number(isLast), NONCE_BYTES - 1);
  return nonce;
}

export async function* encryptChunks(
  masterKey: KeyObject,
  storageKey: string,
  plaintext: Chunks,
): AsyncGenerator<Buffer> {
  const header = Buffer.concat([Buffer.of(FORMAT_VERSION), randomBytes(SALT_BYTES)]);
  const fileKey = deriveFileKey(masterKey, header, storageKey);
  yield header;
  let segmentIndex = 0;
  for await (const { bytes, isLast } of splitSegments(plaintext, SEGMENT_BYTES, SEGMENT_BYTES)) {
    const cipher = createCipheriv(ALGORITHM, fileKey, createNonce(segmentIndex++, isLast));
    yield Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }
}

/** Yields only authenticated bytes, and throws at the first segment that was altered or is missing. */
export async function* decryptChunks(
  masterKey: KeyObject,
  storageKey: string,
  ciphertext: Chunks,
): AsyncGenerator<Buffer> {
  let fileKey: Buffer | undefined;
  let segmentIndex = 0;
  for await (const { bytes, isLast } of splitSegments(ciphertext, HEADER_BYTES, SEGMENT_BYTES + TAG_BYTES)) {
    if (fileKey === undefined) {
      if (isLast || bytes[0] !== FORMAT_VERSION)
        throw new Error(`File ${storageKey} is truncated or has an unknown format version`);
      fileKey = deriveFileKey(masterKey, bytes, storageKey);
      continue;
    }
    const nonce = createNonce(segmentIndex++, isLast);
    const decipher = createDecipheriv(ALGORITHM, fileKey, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    yield Buffer.concat([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]);
  }
}
