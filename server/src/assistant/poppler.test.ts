import { SECOND_MS } from '@dosseh/domain';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it, vi } from 'vitest';
import { renderPageJpeg } from './poppler';

vi.mock('node:child_process', { spy: true });

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const UNREADABLE_ERROR = { problem: { status: 422, code: 'document_unreadable' } };

const programDirectory = mkdtempSync(path.join(tmpdir(), 'dosseh-poppler-'));
vi.stubEnv('PATH', `${programDirectory}${path.delimiter}${process.env.PATH}`);
afterAll(() => rmSync(programDirectory, { recursive: true }));

/** Renders a page with a `pdftoppm` that runs `command`. */
function renderPageWith(command) {
  writeFileSync(path.join(programDirectory, 'pdftoppm'), `#!/bin/sh\nexec ${command}`, { mode: 0o700 });
  return renderPageJpeg(Buffer.from('%PDF-1.7'), 1);
}

it('accepts 32 MiB of output', async () => {
  expect((await renderPageWith(`head -c ${MAX_OUTPUT_BYTES} /dev/zero`)).length).toBe(MAX_OUTPUT_BYTES);
});

it('refuses a document with more than 32 MiB of output', async () => {
  const byteCount = renderPageWith(`head -c ${MAX_OUTPUT_BYTES + 1} /dev/zero`).then(({ length }) => length);
  await expect(byteCount).rejects.toMatchObject(UNREADABLE_ERROR);
});

it('refuses a document that takes more than 15 seconds', async () => {
  const original = await vi.importActual<{ execFile: typeof execFile }>('node:child_process');
  vi.mocked(execFile).mockImplementationOnce((program, args, options, callback) => {
    expect(options.timeout).toBe(15 * SECOND_MS);
    return original.execFile(program, args, { ...options, timeout: 1 }, callback);
  });
  await expect(renderPageWith('sleep 30')).rejects.toMatchObject(UNREADABLE_ERROR);
});
