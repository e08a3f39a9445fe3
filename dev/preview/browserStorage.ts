import { del, entries, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/native/fileStore';
import type { SecureStore } from '../../src/services/native/secureStore';
import { FakeFileStore } from '../standIns/app/FakeFileStore';

export const browserSecureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

/** Holds the files in memory and mirrors them to IndexedDB, so that a reload acts as a restart of the app. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const fileStore = new FakeFileStore(new Map(await entries<string, Uint8Array>()));
  fileStore.onChange = (path, bytes) => void (bytes === null ? del(path) : set(path, bytes));
  return fileStore;
}
