import { z } from 'zod';
import { idField, textField, timestampField } from '../records/fields';
import type { RecordMetadata, ResourceDefinition } from '../records/resourceDefinition';

export const MAX_MESSAGE_LENGTH = 5000;

export const messageSchema = z.object({
  clientId: idField,
  /** Empty only in a message that links to a document. */
  text: textField.trim().max(MAX_MESSAGE_LENGTH),
  documentId: idField.nullable().default(null),
  senderRole: z.enum(['office', 'client']).default('office'),
  /** Null until the server has the message. It increases strictly within a thread. */
  sentAt: timestampField.nullable().default(null),
  /** When the other side read the message. */
  readAt: timestampField.nullable().default(null),
});
export type Message = RecordMetadata & z.output<typeof messageSchema>;
export type SenderRole = Message['senderRole'];

export const MESSAGE_RESOURCES = {
  messages: {
    schema: messageSchema,
    parents: { clientId: 'clients' },
    references: { documentId: 'documents' },
    immutableFields: ['clientId', 'documentId'],
    serverFields: ['senderRole', 'sentAt'],
  },
} as const satisfies Record<string, ResourceDefinition>;

export function isUnreadBy(reader: SenderRole, message: Pick<Message, 'senderRole' | 'readAt'>): boolean {
  return message.senderRole !== reader && message.readAt === null;
}
