import { listLinks, MAX_PUSH_CHANGE_COUNT } from '@dosseh/domain';
import type { Rejection } from './changeQueue';
import type { LostRecord } from './lostRecords';
import type { Replica } from './replica';

/** Returns the refused changes that edit or point at a lost record, directly or through another such change. */
function listDependentRejections(
  rejections: readonly Rejection[],
  lostRecords: readonly LostRecord[],
): Rejection[] {
  const ids = new Set(lostRecords.map(({ id }) => id));
  return rejections.filter(({ change }) => {
    const isDependent = [change, ...listLinks(change.resource, change.fields)].some(({ id }) => ids.has(id));
    if (isDependent) ids.add(change.id);
    return isDependent;
  });
}

/** Queues the lost records, parents first, and then the changes that the server refused for lack of them. */
export function resendLostRecords({ lostRecords, queue }: Replica): Promise<void> {
  return lostRecords.takeResendableRecords(async (records) => {
    const rejections = listDependentRejections(queue.rejections.listItems(), records);
    const changes = [...records, ...rejections.map(({ change }) => change)];
    for (let start = 0; start < changes.length; start += MAX_PUSH_CHANGE_COUNT)
      await queue.appendEarlierChanges(changes.slice(start, start + MAX_PUSH_CHANGE_COUNT));
    for (const rejection of rejections) queue.rejections.removeItem(rejection);
  });
}
