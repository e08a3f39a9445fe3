import type { Browser, Page } from 'playwright-core';
import { createLogger } from '../../server/src/logging';
import { settings } from '../../src/i18n/ar/settings';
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

/** The returned array receives the uncaught errors and the `console.error` calls of `page`. */
function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium's own messages, such as that of an expected 4xx response, have no arguments.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });
  return errors;
}

/**
 * Returns a PNG of `scene`, rendered against an in-memory server of its own. Rejects when the page shows the crash
 * screen, throws an uncaught error or logs one, unless `scene.isCrashExpected` is set.
 */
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
  const errors = scene.isCrashExpected ? [] : collectErrors(page);
  try {
    const seed = await seedSampleOffice(server.context);
    const member = await findMember(seed, scene.login);
    if (member !== null) {
      const session = JSON.stringify({ formatVersion: 1, ...(await signInMember(server.context, member)) });
      // The script also runs in the PDF viewer's frame, which has no localStorage.
      await page.addInitScript(`localStorage?.setItem('session', ${JSON.stringify(session)})`);
    }
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await page.goto(`${previewUrl}/?apiUrl=${server.url}&readingSizePercent=${readingSizePercent}`);
    await page
      .locator(member === null ? 'input' : '[role=tablist]')
      .first()
      .waitFor();
    await scene.navigate?.(new SceneDriver(page, server, seed));
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const image = await page.screenshot();
    if (!scene.isCrashExpected && (await page.getByText(settings.crashTitle).isVisible()))
      throw new Error('The page shows the crash screen');
    if (errors.length > 0) throw new Error('The page logged an error');
    return image;
  } catch (cause) {
    // A page error is often the cause of a timeout in `navigate`.
    throw new Error([String(cause), ...errors].join('\n'), { cause });
  } finally {
    await page.close();
    await server.close();
  }
}
