import { ProblemError } from '@dosseh/domain';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { ZipFile } from 'yazl';

export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_PART_COUNT = 2000;

/** The XML files of a workbook by path. Each character is one byte, so the markup is searched without decoding. */
export type WorkbookParts = Map<string, string>;

export function createSizeProblem(limit: string): ProblemError {
  return new ProblemError(413, 'workbook_too_large', { detail: `The file has more than ${limit}` });
}

/** Throws a 413 problem past `MAX_UNPACKED_BYTES`. yauzl rejects an entry that is larger than it declares. */
export async function unpackWorkbook(bytes: Buffer): Promise<WorkbookParts> {
  const archive = await fromBufferPromise(bytes);
  const parts: WorkbookParts = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES || archive.entryCount > MAX_PART_COUNT) {
      throw createSizeProblem(`${MAX_UNPACKED_BYTES} bytes or ${MAX_PART_COUNT} files once unpacked`);
    }
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    const content = await readToBuffer(await archive.openReadStreamPromise(entry));
    parts.set(entry.fileName, content.toString('latin1'));
  }
  return parts;
}

export function packWorkbook(parts: WorkbookParts): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [path, xml] of parts) archive.addBuffer(Buffer.from(xml, 'latin1'), path, { compress: false });
  archive.end();
  return readToBuffer(archive.outputStream);
}
