// Poppler reads Arabic in logical order, which pdf.js does not. A PDF goes to it through a pipe, so that no
// plaintext reaches the disk.
import { ProblemError, SECOND_MS } from '@dosseh/domain';
import { execFile } from 'node:child_process';

const TIMEOUT_MS = 15 * SECOND_MS;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const PAGE_IMAGE_PIXELS = 1600;
/** A smaller image is a logo, a stamp or a signature. */
const MIN_SCAN_PIXELS = 500;

/** Rejects with a 422 problem when the tool cannot read `pdf`, and with the system's error when it cannot start. */
function runTool(tool: string, args: readonly string[], pdf: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', timeout: TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES } as const;
    const { stdin } = execFile(tool, args, options, (error, output) => {
      if (error === null) resolve(output);
      else reject('syscall' in error ? (error as Error) : new ProblemError(422, 'document_unreadable'));
    });
    // EPIPE means that the tool has exited, which the callback reports.
    stdin?.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EPIPE') reject(error);
    });
    stdin?.end(pdf);
  });
}

export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const output = await runTool('pdftotext', ['-enc', 'UTF-8', '-', '-'], pdf);
  // A form feed ends every page.
  return output.toString().split('\f').slice(0, -1);
}

/** Returns the numbers, counted from 1, of the pages that hold an image large enough to be a scan. */
export async function listScannedPageNumbers(pdf: Buffer): Promise<number[]> {
  const rows = (await runTool('pdfimages', ['-list', '-'], pdf)).toString().split('\n');
  return rows.flatMap((row) => {
    const [pageNumber = 0, , , width = 0, height = 0] = row.trim().split(/\s+/).map(Number);
    return Math.min(width, height) >= MIN_SCAN_PIXELS ? pageNumber : [];
  });
}

export function renderPageJpeg(pdf: Buffer, pageNumber: number): Promise<Buffer> {
  return runTool(
    'pdftoppm',
    ['-jpeg', '-singlefile', '-f', String(pageNumber), '-scale-to', String(PAGE_IMAGE_PIXELS), '-'],
    pdf,
  );
}
