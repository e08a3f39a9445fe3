import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { CloudApiWhatsAppGateway } from './whatsAppGateway';

/** Starts a local provider that gives `reply`, or never answers without one. */
async function startProvider(status, reply, headers = {}) {
  const requests = [];
  const provider = http.createServer(async (request, response) => {
    requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    if (reply)
      response
        .writeHead(status, { 'Content-Type': 'application/json', ...headers })
        .end(JSON.stringify(reply));
  });
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => provider.close().closeAllConnections());
  const gateway = new CloudApiWhatsAppGateway({
    apiUrl: `http://127.0.0.1:${provider.address().port}/v23.0`,
    phoneNumberId: '1055',
    accessToken: 'access-token',
    templateName: 'sign_in_code',
    templateLanguage: 'ar',
    timeoutMs: reply ? undefined : 50,
  });
  return { gateway, requests };
}

describe('CloudApiWhatsAppGateway', () => {
  it('sends an authentication template with the code in its body and its button', async () => {
    const { gateway, requests } = await startProvider(200, { messages: [{ id: 'wamid.1' }] });
    expect(await gateway.sendCode('+201000000123', '482901')).toBe('wamid.1');
    const parameters = [{ type: 'text', text: '482901' }];
    const components = [
      { type: 'body', parameters },
      { type: 'button', sub_type: 'url', index: '0', parameters },
    ];
    expect(requests).toEqual([
      {
        url: '/v23.0/1055/messages',
        authorization: 'Bearer access-token',
        body: {
          messaging_product: 'whatsapp',
          recipient_type: 'individual',
          to: '+201000000123',
          type: 'template',
          template: { name: 'sign_in_code', language: { code: 'ar' }, components },
        },
      },
    ]);
  });

  it.each([
    [401, 190],
    [400, 130429],
    [404, 132001],
    [503, 131016],
  ])("rejects on status %i with the provider's code %i", async (status, code) => {
    const { gateway } = await startProvider(status, {
      error: { message: 'Refused', type: 'OAuthException', code },
    });
    await expect(gateway.sendCode('+201000000123', '482901')).rejects.toMatchObject({ code });
  });

  it('follows no redirect', async () => {
    const { gateway, requests } = await startProvider(307, {}, { Location: '/elsewhere' });
    await expect(gateway.sendCode('+201000000123', '482901')).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });

  it('rejects after its timeout', async () => {
    const { gateway } = await startProvider();
    await expect(gateway.sendCode('+201000000123', '482901')).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
