import { ProblemError } from '@dosseh/domain';
import { unzipSync } from 'fflate';
import WordExtractor from 'word-extractor';

const MAX_XML_BYTES = 20 * 1024 * 1024;

/** Reads the archive's directory and inflates nothing. The extractor refuses an entry past its declared size. */
function countXmlBytes(docx: Buffer): number {
  let byteCount = 0;
  unzipSync(docx, {
    filter: ({ name, originalSize }) => {
      if (!name.startsWith('word/media/')) byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Returns the body, text boxes, footnotes and endnotes of a .docx file, or throws a 413 or 422 problem. */
export async function extractWordText(docx: Buffer): Promise<string> {
  try {
    if (countXmlBytes(docx) > MAX_XML_BYTES) throw new ProblemError(413, 'assistant_input_too_long');
    const document = await new WordExtractor().extract(docx);
    const parts = [
      document.getBody(),
      document.getTextboxes(),
      document.getFootnotes(),
      document.getEndnotes(),
    ];
    return parts
      .map((part) => part.trim())
      .filter(Boolean)
      .join('\n\n');
  } catch (error) {
    throw error instanceof ProblemError ? error : new ProblemError(422, 'document_unreadable');
  }
}
