import { createSecretKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { DirectoryBlobStore } from './directoryBlobStore';
import { FileStorage } from './fileStorage';

export const fileStorageEnvironmentSchema = z.object({
  FILE_ENCRYPTION_KEY: z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64'),
  FILE_STORAGE_URL: z.string().startsWith('file:///', 'must have the form file:///absolute/directory'),
});

export function openFileStorage(environment: z.infer<typeof fileStorageEnvironmentSchema>): FileStorage {
  return new FileStorage(
    new DirectoryBlobStore(fileURLToPath(environment.FILE_STORAGE_URL)),
    createSecretKey(environment.FILE_ENCRYPTION_KEY, 'base64'),
  );
}
