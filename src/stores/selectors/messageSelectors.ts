import { isUnreadBy, type Message } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { memoizeByIdentity } from '../../utils/collections';

const UNREAD_KEY = 'unread';

const UNREAD_MESSAGES: RecordIndex<'messages'> = {
  resource: 'messages',
  getKey: (message) => (isUnreadBy('office', message) ? UNREAD_KEY : null),
};

/** A message that the server does not have yet comes after all the others. */
function compareMessages(first: Message, second: Message): number {
  return (
    (first.sentAt ?? Number.MAX_SAFE_INTEGER) - (second.sentAt ?? Number.MAX_SAFE_INTEGER) ||
    first.createdAt - second.createdAt
  );
}

/** Oldest first. */
export function listThreadMessages(records: RecordCache, clientId: string): Message[] {
  return records.listChildren('messages', 'clientId', clientId).sort(compareMessages);
}

/** Returns the unread messages from `clientId`, or from all clients. */
export function listUnreadMessages(records: RecordCache, clientId?: string): Message[] {
  return records
    .listByIndex(UNREAD_MESSAGES, UNREAD_KEY)
    .filter((message) => clientId === undefined || message.clientId === clientId);
}

const getThreadTracker = memoizeByIdentity((records: RecordCache) => {
  const changedClientIds = new Set<string>();
  records.observeRecords('messages', (previous, next) => {
    const message = next ?? previous;
    if (message !== undefined) changedClientIds.add(message.clientId);
  });
  return { changedClientIds, lastMessages: new Map<string, Message | undefined>() };
});

/** Returns the last message of each thread, newest first. Only the threads that changed are read again. */
export function listLastMessages(records: RecordCache): Message[] {
  const { changedClientIds, lastMessages } = getThreadTracker(records);
  for (const clientId of changedClientIds)
    lastMessages.set(clientId, listThreadMessages(records, clientId).at(-1));
  changedClientIds.clear();
  return [...lastMessages.values()]
    .filter((message) => message !== undefined)
    .sort((first, second) => compareMessages(second, first));
}
