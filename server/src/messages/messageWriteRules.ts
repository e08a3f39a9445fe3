import { createFieldProblem, ProblemError, type FieldsOf, type Message } from '@dosseh/domain';
import { isStagedDocumentShared } from '../portal/portalSignals';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { WriteRule } from '../records/writeRules';

type MessageFields = Partial<FieldsOf<'messages'>>;

/** Returns a time after every message of the thread, so that messages pushed together keep their order. */
export async function getNextSentAt(transaction: OfficeTransaction, clientId: string): Promise<number> {
  const thread = await transaction.listRecordsByField('messages', 'clientId', clientId);
  return thread.reduce((time, { sentAt }) => Math.max(time, (sentAt ?? 0) + 1), transaction.now);
}

async function prepareNewMessage(
  transaction: OfficeTransaction,
  { clientId, text, documentId }: MessageFields,
): Promise<MessageFields> {
  if (clientId === undefined) throw createFieldProblem('clientId', 'required');
  if (documentId) {
    const document = await transaction.loader.loadRecord('documents', documentId);
    if (document?.clientId !== clientId || !(await isStagedDocumentShared(transaction, document)))
      throw new ProblemError(409, 'document_not_shared');
  } else if (!text) throw createFieldProblem('text', 'required');
  return { senderRole: 'office', sentAt: await getNextSentAt(transaction, clientId), readAt: null };
}

/** A member never changes a client's text or sets the client's read mark. Edited text is unread again. */
function prepareMessageEdit(
  previous: Message,
  { text = previous.text, readAt }: MessageFields,
): MessageFields {
  if (text === previous.text)
    return previous.senderRole === 'office' && readAt !== undefined ? { readAt: previous.readAt } : {};
  if (previous.senderRole === 'client') throw createFieldProblem('text', 'immutable');
  if (text === '' && previous.documentId === null) throw createFieldProblem('text', 'required');
  return { readAt: null };
}

export const messageWriteRule: WriteRule<'messages'> = {
  prepareFields: ({ transaction, previous }, fields) =>
    previous === undefined ? prepareNewMessage(transaction, fields) : prepareMessageEdit(previous, fields),
};
