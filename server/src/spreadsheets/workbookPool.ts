import { MINUTE_MS } from '@dosseh/domain';
import { Piscina } from 'piscina';
import type { Cell, Sheet } from './sheet';

export const TEXT_FORMAT = '@';
export const DATE_FORMAT = 'yyyy/mm/dd';

export interface OutputColumn {
  header: string;
  /** In characters. */
  width: number;
  /** An Excel number format. */
  format: string;
}

export interface OutputSheet {
  name: string;
  columns: OutputColumn[];
  rows: Cell[][];
}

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

/** Returns a right-to-left xlsx file. A string becomes a text cell, never a formula or a number. */
export async function serializeWorkbook(sheets: readonly OutputSheet[]): Promise<Buffer> {
  return Buffer.from((await pool.run(sheets, { name: 'serializeWorkbook' })) as Uint8Array);
}
