import type { Case } from '../cases';
import type { PortalDocument } from './snapshot';

/**
 * Whether the client of `document` may read it. `clientCases` are that client's undeleted cases. A document
 * generated from fees also needs `feesShared` on its case, or on every case when it is filed under none.
 */
export function isDocumentShared(
  document: Pick<PortalDocument, 'caseId' | 'sharedWithClient' | 'containsFees'>,
  clientCases: readonly Pick<Case, 'id' | 'feesShared'>[],
): boolean {
  const { caseId, sharedWithClient, containsFees } = document;
  if (!sharedWithClient) return false;
  if (caseId === null && !containsFees) return true;
  const coveredCases = clientCases.filter(({ id }) => caseId === null || id === caseId);
  return coveredCases.length > 0 && coveredCases.every(({ feesShared }) => feesShared || !containsFees);
}
