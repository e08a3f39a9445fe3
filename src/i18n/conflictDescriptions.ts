import type { ConflictMatch } from '@dosseh/domain';
import type { Formatter } from './formatter';

const MAX_LISTED_MATCH_COUNT = 3;

/** Returns a line for each of the first `matches`, and one that counts the others. */
export function describeConflictMatches(
  { t, formatDigits }: Formatter,
  matches: readonly ConflictMatch[],
): string[] {
  const lines = matches
    .slice(0, MAX_LISTED_MATCH_COUNT)
    .map(({ name, citation }) =>
      citation === null
        ? t('conflicts.clientMatch', { name })
        : t('conflicts.opponentMatch', { name, citation: formatDigits(citation) }),
    );
  if (matches.length > lines.length)
    lines.push(t('conflicts.moreMatches', { count: matches.length - lines.length }));
  return lines;
}
