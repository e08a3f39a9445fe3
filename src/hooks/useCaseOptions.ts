import { useMemo } from 'react';
import { listCaseOptions, listPickerCases, type CaseOption } from '../stores/selectors/caseOptions';
import { useFormatter } from './useFormatter';
import { useRecordCache, useRecords } from './useRecords';

/** Returns a picker's options for the cases of `clientId`, or for all cases without one. */
export function useCaseOptions(clientId?: string | null): CaseOption[] {
  const formatter = useFormatter();
  const cache = useRecordCache();
  const cases = useRecords((records) => listPickerCases(records, clientId));
  return useMemo(() => listCaseOptions(cache, formatter, cases), [cases, cache, formatter]);
}
