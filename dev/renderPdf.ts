import { launchChromium } from './chromium';

/** Prints `html` to an A4 PDF as Android's web view does: without scripts, and with the margins of `@page`. */
export async function renderPdf(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
