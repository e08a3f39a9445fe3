import { HOUR_MS, MINUTE_MS, toArabicDigits } from '@dosseh/domain';
import { createHmac } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
const visitor = server.createCaller();
let mobile;

beforeEach(() => {
  mobile = createMobile();
  server.whatsApp.isFailing = false;
});
afterAll(server.close);

const requestCode = () => visitor.sendRequest('POST', '/auth/code/request', { mobile });
const getMessage = () => server.whatsApp.lastMessagesByMobile.get(mobile);
const verifyCode = (code = getMessage().code) =>
  visitor.sendRequest('POST', '/auth/code/verify', { mobile, code });
const getWrongCode = () => (getMessage().code === '000000' ? '111111' : '000000');

function reportFailedDelivery(secret = server.context.settings.whatsAppAppSecret) {
  const statuses = [{ id: getMessage().messageId, status: 'failed', errors: [{ code: 131026 }] }];
  const payload = { object: 'whatsapp_business_account', entry: [{ changes: [{ value: { statuses } }] }] };
  const signature = createHmac('sha256', secret).update(JSON.stringify(payload)).digest('hex');
  return visitor.sendRequest('POST', '/webhooks/whatsapp', payload, {
    'X-Hub-Signature-256': `sha256=${signature}`,
  });
}

describe('a verification code', () => {
  it('signs in when typed in Arabic digits', async () => {
    await requestCode();
    expect((await verifyCode(toArabicDigits(getMessage().code))).body).toEqual({
      token: expect.any(String),
      isNewUser: true,
    });
  });

  it('works once, also under concurrent requests', async () => {
    await requestCode();
    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('expires after 5 minutes', async () => {
    await requestCode();
    server.clock.advanceTime(5 * MINUTE_MS);
    expect((await verifyCode()).body).toMatchObject({ status: 401, code: 'code_expired' });
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('after %i wrong attempts gives status %i', async (wrongCount, expectedStatus) => {
    await requestCode();
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(getWrongCode())));
    expect((await verifyCode()).status).toBe(expectedStatus);
  });

  it('is not stored in plain text', async () => {
    await requestCode();
    const [row] = await server.runSql('SELECT * FROM verificationCodes WHERE mobile = ?', [mobile]);
    expect(row.codeHash).toMatch(/^[\da-f]{64}$/);
  });
});

describe('resending', () => {
  it('is refused after 3 resends until the hour has passed', async () => {
    const remainingCounts = [];
    for (let index = 0; index < 4; index += 1)
      remainingCounts.push((await requestCode()).body.remainingResendCount);
    expect(remainingCounts).toEqual([3, 2, 1, 0]);
    expect((await requestCode()).body).toMatchObject({ status: 429, retryAfterSeconds: expect.any(Number) });
    server.clock.advanceTime(HOUR_MS);
    expect((await requestCode()).status).toBe(200);
  });

  it('does not count a message that WhatsApp refuses', async () => {
    server.whatsApp.isFailing = true;
    expect((await requestCode()).body).toMatchObject({ status: 502, code: 'code_not_sent' });
    server.whatsApp.isFailing = false;
    expect((await requestCode()).body.remainingResendCount).toBe(3);
  });

  it('refunds an undelivered message once, however often the webhook repeats', async () => {
    await requestCode();
    await requestCode();
    await reportFailedDelivery();
    await reportFailedDelivery();
    expect((await requestCode()).body.remainingResendCount).toBe(2);
  });
});

describe('the WhatsApp webhook', () => {
  it('marks the code as undelivered', async () => {
    const { requestId } = (await requestCode()).body;
    await reportFailedDelivery();
    expect((await visitor.sendRequest('GET', `/auth/code/delivery/${requestId}`)).body).toEqual({
      hasFailed: true,
    });
  });

  it('refuses a wrong signature', async () => {
    await requestCode();
    expect((await reportFailedDelivery('another secret')).status).toBe(401);
  });

  it.each([
    [server.context.settings.whatsAppVerifyToken, true],
    ['another-token', false],
  ])('with verify token %s echoes the challenge: %s', async (token, isEchoed) => {
    const query = `hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=1158201444`;
    expect((await visitor.sendRequest('GET', `/webhooks/whatsapp?${query}`)).text === '1158201444').toBe(
      isEchoed,
    );
  });
});
