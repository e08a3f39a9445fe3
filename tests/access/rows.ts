import { ACCOUNT_ROWS } from './accountRows';
import { FEATURE_ROWS } from './featureRows';
import { RECORD_ROWS } from './recordRows';

/**
 * A row describes one valid request and who is refused:
 * - `status`, `refusals`: the success status, and the status of each refused caller.
 * - `id`, `query`, `body`, `headers`: the request. `id` fills the path's parameter.
 * - `resource`: makes `id` that of a new record.
 * - `createInput(office)`: returns further parts of the request, anew for each caller.
 * - `isDestructive`: a success changes the callers, so the row gets offices of its own.
 */
export const ROWS = { ...ACCOUNT_ROWS, ...RECORD_ROWS, ...FEATURE_ROWS };

export function formatRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}
