import type { PortalSnapshot } from '@dosseh/domain';
import type { ReactNode } from 'react';

/** The client's screens and the office's preview render the same views from these. */
export interface PortalViewProps {
  snapshot: PortalSnapshot;
  onOpenCase: (caseId: string) => void;
  onOpenDocument: (documentId: string) => void;
  banners?: ReactNode;
}
