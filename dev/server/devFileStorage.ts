import { createSecretKey } from 'node:crypto';
import path from 'node:path';
import type { BlobStore } from '../../server/src/gateways/blobStore';
import { DirectoryBlobStore } from '../../server/src/gateways/directoryBlobStore';
import { FileStorage } from '../../server/src/gateways/fileStorage';
import { MemoryBlobStore } from '../standIns/server/MemoryBlobStore';

export function createDevFileStorage(blobStore: BlobStore = new MemoryBlobStore()): FileStorage {
  return new FileStorage(blobStore, createSecretKey('development-file-key-0123456789a', 'utf8'));
}

/** Keeps the files under .data/, so that they last as long as the development database. */
export function openPersistentFileStorage(): FileStorage {
  return createDevFileStorage(new DirectoryBlobStore(path.resolve('.data/files')));
}
