// Display settings hold no case data. They are stored unencrypted, apart from the copy, and survive logout.
import { z } from 'zod';
import type { FileStore } from '../native/fileStore';
import { readCompleteFile, writeFileAtomically } from './atomicFile';

const SETTINGS_PATH = 'settings.json';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  digits: z.enum(['arabic', 'western']).default('arabic'),
  readingSizePercent: z.int().min(100).max(200).default(100),
  /** Survives logout on purpose: whoever holds the phone also receives its WhatsApp codes. */
  isAppLockEnabled: z.boolean().default(false),
  remindsOfAllHearings: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function readSettings(fileStore: FileStore): Promise<Settings> {
  const bytes = await readCompleteFile(fileStore, SETTINGS_PATH);
  return bytes === null
    ? DEFAULT_SETTINGS
    : settingsSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}

export function writeSettings(fileStore: FileStore, settings: Settings): void {
  writeFileAtomically(
    fileStore,
    SETTINGS_PATH,
    new TextEncoder().encode(JSON.stringify({ formatVersion: 1, ...settings })),
  );
}
