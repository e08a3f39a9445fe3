import type { AppServices } from '../../../src/services/appServices';
import { FakeCoreServices } from './FakeCoreServices';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDialogs } from './FakeDialogs';
import { FakeSystemActions } from './FakeSystemActions';

/** A whole phone in memory, for the preview and the screen tests. */
export class FakeServices extends FakeCoreServices implements AppServices {
  readonly dialogs = new FakeDialogs();
  readonly systemActions = new FakeSystemActions();
  readonly DateTimePicker = FakeDateTimePicker;
}
