import { createSecretKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../command';
import type { FileStorageEnvironment } from '../environment';
import { DirectoryBlobStore } from './directoryBlobStore';
import { FileStorage } from './fileStorage';
import { createS3Client, S3BlobStore, type S3Settings } from './s3BlobStore';

function requireS3Settings({
  S3_ENDPOINT: endpoint,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
}: FileStorageEnvironment): S3Settings {
  if (endpoint === undefined || accessKeyId === undefined || secretAccessKey === undefined)
    throw new OperatorError(
      'FILE_STORAGE_URL: s3:// requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    );
  return { endpoint, region, accessKeyId, secretAccessKey };
}

/** `encryptionKey` is in base64. */
export function openDirectoryStorage(directory: string, encryptionKey: string): FileStorage {
  return new FileStorage(new DirectoryBlobStore(directory), createSecretKey(encryptionKey, 'base64'));
}

export function openFileStorage(environment: FileStorageEnvironment): FileStorage {
  const url = new URL(environment.FILE_STORAGE_URL);
  if (url.protocol === 'file:')
    return openDirectoryStorage(fileURLToPath(url), environment.FILE_ENCRYPTION_KEY);
  return new FileStorage(
    new S3BlobStore(createS3Client(requireS3Settings(environment)), url.hostname),
    createSecretKey(environment.FILE_ENCRYPTION_KEY, 'base64'),
  );
}
