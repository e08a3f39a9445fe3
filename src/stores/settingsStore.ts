import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { reportError } from '../services/crashReports';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
  type Settings,
} from '../services/storage/storedSettings';

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once. Throws when they cannot be stored. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(services: AppServices): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    loadSettings: async () => {
      try {
        set({ settings: await readSettings(services.fileStore) });
      } catch (error) {
        reportError(services, error);
        // Unreadable settings must neither keep the app from opening nor switch its lock off.
        set({ settings: { ...DEFAULT_SETTINGS, isAppLockEnabled: true } });
      }
    },
    updateSettings: (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      writeSettings(services.fileStore, get().settings);
    },
  }));
}
