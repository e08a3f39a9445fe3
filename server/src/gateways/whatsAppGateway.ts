import { parseInput, SECOND_MS } from '@dosseh/domain';
import { z } from 'zod';

export interface WhatsAppGateway {
  /** Resolves with the message's id once the provider accepts it. Delivery can still fail later. */
  sendCode: (mobile: string, code: string) => Promise<string>;
}

export interface CloudApiSettings {
  /** Includes the Graph API version. */
  apiUrl: string;
  phoneNumberId: string;
  accessToken: string;
  templateName: string;
  templateLanguage: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

const acceptedMessageSchema = z.object({ messages: z.tuple([z.object({ id: z.string() })]) });
const refusalSchema = z.object({ error: z.object({ code: z.number() }) });

const statusSchema = z.object({ id: z.string(), status: z.string() });
const webhookChangeSchema = z.object({ value: z.object({ statuses: z.array(statusSchema).default([]) }) });
const webhookSchema = z.object({
  entry: z.array(z.object({ changes: z.array(webhookChangeSchema).default([]) })),
});

/** `code` is the Cloud API's `error.code`, which the log keeps for the operator. */
class WhatsAppError extends Error {
  override readonly name = 'WhatsAppError';

  constructor(readonly code: number) {
    super(`WhatsApp Cloud API refused the message with error code ${code}`);
  }
}

export class CloudApiWhatsAppGateway implements WhatsAppGateway {
  constructor(private readonly settings: CloudApiSettings) {}

  async sendCode(mobile: string, code: string): Promise<string> {
    const { apiUrl, phoneNumberId, accessToken, templateName, templateLanguage, timeoutMs } = this.settings;
    const parameters = [{ type: 'text', text: code }];
    const response = await fetch(`${apiUrl.replace(/\/$/, '')}/${phoneNumberId}/messages`, {
      method: 'POST',
      redirect: 'error',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(timeoutMs ?? DEFAULT_TIMEOUT_MS),
      body: JSON.stringify({
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to: mobile,
        type: 'template',
        template: {
          name: templateName,
          language: { code: templateLanguage },
          components: [
            { type: 'body', parameters },
            { type: 'button', sub_type: 'url', index: '0', parameters },
          ],
        },
      }),
    });
    const reply: unknown = await response.json();
    if (!response.ok) throw new WhatsAppError(refusalSchema.parse(reply).error.code);
    return acceptedMessageSchema.parse(reply).messages[0].id;
  }
}

export function listFailedMessageIds(webhookPayload: unknown): string[] {
  return parseInput(webhookSchema, webhookPayload)
    .entry.flatMap((entry) => entry.changes)
    .flatMap((change) => change.value.statuses)
    .filter(({ status }) => status === 'failed')
    .map(({ id }) => id);
}
