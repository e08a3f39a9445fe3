import { MAX_PUSH_CHANGE_COUNT, type Change, type ChangeResult } from '@dosseh/domain';
import { ConnectionError, type ApiClient } from '../api/apiClient';
import { pullPage, pushChanges } from '../api/syncApi';
import { loadReplica, savePreviews, type Replica } from './replica';

// Keeps a request well under the server's size limit, and short enough for a weak network.
const MAX_BATCH_JSON_LENGTH = 400_000;

/** A change with any other status, such as 402 or a 5xx, stays queued. */
export const REJECTION_STATUSES = [403, 404, 409, 413, 422];

function splitIntoBatches(changes: readonly Change[]): Change[][] {
  const batches: Change[][] = [];
  let batch: Change[] = [];
  let jsonLength = 0;
  for (const change of changes) {
    if (
      batches.length === 0 ||
      batch.length === MAX_PUSH_CHANGE_COUNT ||
      jsonLength > MAX_BATCH_JSON_LENGTH
    ) {
      batch = [];
      batches.push(batch);
      jsonLength = 0;
    }
    batch.push(change);
    jsonLength += JSON.stringify(change).length;
  }
  return batches;
}

async function applyResult(
  { queue, confirmed }: Replica,
  change: Change,
  { status, code = '', errors }: ChangeResult,
): Promise<void> {
  if (status < 300) queue.acknowledgeChange(change);
  if (REJECTION_STATUSES.includes(status)) await queue.rejectChange(change, { status, code, errors });
  if (status === 403) await confirmed.dropRecord(change);
}

async function pushQueue(replica: Replica, api: ApiClient, signal: AbortSignal): Promise<void> {
  for (const batch of splitIntoBatches(replica.queue.listUnsentChanges())) {
    const results = await pushChanges(api, batch, signal);
    for (const [index, change] of batch.entries()) {
      const result = results[index];
      if (result?.changeId === change.changeId) await applyResult(replica, change, result);
    }
  }
}

async function pullRecords(
  { confirmed, queue, clock }: Replica,
  api: ApiClient,
  signal: AbortSignal,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const response = await pullPage(api, confirmed.cursor, signal);
    // The backup may be older than a change that the server acknowledged.
    if (response.reset === 'backup_restored') queue.forgetAcknowledgements();
    hasMore = await confirmed.applyPullResponse(response, clock.setServerTime(response.serverTime));
  }
}

/** Runs one round of sync. Rounds on one replica must not overlap. */
export async function syncReplica(replica: Replica, api: ApiClient, signal: AbortSignal): Promise<void> {
  await loadReplica(replica, signal);
  // Rejects as an aborted request does, so that no caller takes a partial copy for a synced one.
  if (signal.aborted) throw new ConnectionError('Sync was aborted before its first request');
  try {
    // Before any request, so that the next start has a preview even if the network hangs.
    await savePreviews(replica);
  } finally {
    // A full disk must not keep the queue from reaching the server.
    await pushQueue(replica, api, signal);
  }
  await pullRecords(replica, api, signal);
  replica.queue.removeAnsweredSaves();
  if (replica.confirmed.needsCompaction()) await replica.confirmed.compactSegments();
  await savePreviews(replica);
}
