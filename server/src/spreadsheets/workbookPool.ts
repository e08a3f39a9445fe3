import { MINUTE_MS } from '@dosseh/domain';
import { Piscina } from 'piscina';
import type { Sheet } from './sheet';

const pool = new Piscina({
  filename: new URL('workbookWorker.mjs', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: MINUTE_MS,
});

/** Resolves with null when the cells hold more than `maxCharacterCount` characters. */
export function parseWorkbook(bytes: Buffer, maxCharacterCount: number): Promise<Sheet[] | null> {
  return pool.run({ bytes, maxCharacterCount }, { name: 'parseWorkbook' }) as Promise<Sheet[] | null>;
}
