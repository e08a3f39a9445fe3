import {
  createTextMatcher,
  formatRecordKey,
  listParentLinks,
  RESOURCE_NAMES,
  TRASH_RETENTION_MS,
  type Edit,
  type RecordKey,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import type { Steps } from '../../utils/scan';
import { TopItems, type Ranking } from '../../utils/TopItems';
import { visitStoredRecords } from './recordScans';

/** Unticking a power of attorney deletes its link, which the user does not regard as a deletion. */
const TRASH_RESOURCES = RESOURCE_NAMES.filter((resource) => resource !== 'powerLinks');

interface DeletedRecord extends RecordKey {
  deletedAt: number;
}

export interface TrashItem {
  id: string;
  key: RecordKey;
  deletedAt: number;
  /** When the record is purged, by itself or with an ancestor that was deleted earlier. */
  expiresAt: number;
}

export interface TrashRequest {
  query: string;
  /** Returns the text that `query` is matched against. */
  getText: (key: RecordKey) => string;
  limit: number;
  now: number;
}

/** Returns the deletions that hide a record: those of its ancestors, outermost first, and then its own. */
function listHidingDeletions(records: RecordCache, { resource, id }: RecordKey): DeletedRecord[] {
  const record = records.getStoredRecord(resource, id);
  if (record === undefined) return [];
  const deletions = listParentLinks(resource, record).flatMap((link) => listHidingDeletions(records, link));
  if (record.deletedAt !== null) deletions.push({ resource, id, deletedAt: record.deletedAt });
  // A document reaches its client both directly and through its case.
  return [...new Map(deletions.map((deletion) => [formatRecordKey(deletion), deletion])).values()];
}

/** The children of a restored record reappear with it, except those that were deleted by themselves. */
export function planRestoration(records: RecordCache, key: RecordKey): Edit[] {
  return listHidingDeletions(records, key).map(({ resource, id }) => ({
    resource,
    id,
    fields: { deletedAt: null },
  }));
}

/** Lists the deleted records that can still be restored, the latest deletion first. */
export function* scanTrash(
  records: RecordCache,
  { query, getText, limit, now }: TrashRequest,
): Steps<Ranking<TrashItem>> {
  const { tokens, isMatch } = createTextMatcher(query);
  const topItems = new TopItems<TrashItem>(limit);
  for (const resource of TRASH_RESOURCES) {
    yield* visitStoredRecords(records, resource, ({ id, deletedAt }) => {
      if (deletedAt === null) return;
      const key = { resource, id };
      const deletionTimes = listHidingDeletions(records, key).map((deletion) => deletion.deletedAt);
      const expiresAt = Math.min(now, ...deletionTimes) + TRASH_RETENTION_MS;
      if (expiresAt > now && (tokens.length === 0 || isMatch(getText(key))))
        topItems.addItem({ id: formatRecordKey(key), key, deletedAt, expiresAt }, deletedAt);
    });
  }
  return topItems.getRanking();
}
