import { randomUUID } from 'node:crypto';
import type { WhatsAppGateway } from '../../../server/src/gateways/whatsAppGateway';

export class FakeWhatsAppGateway implements WhatsAppGateway {
  isFailing = false;
  onSend: ((mobile: string, code: string) => void) | undefined;
  readonly lastMessagesByMobile = new Map<string, { code: string; messageId: string }>();

  sendCode(mobile: string, code: string): Promise<string> {
    if (this.isFailing) return Promise.reject(new Error('FakeWhatsAppGateway.isFailing is true'));
    const messageId = `wamid.${randomUUID()}`;
    this.lastMessagesByMobile.set(mobile, { code, messageId });
    this.onSend?.(mobile, code);
    return Promise.resolve(messageId);
  }
}
