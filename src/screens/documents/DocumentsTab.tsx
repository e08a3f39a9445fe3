import type { ReactElement } from 'react';
import type { CaseTabProps } from '../cases/caseTabProps';
import { DocumentList } from './DocumentList';

export function DocumentsTab({ courtCase, header }: CaseTabProps): ReactElement {
  return <DocumentList filing={{ clientId: courtCase.clientId, caseId: courtCase.id }} header={header} />;
}
