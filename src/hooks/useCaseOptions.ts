import { useMemo } from 'react';
import { listCaseOptions, type CaseOption } from '../stores/selectors/caseOptions';
import { listCases, sortCases } from '../stores/selectors/caseSelectors';
import { useFormatter } from './useFormatter';
import { useRecordCache, useRecords } from './useRecords';

/** Returns a picker's options for the cases of `clientId`, or for all cases without one. Newest first. */
export function useCaseOptions(clientId?: string | null): CaseOption[] {
  const formatter = useFormatter();
  const cache = useRecordCache();
  const cases = useRecords((records) =>
    clientId ? sortCases(records.listChildren('cases', 'clientId', clientId)) : listCases(records),
  );
  return useMemo(() => listCaseOptions(cache, formatter, cases), [cases, cache, formatter]);
}
