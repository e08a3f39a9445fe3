import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { drawJpeg } from './browserImages';

const PAGE_PIXELS = { width: 800, height: 1120 };

async function loadAsImage(html: string): Promise<HTMLImageElement> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${PAGE_PIXELS.width}px`;
  await new Promise((resolve) => (document.body.appendChild(frame).onload = resolve));
  const root = frame.contentDocument?.documentElement;
  if (root === undefined) throw new Error('The print frame has no document');
  const size = `width="${PAGE_PIXELS.width}" height="${root.scrollHeight}"`;
  const content = `<foreignObject ${size}>${new XMLSerializer().serializeToString(root)}</foreignObject>`;
  frame.remove();
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`)}`;
  await image.decode();
  return image;
}

/** Slices a picture of `html` into A4 pages. It needs no server, and ignores print margins and page breaks. */
export async function rasterizePdf(html: string): Promise<Uint8Array> {
  const image = await loadAsImage(html);
  const pdf = await PDFDocument.create();
  for (let top = 0; top < image.height; top += PAGE_PIXELS.height) {
    const jpeg = await drawJpeg(PAGE_PIXELS, (context) => context.drawImage(image, 0, -top));
    const page = pdf.addPage(PageSizes.A4);
    page.drawImage(await pdf.embedJpg(jpeg), page.getSize());
  }
  return pdf.save();
}
