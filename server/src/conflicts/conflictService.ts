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

/** Searches the whole office. Of a case that `member` may not read, it reveals only that one matches. */
export async function checkConflicts(
  { database }: ServerContext,
  { office: { officeId }, member }: Membership,
  { name, party }: ConflictQuery,
): Promise<ConflictReport> {
  const nameParts = splitNameParts(name);
  const isMatch = (record: { name: string; deletedAt: number | null }): boolean =>
    record.deletedAt === null && doNamesMatch(nameParts, splitNameParts(record.name));

  if (party === 'opponent') {
    const clients = await database.records.listRecords(officeId, 'clients');
    return { matches: clients.filter(isMatch).map(toClientMatch), hasRestrictedMatch: false };
  }

  const litigants = (await database.records.listRecords(officeId, 'litigants')).filter(isMatch);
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
