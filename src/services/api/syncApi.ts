import {
  MINUTE_MS,
  pullResponseSchema,
  pushResponseSchema,
  type Change,
  type ChangeResult,
  type PullResponse,
} from '@dosseh/domain';
import type { ApiClient } from './apiClient';

// A full page is a few hundred kilobytes, which a weak network needs this long for.
const SYNC_TIMEOUT_MS = MINUTE_MS;

export async function pushChanges(
  api: ApiClient,
  changes: readonly Change[],
  signal: AbortSignal,
): Promise<ChangeResult[]> {
  const config = { method: 'post', url: '/sync/push', data: { changes }, timeout: SYNC_TIMEOUT_MS, signal };
  return (await api.sendRequest(pushResponseSchema, config)).results;
}

export function pullPage(api: ApiClient, cursor: string, signal: AbortSignal): Promise<PullResponse> {
  return api.sendRequest(pullResponseSchema, {
    url: '/sync/pull',
    params: { cursor },
    timeout: SYNC_TIMEOUT_MS,
    signal,
  });
}
