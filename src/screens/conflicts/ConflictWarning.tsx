import type { ConflictQuery } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useConflictCheck } from '../../hooks/useConflictCheck';
import { useFormatter } from '../../hooks/useFormatter';

const MAX_LISTED_MATCH_COUNT = 3;

/** Warns of a conflict of interest. It never blocks the save. */
export function ConflictWarning(query: ConflictQuery): ReactElement {
  const { t, formatDigits } = useFormatter();
  const { matches, hasRestrictedMatch, isLocalOnly } = useConflictCheck(query);
  const lines = matches
    .slice(0, MAX_LISTED_MATCH_COUNT)
    .map(({ name, citation }) =>
      citation === null
        ? t('conflicts.clientMatch', { name })
        : t('conflicts.opponentMatch', { name, citation: formatDigits(citation) }),
    );
  if (matches.length > lines.length)
    lines.push(t('conflicts.moreMatches', { count: matches.length - lines.length }));

  return (
    <>
      {lines.length > 0 && <Banner tone="warning" message={lines.join('\n')} />}
      {hasRestrictedMatch && <Banner tone="warning" message={t('conflicts.restrictedMatch')} />}
      {isLocalOnly && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('conflicts.localOnly')} />
      )}
    </>
  );
}
