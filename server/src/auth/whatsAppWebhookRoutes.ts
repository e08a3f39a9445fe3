import { ProblemError } from '@dosseh/domain';
import { z } from 'zod';
import { listFailedMessageIds } from '../gateways/whatsAppGateway';
import { ANYONE, defineRoute, type Guard, type Route } from '../http/route';
import { areSecretsEqual, createKeyedHash } from './secrets';
import { recordFailedDelivery } from './verificationCodeService';

/** Returns the raw body once its `X-Hub-Signature-256` header is verified. */
const WHATSAPP_SIGNATURE: Guard<Buffer> = {
  name: 'whatsApp',
  authorize: ({ settings }, request) => {
    const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const expectedSignature = `sha256=${createKeyedHash(settings.whatsAppAppSecret, body)}`;
    return areSecretsEqual(request.get('X-Hub-Signature-256') ?? '', expectedSignature)
      ? Promise.resolve(body)
      : Promise.reject(new ProblemError(401, 'signature_invalid'));
  },
};

function parseJsonBody(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ProblemError(400, 'malformed_request');
  }
}

export const WHATSAPP_WEBHOOK_ROUTES: Route[] = [
  defineRoute({
    method: 'get',
    path: '/webhooks/whatsapp',
    summary: "Answer WhatsApp's webhook handshake",
    guard: ANYONE,
    query: z.object({
      'hub.mode': z.literal('subscribe'),
      'hub.verify_token': z.string(),
      'hub.challenge': z.string(),
    }),
    successStatus: 200,
    response: 'text/plain',
    handle: ({ settings }, { query, response }) => {
      if (!areSecretsEqual(query['hub.verify_token'], settings.whatsAppVerifyToken)) {
        throw new ProblemError(403, 'verify_token_invalid');
      }
      response.type('text/plain').send(query['hub.challenge']);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/webhooks/whatsapp',
    summary: 'Receive delivery statuses from WhatsApp',
    guard: WHATSAPP_SIGNATURE,
    successStatus: 200,
    response: z.object({}),
    handle: async (context, { caller: signedBody }) => {
      for (const messageId of listFailedMessageIds(parseJsonBody(signedBody))) {
        await recordFailedDelivery(context, messageId);
      }
      return {};
    },
  }),
];
