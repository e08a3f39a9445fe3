import { CLEANUP_JOBS } from '../cleanup/cleanupJobs';
import { purgeDeletedOffices } from '../offices/officePurge';
import { purgeExpiredRecords } from '../trash/purgeService';
import type { MaintenanceJob } from './jobRunner';

export const MAINTENANCE_JOBS: readonly MaintenanceJob[] = [
  { name: 'purgeDeletedOffices', run: purgeDeletedOffices },
  { name: 'purgeExpiredRecords', run: purgeExpiredRecords },
  // These follow the purges, so that the files that they scheduled are deleted in the same round.
  ...CLEANUP_JOBS,
];
