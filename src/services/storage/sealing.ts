// Sealed data is one format version byte followed by the cipher's output.
import type { z } from 'zod';
import type { CipherKey } from '../native/cipher';

const FORMAT_VERSION = 1;
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** A file is missing, fails authentication, or has an unknown format. A failed read is a different error. */
export class DamagedFileError extends Error {
  override readonly name = 'DamagedFileError';
}

export async function sealBytes(key: CipherKey, plaintext: Uint8Array): Promise<Uint8Array> {
  const encryptedBytes = await key.encryptBytes(plaintext);
  const bytes = new Uint8Array(1 + encryptedBytes.length);
  bytes[0] = FORMAT_VERSION;
  bytes.set(encryptedBytes, 1);
  return bytes;
}

export async function unsealBytes(key: CipherKey, bytes: Uint8Array): Promise<Uint8Array> {
  if (bytes[0] !== FORMAT_VERSION) throw new DamagedFileError(`Format version ${bytes[0]} is unknown`);
  try {
    return await key.decryptBytes(bytes.slice(1));
  } catch (cause) {
    throw new DamagedFileError('Sealed bytes fail authentication', { cause });
  }
}

export function sealJson(key: CipherKey, value: unknown): Promise<Uint8Array> {
  return sealBytes(key, textEncoder.encode(JSON.stringify(value)));
}

export async function unsealJson<Value>(
  key: CipherKey,
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const result = schema.safeParse(JSON.parse(textDecoder.decode(await unsealBytes(key, bytes))));
  if (!result.success) throw new DamagedFileError('Sealed JSON does not match its schema');
  return result.data;
}
