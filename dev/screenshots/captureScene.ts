import type { Browser } from 'playwright-core';
import { createLogger } from '../../server/src/logging';
import { insertMember, insertOffice, signInMember, type OfficeMember } from '../seed/officeFixtures';
import { seedSampleOffice } from '../seed/sampleOffice';
import type { SeedContext } from '../seed/seedContext';
import { TEST_LOGINS } from '../seed/testLogins';
import { startDevServer } from '../server/devServer';
import { createMemoryDatabase } from '../standIns/database/memoryDatabase';
import { SceneDriver, type Scene } from './scene';

const PHONE_HEIGHT = 844;
const SAFE_AREA_INSETS = { top: 44, bottom: 16 };
const ACTION_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 450;

export const VARIANTS = {
  light: { width: 390, colorScheme: 'light', readingSizePercent: 100 },
  dark: { width: 430, colorScheme: 'dark', readingSizePercent: 100 },
  large: { width: 360, colorScheme: 'light', readingSizePercent: 200 },
} as const;
export type VariantName = keyof typeof VARIANTS;

async function findMember(
  { context, members }: SeedContext,
  login: Scene['login'] = 'owner',
): Promise<OfficeMember | null> {
  if (login === 'nobody') return null;
  if (login !== 'newOwner') return members[login];
  return insertMember(context, await insertOffice(context, 'مكتب العدل للمحاماة'), {
    ...TEST_LOGINS.owner,
    mobile: '+201099900009',
  });
}

/** Returns a PNG of `scene`, rendered against an in-memory server of its own. */
export async function captureScene(
  browser: Browser,
  previewUrl: string,
  scene: Scene,
  variant: VariantName,
): Promise<Buffer> {
  const { width, colorScheme, readingSizePercent } = VARIANTS[variant];
  const server = await startDevServer({
    database: createMemoryDatabase(),
    logger: createLogger().child({}, { level: 'error' }),
  });
  const page = await browser.newPage({
    viewport: { width, height: scene.height ?? PHONE_HEIGHT },
    colorScheme,
  });
  try {
    const seed = await seedSampleOffice(server.context);
    const member = await findMember(seed, scene.login);
    if (member !== null) {
      const session = JSON.stringify({ formatVersion: 1, ...(await signInMember(server.context, member)) });
      // The script also runs in the PDF viewer's frame, which has no localStorage.
      await page.addInitScript(`localStorage?.setItem('session', ${JSON.stringify(session)})`);
    }
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await page.goto(`${previewUrl}/?apiUrl=${server.url}&readingSizePercent=${readingSizePercent}`);
    await page
      .locator(member === null ? 'input' : '[role=tablist]')
      .first()
      .waitFor();
    await scene.navigate?.(new SceneDriver(page, server, seed));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    return await page.screenshot();
  } finally {
    await page.close();
    await server.close();
  }
}
