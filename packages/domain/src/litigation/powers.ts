import type { Edit } from '../records/changes';
import { deriveId } from '../records/deriveId';
import type { Power } from './litigationResources';

/** Cites a power of attorney as lawyers do in court, for example «4821 حرف ب لسنة 2026 توثيق المعادي». */
export function formatPowerCitation({
  powerNumber,
  powerLetter,
  powerYear,
  notaryOffice,
}: Pick<Power, 'powerNumber' | 'powerLetter' | 'powerYear' | 'notaryOffice'>): string {
  const officeName = notaryOffice.replace(/^(مكتب\s+)?(توثيق\s+)?/, '');
  return [
    powerNumber,
    powerLetter && `حرف ${powerLetter}`,
    `لسنة ${powerYear}`,
    officeName && `توثيق ${officeName}`,
  ]
    .filter((part) => part !== '')
    .join(' ');
}

/** Links a power to a case, or unlinks it when `deletedAt` is set. Every device derives the same link id. */
export function planPowerLink(caseId: string, powerId: string, deletedAt: number | null = null): Edit {
  return {
    resource: 'powerLinks',
    id: deriveId(`${caseId}/${powerId}`, 'powerLink'),
    fields: { caseId, powerId, deletedAt },
  };
}
