// A client's writes are logged with the client's id in place of a member's uid.
import {
  canReadAllCases,
  canReadCase,
  HOUR_MS,
  isUnreadBy,
  ProblemError,
  type ClientKey,
  type ClientMessage,
} from '@dosseh/domain';
import type { ServerContext } from '../context';
import { consumeAttempt, type AttemptLimit } from '../limits/attemptService';
import { writeServerEdit } from '../records/changeStaging';
import { runOfficeTransaction, type OfficeTransaction } from '../records/officeTransaction';
import { requireSubscription } from '../records/writeService';
import { getNextSentAt } from './messageWriteRules';

const CLIENT_MESSAGE_LIMIT: AttemptLimit = {
  name: 'clientMessage',
  maxAttemptCount: 120,
  durationMs: HOUR_MS,
  status: 429,
  code: 'rate_limited',
};

/** Returns the owner, the secretaries and the lawyers of the client's cases. */
async function listRecipientUids(transaction: OfficeTransaction, clientId: string): Promise<string[]> {
  const cases = await transaction.listRecordsByField('cases', 'clientId', clientId);
  return (await transaction.listMembers())
    .filter(({ status }) => status === 'active')
    .filter((member) => canReadAllCases(member) || cases.some((courtCase) => canReadCase(member, courtCase)))
    .map(({ uid }) => uid);
}

/** A retry with the same `id` stores nothing. */
export async function sendClientMessage(
  context: ServerContext,
  { officeId, clientId }: ClientKey,
  { id, text }: ClientMessage,
): Promise<void> {
  await consumeAttempt(context, CLIENT_MESSAGE_LIMIT, `${officeId}:${clientId}`);
  await runOfficeTransaction(context, officeId, async (transaction) => {
    const existing = await transaction.loader.loadRecord('messages', id);
    if (existing?.clientId === clientId && existing.senderRole === 'client') return;
    if (existing !== undefined) throw new ProblemError(409, 'id_in_use');
    requireSubscription(transaction);
    const sentAt = await getNextSentAt(transaction, clientId);
    await writeServerEdit(transaction, clientId, {
      resource: 'messages',
      id,
      fields: { clientId, text, senderRole: 'client', sentAt },
    });
    const uids = await listRecipientUids(transaction, clientId);
    transaction.commitCallbacks.push(({ push }) => push.send(uids, { kind: 'message', officeId, clientId }));
  });
}

/** Skips an id that is not of an unread message from the office to this client. */
export function markMessagesRead(
  context: ServerContext,
  { officeId, clientId }: ClientKey,
  ids: readonly string[],
): Promise<void> {
  return runOfficeTransaction(context, officeId, async (transaction) => {
    await transaction.loader.loadRecords(ids.map((id) => ({ resource: 'messages', id })));
    for (const id of ids) {
      const message = transaction.loader.getRecord('messages', id);
      if (message?.clientId !== clientId || !isUnreadBy('client', message)) continue;
      await writeServerEdit(transaction, clientId, {
        resource: 'messages',
        id,
        fields: { readAt: transaction.now },
      });
    }
  });
}
