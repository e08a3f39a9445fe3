import type { SystemActions } from '../../../src/services/native/systemActions';

export class FakeSystemActions implements SystemActions {
  readonly calls: { action: keyof SystemActions; text?: string }[] = [];

  openUrl = (url: string): Promise<void> => this.recordCall('openUrl', url);
  openSettings = (): Promise<void> => this.recordCall('openSettings');
  copyText = (text: string): Promise<void> => this.recordCall('copyText', text);
  shareText = (text: string): Promise<void> => this.recordCall('shareText', text);
  playSuccessHaptic = (): Promise<void> => this.recordCall('playSuccessHaptic');

  private recordCall(action: keyof SystemActions, text?: string): Promise<void> {
    this.calls.push({ action, text });
    return Promise.resolve();
  }
}
