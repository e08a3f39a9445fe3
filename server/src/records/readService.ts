import {
  canReadAllCases,
  canReadResource,
  getDefinition,
  listParentLinks,
  ProblemError,
  type AnyRecord,
  type MemberAccess,
  type ResourceName,
} from '@dosseh/domain';
import type { z } from 'zod';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { RecordLoader } from './recordLoader';
import type { RecordQuery, RecordRepository, StoredRecord, StoredRecordOf } from './recordRepository';

const MIN_SCAN_ROW_COUNT = 200;

/** With this many assigned cases, a scan in `id` order fills a page soon enough. */
const MAX_FILTER_CASE_COUNT = 500;

export interface RecordList {
  items: AnyRecord[];
  nextCursor: string | null;
}

export function toPublicRecord({ fieldTimestamps, version, ...record }: StoredRecord): AnyRecord {
  return { ...record, updatedAt: Math.max(record.createdAt, ...Object.values(fieldTimestamps)) };
}

/** Throws a 404 or 403 problem unless `member` may read the record, which may be deleted. */
export async function requireReadableRecord<Name extends ResourceName>(
  loader: RecordLoader,
  member: MemberAccess,
  resource: Name,
  id: string,
): Promise<StoredRecordOf<Name>> {
  const record = await loader.loadRecord(resource, id);
  if (record === undefined) throw new ProblemError(404, 'not_found');
  if (!loader.isReadable(member, resource, record)) throw new ProblemError(403, 'forbidden');
  return record;
}

/** Like `requireReadableRecord`, but a deleted record, or one under a deleted parent, is a 404. */
export async function getVisibleRecord<Name extends ResourceName>(
  { database }: ServerContext,
  { office, member }: Membership,
  resource: Name,
  id: string,
): Promise<StoredRecordOf<Name>> {
  const loader = new RecordLoader(database.records, office.officeId);
  const record = await requireReadableRecord(loader, member, resource, id);
  if (!loader.isVisible(resource, record)) throw new ProblemError(404, 'not_found');
  return record;
}

/** Returns the few cases that hold every record of `resource` that a lawyer may read, or else undefined. */
async function findFilterCaseIds(
  records: RecordRepository,
  { office, member }: Membership,
  resource: ResourceName,
): Promise<string[] | undefined> {
  const fieldSchemas: Record<string, z.ZodType | undefined> = getDefinition(resource).schema.shape;
  const isCaseRequired = fieldSchemas.caseId?.safeParse(null).success === false;
  if (canReadAllCases(member) || !isCaseRequired) return undefined;
  const cases = await records.listPartialRecords(office.officeId, 'cases', ['id'], {
    whereContains: { assignedUids: member.uid },
    limit: MAX_FILTER_CASE_COUNT,
  });
  return cases.length < MAX_FILTER_CASE_COUNT ? cases.map(({ id }) => id) : undefined;
}

export async function listVisibleRecords(
  { database }: ServerContext,
  { office, member }: Membership,
  resource: ResourceName,
  { where = {}, afterId, limit }: RecordQuery & { limit: number },
): Promise<RecordList> {
  if (!canReadResource(member, resource)) throw new ProblemError(403, 'forbidden');
  const isFiltered = Object.keys(where).length > 0;
  const caseIds = isFiltered
    ? undefined
    : await findFilterCaseIds(database.records, { office, member }, resource);
  if (caseIds?.length === 0) return { items: [], nextCursor: null };

  const loader = new RecordLoader(database.records, office.officeId);
  const query = {
    where: caseIds ? { caseId: caseIds } : where,
    afterId,
    limit: Math.max(limit + 1, MIN_SCAN_ROW_COUNT),
  };
  const matches: StoredRecord[] = [];
  let rows: StoredRecord[];
  do {
    rows = await database.records.listRecords(office.officeId, resource, query);
    for (const row of rows) loader.setRecord(resource, row);
    await loader.loadRecords(rows.flatMap((row) => listParentLinks(resource, row)));
    matches.push(
      ...rows.filter((row) => loader.isVisible(resource, row) && loader.isReadable(member, resource, row)),
    );
    query.afterId = rows.at(-1)?.id;
  } while (matches.length <= limit && rows.length === query.limit);

  const items = matches.slice(0, limit).map(toPublicRecord);
  return { items, nextCursor: matches.length > limit ? (items.at(-1)?.id ?? null) : null };
}
