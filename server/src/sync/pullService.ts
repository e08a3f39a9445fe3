import {
  canReadAllCases,
  canReadResource,
  encodeTable,
  getControllingCaseId,
  RESOURCE_NAMES,
  type OfficeDetails,
  type PullResponse,
  type RecordPage,
  type RecordTable,
  type ResetReason,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import type { Repositories } from '../database/database';
import { RecordLoader } from '../records/recordLoader';
import type { VersionRange } from '../records/recordRepository';
import { decodeCursor, encodeCursor, getAccessKey, type Cursor } from './cursor';

/** Each version belongs to at most one row, so this bounds the rows of a page. */
const VERSIONS_PER_PAGE = 5000;

function getResetReason(cursor: Cursor, { office, member }: Membership): ResetReason | null {
  if (cursor.accessKey !== getAccessKey(member)) return 'access_changed';
  return cursor.epoch !== office.epoch || cursor.version > office.version ? 'backup_restored' : null;
}

async function readPage(
  { records, removals }: Repositories,
  { office, member }: Membership,
  range: VersionRange,
): Promise<RecordPage> {
  if (range.after === range.through) return { tables: [], removals: [] };
  const loader = new RecordLoader(records, office.officeId);
  const tables: RecordTable[] = [];
  for (const resource of RESOURCE_NAMES.filter((name) => canReadResource(member, name))) {
    const rows = await records.listChangedRecords(office.officeId, resource, range);
    if (!canReadAllCases(member)) {
      const caseIds = rows.flatMap((row) => getControllingCaseId(resource, row) ?? []);
      await loader.loadRecords(caseIds.map((id) => ({ resource: 'cases', id })));
    }
    const readableRows = rows.filter((row) => loader.isReadable(member, resource, row));
    if (readableRows.length > 0) tables.push(encodeTable(resource, readableRows));
  }
  return { tables, removals: await removals.listRemovals(office.officeId, member.uid, range) };
}

async function getOfficeDetails({ database }: ServerContext, { office }: Membership): Promise<OfficeDetails> {
  const members = await database.members.listMembers(office.officeId);
  return { id: office.officeId, name: office.name, subscriptionUntil: office.subscriptionUntil, members };
}

/** Returns the next page after `encodedCursor`, or the first page when it is empty. */
export async function pullChanges(
  context: ServerContext,
  membership: Membership,
  encodedCursor: string,
): Promise<PullResponse> {
  const { office, member } = membership;
  const cursor = encodedCursor === '' ? null : decodeCursor(encodedCursor);
  const reset = cursor && getResetReason(cursor, membership);
  const after = cursor === null || reset !== null ? 0 : cursor.version;
  const through = Math.min(after + VERSIONS_PER_PAGE, office.version);
  const page = await readPage(context.database, membership, { after, through });
  // A row written while the page was read has left the range, so the pull must go on to its new version.
  const latestOffice =
    after === through ? office : await context.database.offices.findOffice(office.officeId);
  return {
    ...page,
    cursor: encodeCursor({ epoch: office.epoch, accessKey: getAccessKey(member), version: through }),
    hasMore: through < (latestOffice ?? office).version,
    serverTime: context.clock.getTime(),
    reset,
    office: office.detailsVersion > after ? await getOfficeDetails(context, membership) : null,
  };
}
