import { createFieldProblem, parseInput, ProblemError } from '@dosseh/domain';
import busboy, { type Busboy } from 'busboy';
import type { IncomingMessage } from 'node:http';
import { finished, type Readable } from 'node:stream';
import { finished as waitUntilFinished } from 'node:stream/promises';
import type { z } from 'zod';

const MAX_FIELD_COUNT = 32;
const MAX_FIELD_BYTES = 32 * 1024;

export interface MultipartOptions<Fields> {
  /** Validates the text parts, which all come before the file. */
  fieldsSchema: z.ZodType<Fields>;
  maxFileBytes: number;
  /** The code of the 413 problem. The default is `file_too_large`. */
  tooLargeCode?: string;
}

export interface MultipartUpload<Fields> {
  fields: Fields;
  fileName: string;
  /** Throws a problem, instead of ending, when the file is empty, too large or cut off. */
  content: AsyncIterable<Buffer>;
}

interface FilePart {
  textFields: Record<string, string>;
  fileName: string;
  stream: Readable;
}

function toMalformedProblem(error?: unknown): ProblemError {
  return error instanceof ProblemError ? error : new ProblemError(400, 'malformed_request');
}

function createParser({ headers }: IncomingMessage): Busboy {
  const limits = { fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES, files: 1 };
  try {
    return busboy({ headers, limits, defParamCharset: 'utf8' });
  } catch {
    // busboy throws when the Content-Type is not that of a form.
    throw createFieldProblem('file', 'required');
  }
}

function waitForFilePart(parser: Busboy): Promise<FilePart> {
  const textFields = new Map<string, string>();
  return new Promise((resolve, reject) => {
    parser.on('field', (name, value, { valueTruncated }) => {
      if (valueTruncated) reject(createFieldProblem(name, 'too_long'));
      textFields.set(name, value);
    });
    parser.on('file', (name, stream, { filename = '' }) => {
      // A stream without an error listener would end the process when a refused request is then cut off.
      stream.on('error', reject);
      if (name !== 'file') reject(createFieldProblem('file', 'required'));
      resolve({ textFields: Object.fromEntries(textFields), fileName: filename, stream });
    });
    parser.on('error', (error) => reject(toMalformedProblem(error)));
    parser.on('close', () => reject(createFieldProblem('file', 'required')));
  });
}

/** The returned function tells whether `parser` has met a part that the route would never see. */
function watchIgnoredParts(parser: Busboy): () => boolean {
  let hasIgnoredPart = false;
  const markIgnoredPart = (): void => {
    hasIgnoredPart = true;
  };
  parser.on('fieldsLimit', markIgnoredPart).on('filesLimit', markIgnoredPart);
  parser.on('file', () => parser.on('field', markIgnoredPart));
  return () => hasIgnoredPart;
}

/** Streams a request of text parts and then one part named `file` to `handleUpload`. */
export async function receiveMultipart<Fields, Result>(
  request: IncomingMessage,
  { fieldsSchema, maxFileBytes, tooLargeCode = 'file_too_large' }: MultipartOptions<Fields>,
  handleUpload: (upload: MultipartUpload<Fields>) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxFileBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES)
    throw new ProblemError(413, tooLargeCode);
  const parser = createParser(request);
  const hasIgnoredPart = watchIgnoredParts(parser);

  async function* readContent(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let byteCount = 0;
    try {
      for await (const chunk of stream) {
        byteCount += chunk.length;
        if (byteCount > maxFileBytes) throw new ProblemError(413, tooLargeCode);
        yield chunk;
      }
      await waitUntilFinished(parser);
    } catch (error) {
      throw toMalformedProblem(error);
    }
    if (hasIgnoredPart()) throw toMalformedProblem();
    if (byteCount === 0) throw new ProblemError(422, 'file_empty');
  }

  const filePart = waitForFilePart(parser);
  finished(request, (error) => {
    if (error) parser.destroy(error);
  });
  request.pipe(parser);
  try {
    const { textFields, fileName, stream } = await filePart;
    const fields = parseInput(fieldsSchema, textFields);
    return await handleUpload({ fields, fileName, content: readContent(stream) });
  } finally {
    // A phone reads the response only after it has sent the whole body, so the rest of a refused one is drained.
    request.unpipe(parser).resume();
  }
}
