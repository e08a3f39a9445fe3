import { ProblemError } from '@dosseh/domain';
import { unzipSync, zipSync } from 'fflate';
import { compile } from 'html-to-text';
import mammoth from 'mammoth';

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

/**
 * Returns an uncompressed archive of the XML parts alone. fflate inflates each part into a buffer of its declared
 * size, so a false size cannot exhaust memory.
 */
function repackXmlParts(docx: Buffer): Buffer {
  let byteCount = 0;
  const parts = unzipSync(docx, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_XML_BYTES) throw new ProblemError(413, 'assistant_input_too_long');
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Returns the text of a .docx file, or throws a 413 or 422 problem. */
export async function extractWordText(docx: Buffer): Promise<string> {
  try {
    const { value: html } = await mammoth.convertToHtml(
      { buffer: repackXmlParts(docx) },
      { convertImage: skipImage },
    );
    return convertHtmlToText(html).trim();
  } catch (error) {
    throw error instanceof ProblemError ? error : new ProblemError(422, 'document_unreadable');
  }
}
