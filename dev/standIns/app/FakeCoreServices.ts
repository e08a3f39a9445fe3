import type { AxiosAdapter } from 'axios';
import type { ConnectLiveUpdates } from '../../../src/services/api/liveConnection';
import { FakeClock } from '../FakeClock';
import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDevice, type Transports } from './FakeDevice';
import { FakeFileStore } from './FakeFileStore';
import { FakeNotificationCenter } from './FakeNotificationCenter';
import { FakePrintFonts } from './FakePrintFonts';
import { FakeSecureStore } from './FakeSecureStore';
import { webCryptoCipher } from './webCryptoCipher';

/** The stand-ins that storage and sync need. They run in plain Node, without React Native. */
export class FakeCoreServices {
  readonly clock = new FakeClock();
  readonly cipher = webCryptoCipher;
  readonly crashReporter = new FakeCrashReporter();
  readonly deviceStatus = new FakeDevice();
  readonly fileStore = new FakeFileStore();
  readonly secureStore = new FakeSecureStore();
  readonly notifications = new FakeNotificationCenter();
  readonly backgroundTask = new FakeBackgroundTask();
  readonly createId = (): string => crypto.randomUUID();
  readonly waitForIdle = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));
  readonly httpAdapter: AxiosAdapter;
  readonly connectLiveUpdates: ConnectLiveUpdates;
  readonly printFonts: FakePrintFonts;

  constructor(
    readonly apiUrl: string,
    transports: Transports,
  ) {
    const { httpAdapter, connectLiveUpdates } = this.deviceStatus.wrapTransports(transports);
    this.httpAdapter = httpAdapter;
    this.connectLiveUpdates = connectLiveUpdates;
    this.printFonts = new FakePrintFonts(apiUrl, transports.httpAdapter);
  }
}
