import { chromium, type Browser } from 'playwright-core';
import which from 'which';

/** Starts the Chromium that `CHROMIUM_PATH` names, or else the one on `PATH`. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: await which(String(process.env.CHROMIUM_PATH ?? 'chromium')) });
}
