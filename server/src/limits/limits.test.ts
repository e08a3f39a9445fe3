// The refusals of docs/limits.md that no feature's own test covers. The figures are restated on purpose.
import { MAX_REQUEST_BYTES } from '@dosseh/domain';
import { zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, it } from 'vitest';
import { createAccessOffice } from '../../../tests/access/accessOffice';
import { createRequest, ROWS } from '../../../tests/access/routeRows';
import { connectSocket } from '../../../tests/support/accountFixtures';
import { uploadDocument } from '../../../tests/support/documents';
import { previewFile } from '../../../tests/support/imports';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
const office = await createAccessOffice(server);
const { owner, clientId } = office;
afterAll(server.close);

const createText = (length) => 'س'.repeat(length);
const createIds = (length) => Array.from({ length }, () => randomUUID());
const createChanges = (length) => createIds(length).map((changeId) => ({ changeId }));

/** Sends the valid request of `route`, with `fields` replaced in its JSON body. */
async function sendToRoute(route, fields?) {
  const [method, path, body] = await createRequest(route, ROWS[route], office);
  return owner.sendRequest(method, path, fields ? { ...body, ...fields } : body);
}

/** `getProblem` sends a value of the given size. Another cause may still refuse the value at the limit. */
async function expectFieldLimit(field, limit, getProblem) {
  const sizeError = { field, code: expect.stringMatching(/^too_/) };
  expect((await getProblem(limit)).errors ?? []).not.toContainEqual(sizeError);
  expect((await getProblem(limit + 1)).errors).toContainEqual(sizeError);
}

describe('a size limit', () => {
  it.each([
    ['clients', 'address', 500, createText],
    ['notes', 'text', 20_000, createText],
    ['hearings', 'result', 4000, createText],
    ['hearings', 'reminderMinutes', 43_200, Number],
    ['hearings', 'rollNumber', 9999, Number],
    ['templates', 'body', 50_000, createText],
    ['powers', 'powerNumber', 40, createText],
    ['powers', 'powerLetter', 10, createText],
    ['cases', 'assignedUids', 50, createIds],
    ['deadlines', 'distanceDays', 60, Number],
    ['holidays', 'dayCount', 9, Number],
    ['documents', 'pages', 30_000, Number],
  ])('%s.%s is at most %i', (resource, field, limit, createValue) =>
    expectFieldLimit(field, limit, async (size) => {
      const change = owner.createChange(resource, randomUUID(), { [field]: createValue(size) });
      return (await owner.pushChanges([change]))[0];
    }),
  );

  it.each([
    ['POST /sync/push', 'changes', 500, createChanges],
    ['POST /auth/password', 'password', 128, createText],
    ['POST /auth/portal', 'accessCode', 64, createText],
    ['POST /contact-requests/read', 'ids', 500, createIds],
    ['PUT /profiles/:uid', 'bio', 2000, createText],
    ['PUT /profiles/:uid', 'courts', 20, createIds],
    ['POST /profiles/:uid/contact-requests', 'text', 1000, createText],
  ])('%s takes %s of at most %i', (route, field, limit, createValue) =>
    expectFieldLimit(
      field,
      limit,
      async (size) => (await sendToRoute(route, { [field]: createValue(size) })).body ?? {},
    ),
  );

  it.each([
    ['a list', 1000, '/clients'],
    ['a history', 200, `/clients/${clientId}/history`],
  ])('a page of %s has at most %i items', (_description, limit, path) =>
    expectFieldLimit(
      'limit',
      limit,
      async (size) => (await owner.sendRequest('GET', `${path}?limit=${size}`)).body,
    ),
  );

  it('a JSON body is at most 4 MiB', async () => {
    const { body } = await sendToRoute('POST /sync/push', { padding: 'a'.repeat(MAX_REQUEST_BYTES) });
    expect(body).toMatchObject({ status: 413, code: 'request_too_large' });
  });

  it('a problem lists at most 50 field errors', async () => {
    const { body } = await sendToRoute('POST /contact-requests/read', { ids: Array(500).fill(0) });
    expect(body.errors).toHaveLength(50);
  });

  it('a new password has at least 8 characters', async () => {
    const { body } = await sendToRoute('PUT /account/password', { newPassword: createText(7) });
    expect(body.errors).toEqual([{ field: 'newPassword', code: 'password_too_short' }]);
  });

  it('a socket message is at most 4 KiB', async () => {
    const socket = await connectSocket(owner);
    socket.send('a'.repeat(4097));
    expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
  });

  it('a CSV file cannot have an unbounded number of empty lines', async () => {
    const { body } = await previewFile(owner, `name${'\n'.repeat(160_000)}a`);
    expect(body).toMatchObject({ status: 413, code: 'too_many_rows' });
  });

  it('a form has at most 32 text parts', async () => {
    const extraFields = Object.fromEntries(createIds(30).map((name) => [name, '']));
    expect((await uploadDocument(owner, { clientId, ...extraFields })).body.code).toBe('malformed_request');
  });

  it('a text part is at most 32 KiB', async () => {
    const { body } = await uploadDocument(owner, { clientId, padding: 'a'.repeat(32 * 1024 + 1) });
    expect(body.errors).toEqual([{ field: 'padding', code: 'too_long' }]);
  });

  it.each([
    ['1,024 columns', `name${',a'.repeat(1024)}\nb`],
    [
      '2,000 zip entries',
      zipSync(Object.fromEntries(createIds(2001).map((name) => [name, new Uint8Array()]))),
    ],
  ])('an import has at most %s', async (_description, content) => {
    expect((await previewFile(owner, content)).body).toMatchObject({
      status: 413,
      code: 'workbook_too_large',
    });
  });
});

describe('a rate limit', () => {
  it.each([
    ['POST /auth/code/request', 3000, 'ipAddress'],
    ['POST /auth/password', 3000, 'ipAddress'],
    ['POST /auth/portal', 3000, 'ipAddress'],
    ['POST /profiles/:uid/contact-requests', 100, 'contactLawyer'],
    ['POST /documents', 3000, 'upload'],
    ['POST /imports', 300, 'heavyRequest'],
    ['POST /imports/preview', 300, 'heavyRequest'],
    ['GET /exports/workbook', 300, 'heavyRequest'],
    ['GET /exports/archive', 300, 'heavyRequest'],
    ['GET /assistant/documents/:id', 300, 'heavyRequest'],
  ])('%s is refused after %i attempts', async (route, limit, limitName) => {
    await server.runSql('DELETE FROM attemptCounters');
    await sendToRoute(route);
    await server.runSql('UPDATE attemptCounters SET attemptCount = ? WHERE counterKey LIKE ?', [
      limit - 1,
      `${limitName}:%`,
    ]);
    expect((await sendToRoute(route)).status).not.toBe(429);
    expect((await sendToRoute(route)).body).toMatchObject({
      status: 429,
      retryAfterSeconds: expect.any(Number),
    });
  });
});
