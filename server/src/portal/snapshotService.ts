import {
  calculateFeeSummary,
  canReadCase,
  hasFlag,
  isDocumentShared,
  ProblemError,
  type ClientKey,
  type PortalCase,
  type PortalDocument,
  type PortalMessage,
  type PortalRow,
  type PortalSnapshot,
} from '@dosseh/domain';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import type { Repositories } from '../database/database';
import type { StoredRecordOf } from '../records/recordRepository';
import type { PortalRowRepository } from './portalRowRepository';

function filterByCase<Row extends { caseId: string }>(rows: Row[], caseId: string): Row[] {
  return rows.filter((row) => row.caseId === caseId);
}

function compareDates(first: { date: string }, second: { date: string }): number {
  return first.date.localeCompare(second.date);
}

async function readCaseDetails(
  portalRows: PortalRowRepository,
  officeId: string,
  cases: PortalRow<'cases'>[],
): Promise<PortalCase[]> {
  const caseIds = cases.map(({ id }) => id);
  const feeCaseIds = cases.filter(({ feesShared }) => feesShared).map(({ id }) => id);
  const litigants = await portalRows.listRows(officeId, 'litigants', 'caseId', caseIds);
  const hearings = await portalRows.listRows(officeId, 'hearings', 'caseId', caseIds);
  const fees = await portalRows.listRows(officeId, 'fees', 'caseId', feeCaseIds);
  const allPayments = await portalRows.listRows(officeId, 'payments', 'caseId', feeCaseIds);
  const allExpenses = await portalRows.listRows(officeId, 'expenses', 'caseId', feeCaseIds);

  return cases.map(({ feesShared, ...courtCase }) => {
    const [fee] = filterByCase(fees, courtCase.id);
    const payments = filterByCase(allPayments, courtCase.id).sort(compareDates);
    const expenses = filterByCase(allExpenses, courtCase.id).sort(compareDates);
    const { agreed, paid, remaining } = calculateFeeSummary(fee?.agreed, payments, expenses);
    return {
      ...courtCase,
      litigants: filterByCase(litigants, courtCase.id),
      hearings: filterByCase(hearings, courtCase.id).sort(
        (first, second) => first.dateTime - second.dateTime,
      ),
      fees: feesShared ? { agreed, paid, remaining, payments, expenses } : null,
    };
  });
}

function removeUnsharedLinks(
  messages: PortalRow<'messages'>[],
  documents: PortalDocument[],
): PortalMessage[] {
  const sharedIds = new Set<string | null>(documents.map(({ id }) => id));
  return messages.map((message) => ({
    hasDocument: message.documentId !== null,
    ...message,
    documentId: sharedIds.has(message.documentId) ? message.documentId : null,
  }));
}

/** `repositories` must belong to a transaction, so that a case moved meanwhile is read in one state. */
async function readSnapshot(
  { offices, portalRows }: Repositories,
  { officeId, clientId }: ClientKey,
): Promise<PortalSnapshot> {
  const office = await offices.findOffice(officeId);
  const [client] = await portalRows.listRows(officeId, 'clients', 'id', [clientId]);
  if (office === undefined || client === undefined) throw new ProblemError(404, 'not_found');
  const cases = await portalRows.listRows(officeId, 'cases', 'clientId', [clientId]);
  const allDocuments = await portalRows.listRows(officeId, 'documents', 'clientId', [clientId]);
  const documents = allDocuments.filter((document) => isDocumentShared(document, cases));
  const messages = await portalRows.listRows(officeId, 'messages', 'clientId', [clientId]);
  return {
    officeName: office.name,
    clientName: client.name,
    cases: await readCaseDetails(portalRows, officeId, cases),
    documents,
    messages: removeUnsharedLinks(messages, documents).sort((first, second) => first.sentAt - second.sentAt),
  };
}

export function getSnapshot({ database }: ServerContext, client: ClientKey): Promise<PortalSnapshot> {
  return database.runTransaction((repositories) => readSnapshot(repositories, client));
}

/** Returns the client's snapshot without the cases, fees and documents that `member` may not read. */
export function previewSnapshot(
  { database }: ServerContext,
  { office: { officeId }, member }: Membership,
  clientId: string,
): Promise<PortalSnapshot> {
  return database.runTransaction(async (repositories) => {
    const snapshot = await readSnapshot(repositories, { officeId, clientId });
    const storedCases = await repositories.records.listRecords(officeId, 'cases', { where: { clientId } });
    const caseIds = new Set(
      storedCases.filter((courtCase) => canReadCase(member, courtCase)).map(({ id }) => id),
    );
    const canSeeFees = hasFlag(member, 'canSeeFees');
    const cases = snapshot.cases
      .filter(({ id }) => caseIds.has(id))
      .map((courtCase) => (canSeeFees ? courtCase : { ...courtCase, fees: null }));
    const documents = snapshot.documents.filter(
      ({ caseId, containsFees }) => (caseId === null || caseIds.has(caseId)) && (canSeeFees || !containsFees),
    );
    return { ...snapshot, cases, documents, messages: removeUnsharedLinks(snapshot.messages, documents) };
  });
}

/** Throws the same 403 problem for a missing document as for an unshared one. */
export function getSharedDocument(
  { database }: ServerContext,
  { officeId, clientId }: ClientKey,
  id: string,
): Promise<StoredRecordOf<'documents'>> {
  return database.runTransaction(async ({ records, portalRows }) => {
    const [document] = await records.listRecords(officeId, 'documents', { where: { id, clientId } });
    const cases = await portalRows.listRows(officeId, 'cases', 'clientId', [clientId]);
    if (document?.deletedAt !== null || !isDocumentShared(document, cases))
      throw new ProblemError(403, 'forbidden');
    return document;
  });
}
