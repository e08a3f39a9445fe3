import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

/** Returns bytes that have the type of a PDF and hold `text`, padded to `byteCount`. */
export function createPdfBytes(text = 'confidential memorandum', byteCount = 0) {
  const content = Buffer.from(`%PDF-1.7\n${text}\n%%EOF\n`);
  return Buffer.concat([content], Math.max(content.length, byteCount));
}

/** Posts a multipart document as `caller` and returns the response. `fields` must name a `clientId`. */
export function uploadDocument(caller, fields, bytes = createPdfBytes()) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), title: 'صحيفة الدعوى', ...fields })) {
    form.append(name, String(value ?? ''));
  }
  form.append('file', new Blob([bytes], { type: 'application/pdf' }), 'document.pdf');
  return caller.sendRequest('POST', '/documents', form);
}

/** Returns the text of each page without direction marks, as Poppler's `pdftotext` reads it. */
export function readPdfPages(bytes) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: Buffer.from(bytes) }).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\p{Cf}/gu, '').trim());
}

/** Returns a JPEG whose width in pixels identifies it inside a PDF. */
export function createPhoto(width) {
  const options = ['-jpeg', '-singlefile', '-scale-to-x', String(width), '-scale-to-y', '400'];
  return execFileSync('pdftoppm', [...options, 'dev/seed/documents/contract.pdf']);
}

/** Returns the page number and the width in pixels of each image in a PDF. */
export function listPdfImages(bytes) {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: Buffer.from(bytes) }).toString();
  return [...table.matchAll(/^ *(\d+) +\d+ image +(\d+)/gm)].map(([, page, width]) => ({
    page: Number(page),
    width: Number(width),
  }));
}
