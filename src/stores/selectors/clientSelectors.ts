import { createSearchMatcher, parseMobile, toSearchKey, type Client } from '@dosseh/domain';
import { compareText, memoizeByIdentity } from '../../utils/collections';

// `+201…` contains the local form `01…`, so one key serves both.
export const getClientSearchKey = memoizeByIdentity(({ name, mobile, nationalId }: Client) =>
  toSearchKey(`${name}!${mobile}!${nationalId}`),
);

export const sortClients = memoizeByIdentity((clients: readonly Client[]) =>
  [...clients].sort((first, second) => compareText(getClientSearchKey(first), getClientSearchKey(second))),
);

/** Returns the clients whose name, mobile or national ID matches `query`, by name. */
export function searchClients(clients: readonly Client[], query: string): Client[] {
  const isMatch = createSearchMatcher(parseMobile(query) ?? query);
  return sortClients(clients).filter((client) => isMatch(getClientSearchKey(client)));
}
