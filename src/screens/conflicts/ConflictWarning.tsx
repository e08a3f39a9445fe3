import type { ConflictQuery } from '@dosseh/domain';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useConflictCheck } from '../../hooks/useConflictCheck';
import { useFormatter } from '../../hooks/useFormatter';
import { describeConflictMatches } from '../../i18n/conflictDescriptions';

/** Warns of a conflict of interest. It never blocks the save. */
export function ConflictWarning(query: ConflictQuery): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const { matches, hasRestrictedMatch, isLocalOnly } = useConflictCheck(query);
  const lines = describeConflictMatches(formatter, matches);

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
