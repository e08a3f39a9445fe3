// The app in a browser, for looking at screens. The query string can set apiUrl and readingSizePercent.
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { createApp } from '../../App';
import { connectLiveUpdates } from '../../src/services/api/liveConnection';
import { DEFAULT_SETTINGS, writeSettings } from '../../src/services/storage/storedSettings';
import { FakeCrashReporter } from '../standIns/app/FakeCrashReporter';
import { FakeDialogHost } from '../standIns/app/FakeDialogs';
import { FakeServices } from '../standIns/app/FakeServices';
import { connectBrowserFiles } from './browserFiles';
import { browserSecureStore, openBrowserFileStore } from './browserStorage';
import './preview.css';

// react-native-web takes the layout direction from this prop, which React Native's types lack.
const ROOT_PROPS = { dir: 'rtl', style: { flex: 1 } };

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const apiUrl = query.get('apiUrl') ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  const services = new FakeServices(apiUrl, { httpAdapter: axios.getAdapter('xhr'), connectLiveUpdates });
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => services.deviceStatus.setConnected(navigator.onLine));
  }

  await connectBrowserFiles(services);
  const fileStore = await openBrowserFileStore();
  const readingSizePercent = Number(query.get('readingSizePercent'));
  if (readingSizePercent > 0) writeSettings(fileStore, { ...DEFAULT_SETTINGS, readingSizePercent });

  // Lets a screenshot scene, or a developer in the console, control the stand-ins.
  Object.assign(globalThis, { standIns: services });
  const App = createApp({
    ...services,
    fileStore,
    secureStore: browserSecureStore,
    crashReporter: new FakeCrashReporter(console.error),
  });
  registerRootComponent(() => (
    <View {...ROOT_PROPS}>
      <App />
      <FakeDialogHost dialogs={services.dialogs} />
    </View>
  ));
}

void startPreview();
