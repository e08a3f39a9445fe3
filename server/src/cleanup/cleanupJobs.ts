import { DAY_MS } from '@dosseh/domain';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessionService';
import type { ServerContext } from '../context';
import { deleteDueFiles } from '../files/fileDeletion';
import { scanForOrphanedFiles } from '../files/orphanScan';
import type { MaintenanceJob } from '../maintenance/jobRunner';

/** Exceeds the idle timeout, because an expired session is how its user orders a lost phone's erasure. */
export const SESSION_RETENTION_MS = 365 * DAY_MS;

/** A lost phone receives an erase order only while its session exists. */
export const ERASE_ORDER_RETENTION_MS = 5 * SESSION_RETENTION_MS;

async function deleteExpiredRows({ database: { expiry }, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();
  await expiry.deleteCodes(now);
  await expiry.deleteCounters(now);
  await expiry.deletePortalSessions(now - SESSION_IDLE_TIMEOUT_MS);
  await expiry.deleteSessions(now - SESSION_RETENTION_MS, now - ERASE_ORDER_RETENTION_MS);
}

export const CLEANUP_JOBS: readonly MaintenanceJob[] = [
  { name: 'deleteExpiredRows', run: deleteExpiredRows },
  { name: 'deleteDueFiles', run: deleteDueFiles },
  { name: 'scanForOrphanedFiles', run: scanForOrphanedFiles },
];
