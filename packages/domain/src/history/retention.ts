import { DAY_MS } from '../time';

/** How long a deleted record can be restored before the server purges it. */
export const TRASH_RETENTION_MS = 30 * DAY_MS;
