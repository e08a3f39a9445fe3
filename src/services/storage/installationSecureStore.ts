import type { FileStore } from '../native/fileStore';
import type { SecureStore } from '../native/secureStore';

const MARKER_PATH = 'installation';

/**
 * Returns a store that is empty until this installation's first write. The iOS keychain survives an uninstall, so
 * whoever reinstalled the app would otherwise get the previous session, without its app lock.
 */
export function scopeToInstallation(secureStore: SecureStore, fileStore: FileStore): SecureStore {
  const hasMarker = async (): Promise<boolean> => (await fileStore.readFile(MARKER_PATH)) !== null;
  return {
    getItem: async (key) => {
      // The keychain comes first, so that a locked phone rejects instead of looking like a new installation.
      const value = await secureStore.getItem(key);
      return (await hasMarker()) ? value : null;
    },
    setItem: async (key, value) => {
      await secureStore.setItem(key, value);
      if (!(await hasMarker())) fileStore.writeFile(MARKER_PATH, Uint8Array.of(1));
    },
    deleteItem: (key) => secureStore.deleteItem(key),
  };
}
