import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../services/api/apiClient';
import type { AppServices } from '../services/appServices';
import { setReportedUid } from '../services/crashReports';
import { createAuthStore, type AuthState } from './authStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

/** The stores that exist for as long as the app runs. */
export interface AppStores {
  services: AppServices;
  api: ApiClient;
  /** Holds server data that is not part of the offline copy, only while a screen shows it. */
  queryClient: QueryClient;
  authStore: StoreApi<AuthState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<SettingsState>;
}

export function createAppStores(services: AppServices): AppStores {
  const api = new ApiClient(services);
  const sessionStore = createSessionStore(services, api);
  sessionStore.subscribe(({ session }) =>
    setReportedUid(services, session.status === 'member' ? session.account.uid : null),
  );
  return {
    services,
    api,
    queryClient: new QueryClient({
      defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
    }),
    authStore: createAuthStore(services, api, sessionStore.getState()),
    sessionStore,
    settingsStore: createSettingsStore(services),
  };
}
