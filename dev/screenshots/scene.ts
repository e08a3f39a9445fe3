import type { Page } from 'playwright-core';
import type { SeedContext } from '../seed/seedContext';
import type { DevServer } from '../server/devServer';

/** One screen to render. Each file in `scenes/` exports a list of them as `SCENES`. */
export interface Scene {
  name: string;
  /** The default is the sample office's owner. `newOwner` owns an empty office. */
  login?: keyof SeedContext['members'] | 'newOwner' | 'nobody';
  /** A viewport height that shows more of a long screen. */
  height?: number;
  /** Accepts the crash screen and logged errors, which otherwise fail the scene. */
  isCrashExpected?: boolean;
  /** Leads from the app's first screen to the scene. Each run has a sample office of its own. */
  navigate?: (driver: SceneDriver) => Promise<void>;
}

/** Operates the preview as a user would. */
export class SceneDriver {
  constructor(
    readonly page: Page,
    readonly server: DevServer,
    readonly seed: SeedContext,
  ) {}

  /** Taps, in turn, the controls with these texts or accessibility labels. */
  async tapControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const matches = this.page
        .getByLabel(name, { exact: true })
        .or(this.page.getByText(name, { exact: true }));
      await matches.filter({ visible: true }).last().click();
    }
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async disconnectNetwork(): Promise<void> {
    await this.page.evaluate('standIns.deviceStatus.setConnected(false)');
  }
}
