import { ProblemError } from '@dosseh/domain';
import { compile } from 'html-to-text';
import mammoth from 'mammoth';
import { createSizeProblem, packWorkbook, unpackWorkbook } from '../spreadsheets/workbookArchive';

const MAX_XML_BYTES = 5 * 1024 * 1024;

const skipImage = mammoth.images.imgElement(() => Promise.resolve({ src: '' }));

// The text goes through HTML because mammoth's raw text has no footnotes and no list numbers.
const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'p', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
  ],
});

/** Returns an uncompressed archive of the XML parts alone. A Word file has the same container as a workbook. */
async function repackXmlParts(docx: Buffer): Promise<Buffer> {
  const parts = await unpackWorkbook(docx);
  const byteCount = [...parts.values()].reduce((sum, xml) => sum + xml.length, 0);
  if (byteCount > MAX_XML_BYTES) throw createSizeProblem(`${MAX_XML_BYTES} bytes of XML`);
  return packWorkbook(parts);
}

/** Returns the text of a .docx file, or throws a 413 or 422 problem. */
export async function extractWordText(docx: Buffer): Promise<string> {
  try {
    const { value: html } = await mammoth.convertToHtml(
      { buffer: await repackXmlParts(docx) },
      { convertImage: skipImage },
    );
    return convertHtmlToText(html).trim();
  } catch (error) {
    throw error instanceof ProblemError
      ? new ProblemError(413, 'assistant_input_too_long')
      : new ProblemError(422, 'document_unreadable');
  }
}
