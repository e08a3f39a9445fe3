import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/appServices';
import type { AppStores } from '../stores/appStores';
import type { AuthState } from '../stores/authStore';
import type { SessionState } from '../stores/sessionStore';
import type { SettingsState } from '../stores/settingsStore';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = use(AppStoresContext);
  if (stores === null) throw new Error('useAppStores requires an AppStoresContext ancestor');
  return stores;
}

export function useServices(): AppServices {
  return useAppStores().services;
}

export function useAuthStore<Slice>(selector: (state: AuthState) => Slice): Slice {
  return useStore(useAppStores().authStore, selector);
}

export function useSessionStore<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useAppStores().sessionStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useAppStores().settingsStore, selector);
}
