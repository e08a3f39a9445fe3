import { afterAll, expect, it } from 'vitest';
import { settings } from '../../src/i18n/ar/settings';
import { launchChromium } from '../chromium';
import { captureScene } from './captureScene';

const browser = await launchChromium();
afterAll(() => browser.close());

/** The final `#` turns the query string that `captureScene` appends into a fragment. */
function captureHtml(html) {
  const previewUrl = `data:text/html;charset=utf-8,${encodeURIComponent(`<input>${html}`)}#`;
  return captureScene(browser, previewUrl, { name: 'test', login: 'nobody' }, 'light');
}

it('returns a PNG of a page without errors', async () => {
  expect((await captureHtml('')).toString('latin1', 1, 4)).toBe('PNG');
});

it.each([
  ['shows the crash screen', `<p>${settings.crashTitle}</p>`, 'crash screen'],
  ['throws an uncaught error', '<script>throw new Error("Uncaught failure")</script>', 'Uncaught failure'],
  ['logs an error', '<script>console.error(new Error("Logged failure"))</script>', 'Logged failure'],
])('rejects when the page %s', async (_description, html, expectedMessage) => {
  await expect(captureHtml(html).then(() => 'captured')).rejects.toThrow(expectedMessage);
});
