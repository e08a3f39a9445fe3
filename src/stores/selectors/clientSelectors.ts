import { listSearchTokens, parseMobile, toSearchKey, type Client } from '@dosseh/domain';
import { createSortedList } from '../../services/records/sortedRecords';
import { compareText, memoizeByIdentity } from '../../utils/collections';
import { SearchIndex } from '../../utils/SearchIndex';

// `+201…` contains the local form `01…`, so one key serves both.
export const getClientSearchKey = memoizeByIdentity(({ name, mobile, nationalId }: Client) =>
  toSearchKey(`${name}!${mobile}!${nationalId}`),
);

/** By name. */
export const listSortedClients = createSortedList(
  'clients',
  (first, second) =>
    compareText(getClientSearchKey(first), getClientSearchKey(second)) || compareText(first.id, second.id),
);

const getSearchIndex = memoizeByIdentity(
  (clients: readonly Client[]) => new SearchIndex(clients, getClientSearchKey),
);

/** Returns the `clients` whose name, mobile or national ID matches `query`, in the same order. */
export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const tokens = listSearchTokens(parseMobile(query) ?? query);
  return tokens.length === 0 ? clients : getSearchIndex(clients).findItems(tokens);
}
