import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { OpenAiCompatibleGateway } from './languageModelGateway';

const REQUEST = { instructions: 'Summarize.', text: 'وقائع سرية', imageUrls: [] };

let respond;
let requests;
const provider = http.createServer(async (request, response) => {
  requests.push({
    url: request.url,
    authorization: request.headers.authorization,
    body: await json(request),
  });
  respond(response);
});

beforeAll(() => once(provider.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  requests = [];
});
afterAll(() => {
  provider.closeAllConnections();
  provider.close();
});

function setReply(status, body) {
  respond = (response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function setCompletion(content, finishReason = 'stop') {
  setReply(200, {
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

function createCompletion(request = REQUEST, timeoutMs = 30_000) {
  const apiUrl = `http://127.0.0.1:${provider.address().port}/v1`;
  return new OpenAiCompatibleGateway({ apiUrl, apiKey: 'key', model: 'model', timeoutMs }).createCompletion(
    request,
  );
}

it('sends a chat completion request that asks for no retention', async () => {
  setCompletion('ملخص');
  expect(await createCompletion()).toEqual({ text: 'ملخص', isComplete: true });
  const messages = [
    { role: 'system', content: 'Summarize.' },
    { role: 'user', content: 'وقائع سرية' },
  ];
  expect(requests).toEqual([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer key',
      body: { model: 'model', store: false, messages },
    },
  ]);
});

it('sends page images as image parts', async () => {
  setCompletion('ملخص');
  await createCompletion({ ...REQUEST, imageUrls: ['data:image/jpeg;base64,AA=='] });
  expect(requests[0].body.messages[1].content).toEqual([
    { type: 'text', text: 'وقائع سرية' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,AA==' } },
  ]);
});

it.each(['length', 'content_filter'])('marks a reply that ends with %s incomplete', async (finishReason) => {
  setCompletion('أول المسودة', finishReason);
  expect(await createCompletion()).toEqual({ text: 'أول المسودة', isComplete: false });
});

it('treats a reply without content as a refusal', async () => {
  setCompletion(null);
  await expect(createCompletion()).rejects.toMatchObject({ reason: 'refused' });
});

it.each([
  [400, 'context_length_exceeded', 'input_too_long'],
  [400, 'content_policy_violation', 'refused'],
  [401, 'invalid_api_key', 'unavailable'],
  [403, 'unsupported_country_region_territory', 'unavailable'],
  [404, 'model_not_found', 'unavailable'],
  [429, 'rate_limit_exceeded', 'unavailable'],
  [429, 'insufficient_quota', 'unavailable'],
  [500, null, 'unavailable'],
  [503, null, 'unavailable'],
])("maps %i %s to %s without a retry or the provider's message", async (status, code, reason) => {
  setReply(status, {
    error: { message: `Cannot process ${REQUEST.text}`, type: 'error', param: null, code },
  });
  const error = await createCompletion().catch((failure) => failure);
  expect(error).toMatchObject({ reason, code: `${status} ${code ?? ''}`.trim() });
  expect(error.stack).not.toContain(REQUEST.text);
  expect(requests).toHaveLength(1);
});

it('rejects a 200 that is no completion', async () => {
  respond = (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html></html>');
  await expect(createCompletion()).rejects.toMatchObject({
    reason: 'unavailable',
    code: 'no_valid_response',
  });
});

it.each([
  ['headers', () => undefined],
  ['body', (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{')],
])('times out while it waits for the %s', async (_part, stall) => {
  respond = stall;
  await expect(createCompletion(REQUEST, 300)).rejects.toMatchObject({
    reason: 'unavailable',
    code: 'timeout',
  });
});

it('follows no redirect', async () => {
  respond = (response) => response.writeHead(307, { Location: '/elsewhere' }).end();
  await expect(createCompletion()).rejects.toMatchObject({ reason: 'unavailable' });
  expect(requests).toHaveLength(1);
});
