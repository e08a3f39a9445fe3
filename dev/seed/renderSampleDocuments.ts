// The files are committed, so that seeding needs no browser.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '../../server/src/command';
import { launchChromium } from '../chromium';
import { SAMPLE_DOCUMENTS } from './sampleDocuments';

function formatPage([heading, ...paragraphs]: string[]): string {
  return `<section><h1>${heading}</h1>${paragraphs.map((text) => `<p>${text}</p>`).join('')}</section>`;
}

async function renderSampleDocuments(): Promise<void> {
  const font = await readFile('assets/fonts/Amiri-Regular.ttf', 'base64');
  const style = `
    @font-face { font-family: Amiri; src: url(data:font/ttf;base64,${font}) }
    section { padding: 60px; font: 26px/2 Amiri; text-align: justify }
    section + section { break-before: page }
    h1 { font-weight: normal; text-align: center; border-bottom: 3px double }
  `;
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 794, height: 560 } });
  for (const { fileName, pages } of SAMPLE_DOCUMENTS) {
    await page.setContent(`<style>${style}</style><body dir="rtl">${pages.map(formatPage).join('')}</body>`);
    const output = { path: path.join(__dirname, 'documents', fileName) };
    await (fileName.endsWith('.pdf') ? page.pdf({ ...output, format: 'A4' }) : page.screenshot(output));
  }
  await browser.close();
}

runCommand(renderSampleDocuments);
