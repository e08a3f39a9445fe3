import type { Case } from '@dosseh/domain';
import type { ReactNode } from 'react';

export interface CaseTabProps {
  courtCase: Case;
  /** The case's header and tabs, which each tab hands to its own list so that they scroll with it. */
  header: ReactNode;
}
