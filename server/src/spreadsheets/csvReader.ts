import { ProblemError, type CsvEncoding } from '@dosseh/domain';
import { CsvError, parse } from 'csv-parse';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '؛', '،', '|'] as const;
const SAMPLE_LENGTH = 16 * 1024;
const CHUNK_BYTES = 8 * 1024;
/** Empty rows take time to parse too, so their number is limited, at three times that of the others. */
const EMPTY_ROW_WEIGHT = 1 / 3;

interface CsvOptions {
  encoding: CsvEncoding;
  /** Receives the number of rows read so far, and throws to stop the reading. */
  checkRowCount: (rowCount: number) => void;
  countKnownHeaders: (cells: readonly string[]) => number;
}

function decodeText(bytes: Buffer, encoding: CsvEncoding): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new ProblemError(422, 'encoding_not_utf8', {
      detail: 'The file is not UTF-8 text. For a CSV file in Windows-1256, set encoding to windows-1256',
    });
  }
}

/** Picks the delimiter that reveals the most known headers and, among equals, the most frequent one. */
function chooseDelimiter(text: string, { countKnownHeaders }: CsvOptions): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split(/[\r\n]+/, 30);
  return DELIMITERS.map((delimiter) => {
    const headerCount = Math.max(...lines.map((line) => countKnownHeaders(line.split(delimiter))));
    return { delimiter, score: headerCount * SAMPLE_LENGTH + sample.split(delimiter).length };
  }).reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).delimiter;
}

export async function readCsv(bytes: Buffer, options: CsvOptions): Promise<Sheet> {
  const text = decodeText(bytes, options.encoding);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  const parser = parse({
    delimiter: chooseDelimiter(text, options),
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  }).on('data', (cells: string[]) => {
    rowNumber += 1;
    if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
  });

  async function* generateChunks(): AsyncGenerator<Buffer> {
    const content = Buffer.from(text.trimEnd());
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
      options.checkRowCount(Math.max(rows.length, rowNumber * EMPTY_ROW_WEIGHT));
      yield content.subarray(offset, offset + CHUNK_BYTES);
      await setImmediate();
    }
  }

  try {
    await pipeline(generateChunks(), parser);
    return { name: '', rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { name: '', rows, unclosedQuoteRowNumber: rowNumber + 1 };
  }
}
