import {
  areValuesEqual,
  getDefinition,
  isDocumentShared,
  PORTAL_ROW_SCHEMAS,
  type AnyRecord,
  type PortalResource,
  type ResourceName,
} from '@dosseh/domain';
import type { OfficeTransaction } from '../records/officeTransaction';
import type { WriteRule } from '../records/writeRules';
import { listPortalColumns } from './portalRowRepository';

/** The part of one record that a portal shows, with the client whose portal it is. */
interface PortalView {
  clientId: string;
  values: unknown[];
}

function isPortalResource(resource: ResourceName): resource is PortalResource {
  return resource in PORTAL_ROW_SCHEMAS;
}

/** Like `isDocumentShared`, against the cases as `transaction` has staged them. */
export async function isStagedDocumentShared(
  transaction: OfficeTransaction,
  document: AnyRecord,
): Promise<boolean> {
  const cases = await transaction.listRecordsByField('cases', 'clientId', String(document.clientId));
  const undeletedCases = cases.filter(({ deletedAt }) => deletedAt === null);
  return (
    document.deletedAt === null &&
    isDocumentShared(PORTAL_ROW_SCHEMAS.documents.parse(document), undeletedCases)
  );
}

async function findPortalView(
  transaction: OfficeTransaction,
  resource: PortalResource,
  record: AnyRecord | undefined,
): Promise<PortalView | null> {
  const { loader } = transaction;
  if (record === undefined || !loader.isVisible(resource, record)) return null;
  const courtCase = typeof record.caseId === 'string' ? loader.getRecord('cases', record.caseId) : undefined;
  const clientId = resource === 'clients' ? record.id : (courtCase?.clientId ?? String(record.clientId));
  if (!loader.getRecord('clients', clientId)?.portalEnabled) return null;
  if (getDefinition(resource).requiredFlag === 'canSeeFees' && !courtCase?.feesShared) return null;
  if (resource === 'documents' && !(await isStagedDocumentShared(transaction, record))) return null;
  return { clientId, values: listPortalColumns(resource).map((column) => record[column]) };
}

/**
 * Signals a client only when a write changes that client's portal. The time of any other signal would reveal
 * private work or another client's activity.
 */
export function listPortalSignalRules(resource: ResourceName): WriteRule<ResourceName>[] {
  if (!isPortalResource(resource)) return [];
  const signalRule: WriteRule<ResourceName> = {
    async applyEffects({ transaction, previous }, current) {
      const previousView = await findPortalView(transaction, resource, previous);
      const currentView = await findPortalView(transaction, resource, current);
      if (areValuesEqual(previousView, currentView)) return;
      const { officeId } = transaction.office;
      for (const clientId of new Set([previousView, currentView].flatMap((view) => view?.clientId ?? []))) {
        transaction.commitCallbacks.push(({ liveUpdates }) =>
          liveUpdates.signalClient({ officeId, clientId }),
        );
      }
    },
  };
  return [signalRule];
}
