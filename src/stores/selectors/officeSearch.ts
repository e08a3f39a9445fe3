import {
  canReadResource,
  createTextMatcher,
  formatCaseCitation,
  parseMobile,
  type MemberAccess,
  type RecordOf,
  type TextMatcher,
} from '@dosseh/domain';
import type { RecordCache } from '../../services/records/recordCache';
import type { Scan, Steps } from '../../utils/scan';
import { TopItems } from '../../utils/TopItems';
import type { PendingDocument } from './documentSelectors';
import { visitStoredRecords } from './recordScans';

/** In the order of the groups on screen. Hearings are by far the most numerous, so they come last. */
export const SEARCH_KINDS = [
  'clients',
  'cases',
  'litigants',
  'matters',
  'documents',
  'notes',
  'hearings',
] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchRequest {
  query: string;
  kinds: readonly SearchKind[];
  /** The maximum number of ids in a group. */
  limit: number;
  pendingDocuments: readonly PendingDocument[];
}

export interface SearchGroup {
  kind: SearchKind;
  ids: string[];
  totalCount: number;
}

export interface SearchResult {
  matcher: TextMatcher;
  groups: SearchGroup[];
}

interface SearchSource<Item> {
  getText: (record: Item, records: RecordCache) => string;
  /** A higher rank comes first. The default is `createdAt`. */
  getRank?: (record: Item, matcher: TextMatcher) => number;
}

/** Greater than any timestamp. */
const BEST_MATCH_BONUS = 1e14;

// `!` separates fields, so that no token matches across two of them.
const SOURCES: { [Kind in SearchKind]: SearchSource<RecordOf<Kind>> } = {
  clients: {
    getText: ({ name, mobile, nationalId }) => `${name}!${mobile}!${nationalId}`,
    // A name chains the father's and the grandfather's, so a match on the first name is the likeliest.
    getRank: ({ name, createdAt }, matcher) =>
      createdAt + (matcher.findMatchIndex(name) === 0 ? BEST_MATCH_BONUS : 0),
  },
  cases: {
    getText: (courtCase, records) =>
      `${formatCaseCitation(courtCase)}!${courtCase.court}!${records.getRecord('clients', courtCase.clientId)?.name ?? ''}`,
    getRank: ({ caseNumber, createdAt }, { tokens }) =>
      createdAt + (tokens.includes(caseNumber) ? BEST_MATCH_BONUS : 0),
  },
  litigants: { getText: ({ name }) => name },
  matters: { getText: ({ title, stage }) => `${title}!${stage}` },
  documents: { getText: ({ title }) => title },
  notes: { getText: ({ text }) => text },
  hearings: { getText: ({ result }) => result, getRank: ({ dateTime }) => dateTime },
};

export function listPermittedKinds(member: MemberAccess): SearchKind[] {
  return SEARCH_KINDS.filter((kind) => canReadResource(member, kind));
}

function* searchKind<Kind extends SearchKind>(
  records: RecordCache,
  kind: Kind,
  matcher: TextMatcher,
  { limit, pendingDocuments }: SearchRequest,
): Steps<SearchGroup> {
  const { getText, getRank }: SearchSource<RecordOf<Kind>> = SOURCES[kind];
  const topIds = new TopItems<string>(limit);
  yield* visitStoredRecords(records, kind, (record) => {
    if (matcher.isMatch(getText(record, records)) && records.getRecord(kind, record.id) !== undefined)
      topIds.addItem(record.id, getRank?.(record, matcher) ?? record.createdAt);
  });
  if (kind === 'documents') {
    for (const { id, title, createdAt } of pendingDocuments) {
      if (records.getStoredRecord(kind, id) === undefined && matcher.isMatch(title))
        topIds.addItem(id, createdAt);
    }
  }
  const { items, totalCount } = topIds.getRanking();
  return { kind, ids: items, totalCount };
}

/** Each result adds one complete group, and a kind without a match has none. A query without a token has no result. */
export function* searchOffice(records: RecordCache, request: SearchRequest): Scan<SearchResult | undefined> {
  const matcher = createTextMatcher(parseMobile(request.query) ?? request.query);
  if (matcher.tokens.length === 0) return undefined;
  let result: SearchResult = { matcher, groups: [] };
  for (const kind of request.kinds) {
    const group = yield* searchKind(records, kind, matcher, request);
    if (group.totalCount === 0) continue;
    result = { matcher, groups: [...result.groups, group] };
    yield result;
  }
  return result;
}
