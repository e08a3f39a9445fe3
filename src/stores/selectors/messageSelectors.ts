import { isUnreadBy, type Message } from '@dosseh/domain';
import type { RecordCache, RecordIndex } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { SortedList } from '../../utils/SortedList';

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
  const lastMessages = new SortedList<Message>(
    (first, second) => compareMessages(second, first) || compareText(first.id, second.id),
  );
  return { changedClientIds, lastMessages, lastMessagesByClientId: new Map<string, Message | undefined>() };
});

/** Returns the last message of each thread, newest first. Only the threads that changed are read again. */
export function listLastMessages(records: RecordCache): readonly Message[] {
  const { changedClientIds, lastMessages, lastMessagesByClientId } = getThreadTracker(records);
  for (const clientId of changedClientIds) {
    const lastMessage = listThreadMessages(records, clientId).at(-1);
    lastMessages.replaceItem(lastMessagesByClientId.get(clientId), lastMessage);
    lastMessagesByClientId.set(clientId, lastMessage);
  }
  changedClientIds.clear();
  return lastMessages.listItems();
}
