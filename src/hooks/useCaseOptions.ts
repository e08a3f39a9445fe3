import { useMemo } from 'react';
import { joinValues } from '../i18n/formatter';
import { describeCase } from '../i18n/recordDescriptions';
import { sortCases } from '../stores/selectors/caseSelectors';
import { useFormatter } from './useFormatter';
import { useRecordCache, useRecords } from './useRecords';

/** Returns a picker's options for the cases of `clientId`, or for all cases without one. Newest first. */
export function useCaseOptions(
  clientId?: string | null,
): { id: string; label: string; description: string }[] {
  const formatter = useFormatter();
  const cache = useRecordCache();
  const cases = useRecords((records) =>
    clientId ? records.listChildren('cases', 'clientId', clientId) : records.listRecords('cases'),
  );
  return useMemo(
    () =>
      sortCases(cases).map((courtCase) => ({
        id: courtCase.id,
        label: describeCase(formatter, courtCase),
        description: joinValues(cache.getRecord('clients', courtCase.clientId)?.name, courtCase.court),
      })),
    [cases, cache, formatter],
  );
}
