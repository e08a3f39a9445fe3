import fc from 'fast-check';
import { createHmac } from 'node:crypto';
import { inspect } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { ROUTES } from '../../server/src/routes';
import { createAccessOffice } from '../access/accessOffice';
import { createRecord } from '../access/recordRows';
import { ROWS } from '../access/routeRows';
import { startTestServer } from '../support/testServer';
import { RUN_PARAMETERS } from './arbitraries';
import { mutateRequest, sendRawRequest } from './requestMutations';

const server = await startTestServer();
let office = await createAccessOffice(server);
afterAll(server.close);

// As in Express, the first route for a method and path is the one that answers.
const routesByName = new Map(
  ROUTES.toReversed().map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

describe.each([...routesByName].reverse())('%s', (name, route) => {
  const row = ROWS[name];

  /** Sends the row's valid request, as `changeRequest` changes it, from a caller whom the route admits. */
  async function sendChangedRequest(changeRequest) {
    const [, caller] = Object.entries(office.callers).findLast(([callerName]) => !row.refusals[callerName]);
    const { id, query, body, headers } = {
      ...row,
      ...(row.resource && { id: await createRecord(office, row.resource) }),
      ...(await row.createInput?.(office)),
    };
    const request = await changeRequest({ id, query, body, headers });
    const { status } = await sendRawRequest(caller, route, request);
    const description = inspect({ request, log: server.logLines.slice(-2) }, { maxStringLength: 1000 });
    // A changed caller or a lock would refuse the later requests before they reach the handler.
    if (status < 300 && (row.isDestructive || body?.newPassword)) office = await createAccessOffice(server);
    if ([423, 429].includes(status)) await server.runSql('DELETE FROM attemptCounters');
    return { status, description };
  }

  it('answers a malformed parameter, cursor or body with a 4xx', async () => {
    expect((await sendChangedRequest((request) => request)).status).toBe(row.status);
    const defects = [
      ...(route.params ? [{ id: '%00' }, { id: '%ED%A0%80' }] : []),
      ...(route.query?.shape.cursor ? [{ queryString: 'cursor=%D9%82' }] : []),
      ...(route.body || route.multipartBody ? [{ bytes: '{"' }, { bytes: '[]' }] : []),
    ];
    for (const defect of defects) {
      const { status, description } = await sendChangedRequest((request) => ({ ...request, ...defect }));
      expect(String(status), description).toMatch(/^4/);
    }
  });

  // Some generated requests are valid, so a 2xx is no failure here.
  it('answers no generated request with a 5xx', { timeout: 6000 * RUN_PARAMETERS.numRuns }, async () => {
    const property = fc.asyncProperty(fc.gen(), async (generate) => {
      const { status, description } = await sendChangedRequest((request) =>
        mutateRequest(generate, request, route),
      );
      expect(status, description).toBeLessThan(500);
      expect({}.isPolluted).toBeUndefined();
    });
    await fc.assert(property, { ...RUN_PARAMETERS, seed: RUN_PARAMETERS.seed + ROUTES.indexOf(route) });
  });
});

it.each(['', '{"', 'null', '{"entry":[1]}'])('the webhook refuses the signed body %j', async (bytes) => {
  const signature = createHmac('sha256', server.context.settings.whatsAppAppSecret)
    .update(bytes)
    .digest('hex');
  const { status } = await sendRawRequest(office.visitor, routesByName.get('POST /webhooks/whatsapp'), {
    bytes,
    headers: { 'X-Hub-Signature-256': `sha256=${signature}` },
  });
  expect(status).toBeOneOf([400, 422]);
});
