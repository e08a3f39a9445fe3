import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { afterAll, expect, it, vi } from 'vitest';
import { writeOfficeWorkbook } from '../../server/src/exports/exportService';
import { runSpreadsheetJob } from '../../server/src/spreadsheets/jobQueue';
import { createCsv, importFile } from '../support/imports';
import { startTestServer } from '../support/testServer';

const server = await startTestServer('memory');
const { database } = server.context;
const owner = await server.createOwner();
afterAll(server.close);

/** Makes every call of the method wait until `resumeCalls`. */
function suspendCalls(target, methodName) {
  const method = target[methodName];
  let resumeCalls;
  const resumption = new Promise((resolve) => (resumeCalls = resolve));
  const spy = vi
    .spyOn(target, methodName)
    .mockImplementation((...args) => resumption.then(() => method(...args)));
  return { calls: spy.mock.calls, resumeCalls };
}

it('a third import is queued until one of two has finished', async () => {
  const { calls, resumeCalls } = suspendCalls(database.imports, 'saveImport');
  const responses = ['هدى', 'سامي', 'طارق'].map((name) => importFile(owner, createCsv({ name })));
  await expect.poll(() => calls.length + runSpreadsheetJob.pendingCount).toBe(3);
  const runningCount = calls.length;
  resumeCalls();
  expect(await Promise.all(responses)).toMatchObject(Array(3).fill({ status: 201 }));
  expect(runningCount).toBe(2);
});

it('a fourth export is queued until one of three has finished', async () => {
  const { calls, resumeCalls } = suspendCalls(database, 'runTransaction');
  const jobs = Array.from({ length: 4 }, () =>
    writeOfficeWorkbook(server.context, owner.officeId, new PassThrough().resume()),
  );
  await expect.poll(() => calls.length).toBeGreaterThanOrEqual(3);
  await setImmediate();
  const runningCount = calls.length;
  resumeCalls();
  expect(await Promise.all(jobs)).toHaveLength(4);
  expect(runningCount).toBe(3);
});
