import {
  canReadAllCases,
  canReadRecord,
  canReadResource,
  encodeTable,
  getControllingCaseId,
  type AnyRecord,
  type Case,
  type OfficeDetails,
  type PullResponse,
  type RecordPage,
  type RecordTable,
  type ResetReason,
  type ResourceName,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import type { Repositories } from '../database/database';
import type { VersionRange } from '../records/recordRepository';
import { decodeCursor, encodeCursor, getAccessKey, type Cursor } from './cursor';

/** Each version belongs to at most one row, so this bounds the rows of a page. */
const VERSIONS_PER_PAGE = 5000;

interface ChangedRows {
  resource: ResourceName;
  rows: AnyRecord[];
}

function getResetReason(cursor: Cursor, { office, member }: Membership): ResetReason | null {
  // A restore takes precedence, because only then does the device offer to resend what the server lost.
  if (cursor.epoch !== office.epoch || cursor.version > office.version) return 'backup_restored';
  return cursor.accessKey === getAccessKey(member) ? null : 'access_changed';
}

/** Returns the assignments of the cases that control `changedRows`, by case id. */
async function loadAssignments(
  { records }: Repositories,
  { office, member }: Membership,
  changedRows: readonly ChangedRows[],
): Promise<Map<string | null, Pick<Case, 'assignedUids'>>> {
  if (canReadAllCases(member)) return new Map();
  const caseIds = new Set(
    changedRows.flatMap(({ resource, rows }) =>
      rows.flatMap((row) => getControllingCaseId(resource, row) ?? []),
    ),
  );
  if (caseIds.size === 0) return new Map();
  const cases = await records.listPartialRecords(office.officeId, 'cases', ['id', 'assignedUids'], {
    where: { id: [...caseIds] },
  });
  return new Map(cases.map((courtCase) => [courtCase.id, courtCase]));
}

async function readTables(
  repositories: Repositories,
  membership: Membership,
  range: VersionRange,
): Promise<RecordTable[]> {
  const { records } = repositories;
  const { office, member } = membership;
  const changedResources = await records.listChangedResources(office.officeId, range.after);
  const changedRows = await Promise.all(
    changedResources
      .filter((resource) => canReadResource(member, resource))
      .map(async (resource) => ({
        resource,
        rows: await records.listChangedRecords(office.officeId, resource, range),
      })),
  );
  // Assignments are read after the rows, so a row written after a lawyer lost its case is never sent.
  const assignments = await loadAssignments(repositories, membership, changedRows);
  return changedRows.flatMap(({ resource, rows }) => {
    const readableRows = rows.filter((row) =>
      canReadRecord(member, resource, row, assignments.get(getControllingCaseId(resource, row))),
    );
    return readableRows.length > 0 ? encodeTable(resource, readableRows) : [];
  });
}

async function readPage(
  repositories: Repositories,
  membership: Membership,
  range: VersionRange,
): Promise<RecordPage> {
  if (range.after === range.through) return { tables: [], removals: [] };
  const [tables, removals] = await Promise.all([
    readTables(repositories, membership, range),
    repositories.removals.listRemovals(membership.office.officeId, membership.member.uid, range),
  ]);
  return { tables, removals };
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
