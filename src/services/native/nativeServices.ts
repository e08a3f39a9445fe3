import { systemClock } from '@dosseh/domain';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { connectLiveUpdates } from '../api/liveConnection';
import type { AppServices } from '../appServices';
import { scopeToInstallation } from '../storage/installationSecureStore';
import { nativeAppInfo } from './appInfo';
import { nativeAppLinks } from './appLinks';
import { nativeBackgroundTask } from './backgroundTask';
import { nativeCipher } from './cipher';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDeviceStatus } from './deviceStatus';
import { nativeDialogs } from './dialogs';
import { nativeFileStore } from './fileStore';
import { NATIVE_FILE_SERVICES } from './nativeFileServices';
import { nativeNotificationCenter } from './notificationCenter';
import { nativePrintFonts } from './printFonts';
import { nativeScreenLock } from './screenLock';
import { nativeSecureStore } from './secureStore';
import { nativeSystemActions } from './systemActions';

/** The adapters that the release and the development build share. */
export const NATIVE_SERVICES: Omit<AppServices, 'apiUrl' | 'crashReporter'> = {
  ...NATIVE_FILE_SERVICES,
  appInfo: nativeAppInfo,
  appLinks: nativeAppLinks,
  httpAdapter: axios.getAdapter('xhr'),
  connectLiveUpdates,
  clock: systemClock,
  createId: randomUUID,
  // Not a timer, because Android stops timers while the app is in the background.
  waitForIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  backgroundTask: nativeBackgroundTask,
  cipher: nativeCipher,
  deviceStatus: nativeDeviceStatus,
  dialogs: nativeDialogs,
  fileStore: nativeFileStore,
  printFonts: nativePrintFonts,
  notifications: nativeNotificationCenter,
  screenLock: nativeScreenLock,
  secureStore: scopeToInstallation(nativeSecureStore, nativeFileStore),
  systemActions: nativeSystemActions,
  DateTimePicker: NativeDateTimePicker,
};
