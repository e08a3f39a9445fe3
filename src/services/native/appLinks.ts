import { Linking } from 'react-native';
import type { Unsubscribe } from './deviceStatus';

export interface AppLinks {
  /** Resolves with the link that started the app, or with null. */
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` with each link that is opened while the app runs. */
  watchUrls: (listener: (url: string) => void) => Unsubscribe;
}

export const nativeAppLinks: AppLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  watchUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
