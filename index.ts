import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { z } from 'zod';
import { createApp } from './App';
import { nativeCrashReporter } from './src/services/native/crashReporter';
import { NATIVE_SERVICES } from './src/services/native/nativeServices';

const { apiUrl } = z.object({ apiUrl: z.string().startsWith('https://') }).parse(Constants.expoConfig?.extra);

registerRootComponent(createApp({ ...NATIVE_SERVICES, apiUrl, crashReporter: nativeCrashReporter }));
