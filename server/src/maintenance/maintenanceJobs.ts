import { purgeExpiredRecords } from '../trash/purgeService';
import type { MaintenanceJob } from './jobRunner';

export const MAINTENANCE_JOBS: readonly MaintenanceJob[] = [
  { name: 'purgeExpiredRecords', run: purgeExpiredRecords },
];
