import { createHash, createHmac, timingSafeEqual, type KeyObject } from 'node:crypto';

/** A short code is hashed with a key, because an unkeyed hash of it could be reversed by enumeration. */
export function createKeyedHash(key: KeyObject | string, content: string | Buffer): string {
  return createHmac('sha256', key).update(content).digest('hex');
}

/** Compares in constant time, whatever the lengths. */
export function areSecretsEqual(first: string, second: string): boolean {
  return timingSafeEqual(
    createHash('sha256').update(first).digest(),
    createHash('sha256').update(second).digest(),
  );
}
