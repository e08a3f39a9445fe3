// Usage: npm run screenshots -- [--variant light|dark|large]... [--bundle DIRECTORY] [scene name prefix]...
import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { runCommand } from '../../server/src/command';
import { launchChromium } from '../chromium';
import { captureScene, VARIANTS, type VariantName } from './captureScene';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = 'screenshots';

async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const imports = readdirSync('dev/screenshots/scenes').map(
    (name) => import(`./scenes/${name}`) as Promise<{ SCENES: Scene[] }>,
  );
  const scenes = (await Promise.all(imports)).flatMap(({ SCENES }) => SCENES);
  return scenes.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

function exportPreview(): string {
  execFileSync('npx', ['expo', 'export', 'dev/preview', '--platform', 'web'], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return 'dev/preview/dist';
}

async function saveSideBySide(browser: Browser, images: Buffer[], path: string): Promise<void> {
  const page = await browser.newPage();
  const imageTags = images
    .map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`)
    .join('');
  await page.setContent(
    `<main style="display: inline-flex; gap: 12px; background: #cbd5e1">${imageTags}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true }, bundle: { type: 'string' } },
  });
  const variants = (Object.keys(VARIANTS) as VariantName[]).filter(
    (name) => values.variant?.includes(name) ?? true,
  );
  const previewServer = express()
    .use(express.static(values.bundle ?? exportPreview()))
    .listen(0, '127.0.0.1');
  await once(previewServer, 'listening');
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  for (const scene of await loadScenes(positionals)) {
    const path = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
    try {
      const images: Buffer[] = [];
      for (const variant of variants) images.push(await captureScene(browser, previewUrl, scene, variant));
      await saveSideBySide(browser, images, path);
      console.log(path);
    } catch (error) {
      console.error(`Scene ${scene.name} failed:`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  previewServer.close();
});
