import {
  canReadResource,
  formatRecordKey,
  groupItems,
  listChildResources,
  type HistoryPage,
  type HistorySubject,
  type ResourceName,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { createImportLogEntry } from '../imports/importHistory';
import { requireReadableRecord } from '../records/readService';
import { RecordLoader } from '../records/recordLoader';
import type { StoredRecord } from '../records/recordRepository';
import { replayLog } from './historyEntries';

interface SubjectRecord {
  resource: ResourceName;
  record: StoredRecord;
}

/** Returns the subject and, for a case, those of its children that the member may read, deleted ones included. */
async function listSubjectRecords(
  { database }: ServerContext,
  { office, member }: Membership,
  subject: HistorySubject,
): Promise<SubjectRecord[]> {
  const loader = new RecordLoader(database.records, office.officeId);
  const subjectRecord = await requireReadableRecord(loader, member, subject.resource, subject.id);
  const records: SubjectRecord[] = [{ resource: subject.resource, record: subjectRecord }];
  if (subject.resource !== 'cases') return records;

  for (const { resource, field } of listChildResources('cases')) {
    if (!canReadResource(member, resource)) continue;
    const where = { [field]: subject.id };
    for (const record of await database.records.listRecords(office.officeId, resource, { where })) {
      if (loader.isReadable(member, resource, record)) records.push({ resource, record });
    }
  }
  return records;
}

/** Returns up to `limit` entries whose version is below `cursor`. */
export async function getHistoryPage(
  context: ServerContext,
  membership: Membership,
  subject: HistorySubject,
  { cursor = Infinity, limit }: { cursor?: number; limit: number },
): Promise<HistoryPage> {
  const records = await listSubjectRecords(context, membership, subject);
  const recordIds = records.map(({ record }) => record.id);
  // Keyed by resource too, because a case's `fees` record has the case's id and needs its own permission.
  const logsByKey = groupItems(
    await context.database.changeLog.listEntries(membership.office.officeId, recordIds),
    ({ resource, recordId }) => formatRecordKey({ resource, id: recordId }),
  );

  const entries = records
    .flatMap(({ resource, record }) => {
      const log = logsByKey.get(formatRecordKey({ resource, id: record.id }));
      // Only an imported record that nobody has edited has no log.
      return replayLog(resource, log ?? [createImportLogEntry(resource, record)]);
    })
    .filter(({ id }) => Number(id) < cursor)
    .sort((first, second) => Number(second.id) - Number(first.id));
  const items = entries.slice(0, limit);
  return { items, nextCursor: entries.length > limit ? (items.at(-1)?.id ?? null) : null };
}
