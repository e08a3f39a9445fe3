// Renders the app's icons in assets/images from the logo's paths.
import { runCommand } from '../server/src/command';
import { LOGO_PATHS } from '../src/constants/logo';
import { LIGHT_COLORS } from '../src/constants/theme';
import { launchChromium } from './chromium';

const { accent, header } = LIGHT_COLORS;

const ICONS = [
  { name: 'icon', size: 1024, viewBox: '0 0 100 100', background: accent, radius: 0, fill: header },
  // Android crops an adaptive icon to its middle two thirds.
  {
    name: 'adaptive-icon',
    size: 1024,
    viewBox: '-20 -20 140 140',
    background: 'none',
    radius: 0,
    fill: header,
  },
  { name: 'splash-icon', size: 512, viewBox: '0 0 100 100', background: accent, radius: 28, fill: header },
  {
    name: 'notification-icon',
    size: 96,
    viewBox: '16 18 64 64',
    background: 'none',
    radius: 0,
    fill: 'white',
  },
];

runCommand(async () => {
  const browser = await launchChromium();
  for (const { name, size, viewBox, background, radius, fill } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><svg viewBox="${viewBox}" style="display: block">
      <rect width="100" height="100" rx="${radius}" fill="${background}" /><path d="${LOGO_PATHS.join(' ')}" fill="${fill}" />
    </svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
