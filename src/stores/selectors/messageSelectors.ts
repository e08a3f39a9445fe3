import { isUnreadBy, type Message } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText } from '../../utils/collections';
import { memoizeSteps, visitInSteps, type Steps } from '../../utils/scan';
import { SortedList } from '../../utils/SortedList';
import { visitRecords } from './recordScans';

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

function isUnread(message: Message | undefined): boolean {
  return message !== undefined && isUnreadBy('office', message);
}

export function listUnreadMessages(records: RecordCache, clientId: string): Message[] {
  return records.listChildren('messages', 'clientId', clientId).filter(isUnread);
}

const buildUnreadCounter = memoizeSteps(function* (records: RecordCache) {
  const counter = { unreadCount: 0 };
  function countChange(previous: Message | undefined, next: Message | undefined): void {
    counter.unreadCount += Number(isUnread(next)) - Number(isUnread(previous));
  }
  yield* visitRecords(records, 'messages', (message) => countChange(undefined, message));
  records.observeChanges('messages', countChange);
  return counter;
});

/** Counts the unread messages from all clients. */
export function* scanUnreadCount(records: RecordCache): Steps<number> {
  const { unreadCount } = yield* buildUnreadCounter(records);
  return unreadCount;
}

const buildThreadTracker = memoizeSteps(function* (records: RecordCache) {
  const staleClientIds = new Set<string>();
  yield* visitRecords(records, 'clients', ({ id }) => staleClientIds.add(id));
  records.observeChanges('messages', (previous, next) => {
    const message = next ?? previous;
    if (message !== undefined) staleClientIds.add(message.clientId);
  });
  const lastMessages = new SortedList<Message>(
    (first, second) => compareMessages(second, first) || compareText(first.id, second.id),
  );
  return { staleClientIds, lastMessages, lastMessagesByClientId: new Map<string, Message | undefined>() };
});

/** Returns the last message of each thread, newest first. Only the threads that changed are read again. */
export function* scanLastMessages(records: RecordCache): Steps<readonly Message[]> {
  const { staleClientIds, lastMessages, lastMessagesByClientId } = yield* buildThreadTracker(records);
  yield* visitInSteps(staleClientIds, (clientId) => {
    const lastMessage = listThreadMessages(records, clientId).at(-1);
    lastMessages.replaceItem(lastMessagesByClientId.get(clientId), lastMessage);
    lastMessagesByClientId.set(clientId, lastMessage);
    staleClientIds.delete(clientId);
  });
  return yield* lastMessages.scanItems();
}
