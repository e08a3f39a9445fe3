import { CLEANUP_JOBS } from '../cleanup/cleanupJobs';
import { purgeExpiredRecords } from '../trash/purgeService';
import type { MaintenanceJob } from './jobRunner';

export const MAINTENANCE_JOBS: readonly MaintenanceJob[] = [
  { name: 'purgeExpiredRecords', run: purgeExpiredRecords },
  // These follow the purge, so that the files that it scheduled are deleted in the same round.
  ...CLEANUP_JOBS,
];
