import type { AppServices } from '../appServices';
import { renderPdf } from './renderPdf';

export interface ImagePage {
  mime: string;
  base64: string;
  /** The page number as HTML. It must not hold a user's text. */
  footer: string;
}

// iOS and Android scale CSS lengths differently in print, so every length is relative to the page's width.
// A page is a little shorter than A4 (141.4%), because rounding would otherwise add blank pages.
const STYLE = `
  @page { size: A4; margin: 0 }
  body { margin: 0; font: 13pt sans-serif }
  section { position: relative; padding-top: 140%; overflow: hidden; page-break-inside: avoid }
  section + section { page-break-before: always }
  img { position: absolute; top: 2.5%; left: 4%; width: 92%; height: 92.5%; object-fit: contain }
  footer { position: absolute; top: 96%; width: 100%; text-align: center }
`;

/** Returns an A4 PDF with one image on each page. */
export function createImagePdf(
  services: Pick<AppServices, 'printer' | 'temporaryFiles'>,
  pages: readonly ImagePage[],
): Promise<Uint8Array> {
  const sections = pages.map(
    ({ mime, base64, footer }) =>
      `<section><img src="data:${mime};base64,${base64}"><footer>${footer}</footer></section>`,
  );
  const head = `<head><meta charset="utf-8"><style>${STYLE}</style></head>`;
  return renderPdf(services, {
    html: `<!DOCTYPE html><html lang="ar" dir="rtl">${head}<body>${sections.join('')}</body></html>`,
  });
}
