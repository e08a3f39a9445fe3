// Finds the records that a file may name by a value without an index. It runs before the office's lock is taken.
import { toSearchKey, type ImportedResource } from '@dosseh/domain';
import type { Repositories } from '../database/database';
import type { Office } from '../offices/officeRepository';
import { readRecordPages } from '../records/recordPages';
import { createEqualKeyPattern } from '../records/searchKeyPatterns';
import { hasClientNumber, toCaseNumberKey } from './identities';
import { getIdPrefix } from './importIds';
import type { OfficeRecord } from './importRepository';
import { hasClientMention, type ImportRow } from './importRows';

export interface CandidateScan {
  /** The scan may have missed a record that was written after this version of the office. */
  version: number;
  ids: Record<'clients' | 'cases', string[]>;
  /** The imported values of the cases that were edited since, and so may belong to another client now. */
  originalCases: OfficeRecord<'cases'>[];
}

async function listOriginalRecords<Name extends ImportedResource>(
  { imports }: Repositories,
  officeId: string,
  resource: Name,
): Promise<OfficeRecord<Name>[]> {
  const recordsByImport: OfficeRecord<Name>[][] = [];
  for (const { id, counts } of await imports.listImports(officeId)) {
    if (counts[resource] === 0) continue;
    recordsByImport.push(await imports.listOriginalValues(officeId, resource, { idPrefix: getIdPrefix(id) }));
  }
  return recordsByImport.flat();
}

async function scanClients(
  repositories: Repositories,
  officeId: string,
  rows: readonly ImportRow[],
): Promise<string[]> {
  const clients = rows.filter(hasClientMention).map(({ client }) => client);
  const numbers = new Set(clients.flatMap(({ mobile, nationalId }) => [mobile, nationalId]));
  // A row with a mobile or a national ID matches only a client who has that number.
  const nameKeys = new Set(
    clients
      .filter((client) => !hasClientNumber(client))
      .map(({ clientName = '' }) => toSearchKey(clientName)),
  );
  const hasNameKey = ({ name }: { name: string }): boolean => nameKeys.has(toSearchKey(name));

  const candidates: { id: string }[] = (await listOriginalRecords(repositories, officeId, 'clients')).filter(
    (client) => numbers.has(client.mobile) || numbers.has(client.nationalId) || hasNameKey(client),
  );
  if (nameKeys.size > 0) {
    const query = { whereMatches: { name: createEqualKeyPattern([...nameKeys]) } };
    for await (const page of readRecordPages(repositories.records, officeId, 'clients', ['name'], query))
      candidates.push(...page.filter(hasNameKey));
  }
  return candidates.map(({ id }) => id);
}

async function scanCases(
  { records }: Repositories,
  officeId: string,
  rows: readonly ImportRow[],
  originalCases: readonly OfficeRecord<'cases'>[],
): Promise<string[]> {
  // A row with a client matches only that client's cases.
  const numberKeys = new Set(
    rows
      .filter((row) => !hasClientMention(row))
      .map((row) => toCaseNumberKey(row.courtCase.caseNumber ?? '')),
  );
  numberKeys.delete('');
  const hasNumberKey = ({ caseNumber }: { caseNumber: string }): boolean =>
    numberKeys.has(toCaseNumberKey(caseNumber));
  if (numberKeys.size === 0) return [];

  const candidates: { id: string }[] = originalCases.filter(hasNumberKey);
  const query = { whereMatches: { caseNumber: createEqualKeyPattern([...numberKeys]) } };
  for await (const page of readRecordPages(records, officeId, 'cases', ['caseNumber'], query))
    candidates.push(...page.filter(hasNumberKey));
  return candidates.map(({ id }) => id);
}

/** `office` must have been read before the call, so that its `version` precedes the scan. */
export async function scanCandidates(
  repositories: Repositories,
  { officeId, version }: Office,
  rows: readonly ImportRow[],
): Promise<CandidateScan> {
  const originalCases = await listOriginalRecords(repositories, officeId, 'cases');
  const ids = {
    clients: await scanClients(repositories, officeId, rows),
    cases: await scanCases(repositories, officeId, rows, originalCases),
  };
  return { version, ids, originalCases };
}
