import type { AppServices } from '../../../src/services/appServices';
import { FakeCamera } from './FakeCamera';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeFileServices } from './FakeFileServices';
import { FakePdfView } from './FakePdfView';
import { FakeSystemActions } from './FakeSystemActions';

/** A whole phone in memory, for the preview and the screen tests. */
export class FakeServices extends FakeFileServices implements AppServices {
  readonly camera = new FakeCamera(this.temporaryFiles);
  readonly dialogs = new FakeDialogs();
  readonly systemActions = new FakeSystemActions();
  readonly DateTimePicker = FakeDateTimePicker;
  readonly PdfView = FakePdfView;
}
