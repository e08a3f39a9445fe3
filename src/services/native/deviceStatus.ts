import NetInfo from '@react-native-community/netinfo';
import { modelName } from 'expo-device';
import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export interface DeviceStatus {
  modelName: string;
  /** Resolves with true on mobile data, and when the kind of connection is unknown. */
  isConnectionMetered: () => Promise<boolean>;
  /** Calls `listener` with the current state, and again after each change. */
  watchConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

// By default NetInfo probes a Google host on iOS. Sync itself finds out whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeDeviceStatus: DeviceStatus = {
  modelName: modelName ?? '',
  isConnectionMetered: async () => (await NetInfo.fetch()).details?.isConnectionExpensive !== false,
  watchConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  watchForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
