import type { AppLinks } from '../../../src/services/native/appLinks';

export class FakeAppLinks implements AppLinks {
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  getInitialUrl: AppLinks['getInitialUrl'] = () => Promise.resolve(this.initialUrl);

  watchUrls: AppLinks['watchUrls'] = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
