import type { Readable } from 'node:stream';

/** Stores opaque bytes under keys such as `offices/<officeId>/documents/<fileId>`. */
export interface BlobStore {
  /** The blob appears, or replaces an earlier one, only once all of `content` is stored. */
  writeBlob: (key: string, content: Readable) => Promise<void>;
  /** Rejects when no blob has `key`. */
  readBlob: (key: string) => Promise<Readable>;
  /** Returns the keys under `prefix`, in no particular order. `prefix` is empty or ends with a slash. */
  listKeys: (prefix: string) => Promise<string[]>;
  /** Does nothing when no blob has `key`. */
  deleteBlob: (key: string) => Promise<void>;
  /** Deletes what a crash left of the writes that began before the timestamp `startedBefore`. */
  deletePartialBlobs: (startedBefore: number) => Promise<void>;
}
