import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '../../App';
import { NATIVE_SERVICES } from '../../src/services/native/nativeServices';
import { FakeCrashReporter } from '../standIns/app/FakeCrashReporter';

// The API runs on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(
  createApp({ ...NATIVE_SERVICES, apiUrl, crashReporter: new FakeCrashReporter(console.error) }),
);
