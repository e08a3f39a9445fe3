// A backup is a directory blob store with the stored files and the encrypted dump. Its manifest is written last.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../command';

export const DUMP_KEY = 'database.sql.gz.enc';
const MANIFEST_NAME = 'manifest.json';

const manifestSchema = z.object({
  formatVersion: z.literal(1),
  /** Shortly before the database's snapshot. */
  startedAt: z.iso.datetime(),
  schemaVersion: z.int(),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export interface FileReport {
  fileCount: number;
  /** The files that a row refers to and that could not be copied. */
  missingKeys: string[];
}

/** The outcome of a backup or a restore that ran to its end. */
export interface BackupReport extends FileReport {
  manifest: BackupManifest;
}

export function writeManifest(directory: string, manifest: BackupManifest): Promise<void> {
  return writeFile(path.join(directory, MANIFEST_NAME), JSON.stringify(manifest), { flush: true });
}

export async function readManifest(directory: string): Promise<BackupManifest> {
  const manifestPath = path.join(directory, MANIFEST_NAME);
  if (!existsSync(manifestPath))
    throw new OperatorError(`${directory} is not a complete backup: it has no ${MANIFEST_NAME}`);
  const result = manifestSchema.safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!result.success) throw new OperatorError(`${manifestPath} has a format that this release cannot read`);
  return result.data;
}
