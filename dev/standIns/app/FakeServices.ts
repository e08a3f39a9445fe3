import type { AppServices } from '../../../src/services/appServices';
import { FakeAppLinks } from './FakeAppLinks';
import { FakeCamera } from './FakeCamera';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeFileServices } from './FakeFileServices';
import { FakePdfView } from './FakePdfView';
import { FakeScreenLock } from './FakeScreenLock';
import { FakeSystemActions } from './FakeSystemActions';
import { SAMPLE_APP_INFO } from './sampleAppInfo';

/** A whole phone in memory, for the preview and the screen tests. */
export class FakeServices extends FakeFileServices implements AppServices {
  readonly camera = new FakeCamera(this.temporaryFiles);
  readonly appInfo = SAMPLE_APP_INFO;
  readonly appLinks = new FakeAppLinks();
  readonly dialogs = new FakeDialogs();
  readonly screenLock = new FakeScreenLock();
  readonly systemActions = new FakeSystemActions();
  readonly DateTimePicker = FakeDateTimePicker;
  readonly PdfView = FakePdfView;
}
