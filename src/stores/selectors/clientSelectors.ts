import { listSearchTokens, parseMobile, toSearchKey, type Client } from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { completeScan, type Steps } from '../../utils/scan';
import { SearchIndex } from '../../utils/SearchIndex';
import { createSortedScan } from './recordScans';

// `+201…` contains the local form `01…`, so one key serves both.
export const getClientSearchKey = memoizeByIdentity(({ name, mobile, nationalId }: Client) =>
  toSearchKey(`${name}!${mobile}!${nationalId}`),
);

const scanSortedClients = createSortedScan(
  'clients',
  (first, second) =>
    compareText(getClientSearchKey(first), getClientSearchKey(second)) || compareText(first.id, second.id),
);

/** By name. */
export function listSortedClients(records: RecordCache): readonly Client[] {
  return completeScan(scanSortedClients(records));
}

const getSearchIndex = memoizeByIdentity(
  (clients: readonly Client[]) => new SearchIndex(clients, getClientSearchKey),
);

/** Returns the `clients` whose name, mobile or national ID matches `query`, in the same order. */
export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const tokens = listSearchTokens(parseMobile(query) ?? query);
  return tokens.length === 0 ? clients : getSearchIndex(clients).findItems(tokens);
}

export function* buildClientSearchIndex(records: RecordCache): Steps {
  const clients = yield* scanSortedClients(records);
  yield* getSearchIndex(clients).indexItems();
}

/** Builds in steps what `searchClients` and `listSortedClients` would build at once, and then calls them. */
export function* scanMatchingClients(records: RecordCache, query: string): Steps<readonly Client[]> {
  yield* query === '' ? scanSortedClients(records) : buildClientSearchIndex(records);
  return searchClients(listSortedClients(records), query);
}
