import {
  canReadCase,
  doNamesMatch,
  isOpponent,
  splitNameParts,
  toClientMatch,
  toOpponentMatch,
  type ConflictQuery,
  type ConflictReport,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { RecordLoader } from '../records/recordLoader';
import { readRecordPages } from '../records/recordPages';
import type { RecordRepository, StoredRecordOf } from '../records/recordRepository';
import { createSharedPartsPattern } from '../records/searchKeyPatterns';

/** Returns the undeleted records whose name matches `name`. Only the matches are read whole. */
async function listMatchingRecords<Name extends 'clients' | 'litigants'>(
  records: RecordRepository,
  officeId: string,
  resource: Name,
  name: string,
): Promise<StoredRecordOf<Name>[]> {
  const nameParts = splitNameParts(name);
  const pages = readRecordPages<'clients' | 'litigants', 'name'>(records, officeId, resource, ['name'], {
    whereMatches: { name: createSharedPartsPattern(nameParts) },
  });
  const ids: string[] = [];
  for await (const page of pages) {
    for (const row of page) if (doNamesMatch(nameParts, splitNameParts(row.name))) ids.push(row.id);
  }
  if (ids.length === 0) return [];
  const matches = await records.listRecords(officeId, resource, { where: { id: ids } });
  return matches.filter(({ deletedAt }) => deletedAt === null);
}

/** Searches the whole office. Of a case that `member` may not read, it reveals only that one matches. */
export async function checkConflicts(
  { database }: ServerContext,
  { office: { officeId }, member }: Membership,
  { name, party }: ConflictQuery,
): Promise<ConflictReport> {
  if (party === 'opponent') {
    const clients = await listMatchingRecords(database.records, officeId, 'clients', name);
    return { matches: clients.map(toClientMatch), hasRestrictedMatch: false };
  }

  const litigants = await listMatchingRecords(database.records, officeId, 'litigants', name);
  const loader = new RecordLoader(database.records, officeId);
  await loader.loadRecords(litigants.map(({ caseId }) => ({ resource: 'cases', id: caseId })));

  const report: ConflictReport = { matches: [], hasRestrictedMatch: false };
  for (const litigant of litigants) {
    const courtCase = loader.getRecord('cases', litigant.caseId);
    if (!courtCase || !loader.isVisible('cases', courtCase) || !isOpponent(litigant, courtCase)) continue;
    if (canReadCase(member, courtCase)) report.matches.push(toOpponentMatch(litigant, courtCase));
    else report.hasRestrictedMatch = true;
  }
  return report;
}
