import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { AppStoresContext } from './src/hooks/useAppStores';
import { AppRoot } from './src/navigation/AppRoot';
import { CrashBoundary } from './src/navigation/CrashBoundary';
import type { AppServices } from './src/services/appServices';
import { redactUncaughtErrors, reportError } from './src/services/crashReports';
import { createAppStores } from './src/stores/appStores';
import { registerBackgroundSync } from './src/stores/backgroundSync';

/** Returns the root component of an app that reaches the phone and the network only through `services`. */
export function createApp(services: AppServices): ComponentType {
  redactUncaughtErrors(services);
  const stores = createAppStores(services);
  registerBackgroundSync(stores);

  return function App(): ReactElement {
    return (
      <AppStoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <CrashBoundary onError={(error) => reportError(services, error)}>
            <AppRoot />
          </CrashBoundary>
        </QueryClientProvider>
      </AppStoresContext>
    );
  };
}
