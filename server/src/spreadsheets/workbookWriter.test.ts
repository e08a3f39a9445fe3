import { randomBytes } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { TEXT_FORMAT, writeWorkbook } from './workbookWriter';

const ROW_COUNT = 5000;

/** Writes to a destination that nothing reads, and resolves once the writer has stopped taking rows. */
async function startBlockedWrite() {
  let takenRowCount = 0;
  function* generateRows() {
    for (; takenRowCount < ROW_COUNT; takenRowCount += 1) yield [randomBytes(1000).toString('hex')];
  }
  const destination = new PassThrough();
  const columns = [{ header: 'text', width: 10, format: TEXT_FORMAT }];
  const write = writeWorkbook(destination, (addSheet) =>
    addSheet({ name: 'rows', columns, rows: generateRows() }),
  );
  await vi.waitUntil(async () => {
    const previousCount = takenRowCount;
    await setTimeout(50);
    return takenRowCount > 0 && takenRowCount === previousCount;
  }, 30_000);
  return { destination, write, takenRowCount };
}

it('takes no more rows until the destination drains', async () => {
  const { destination, write, takenRowCount } = await startBlockedWrite();
  expect(takenRowCount).toBeLessThan(ROW_COUNT);
  destination.resume();
  await write;
});

it('rejects when the destination closes before the end', async () => {
  const { destination, write } = await startBlockedWrite();
  destination.destroy();
  await expect(write).rejects.toMatchObject({ code: 'ERR_STREAM_PREMATURE_CLOSE' });
});
