import { useEffect, useState } from 'react';
import { buildCaseSearchKeys } from '../stores/selectors/caseList';
import { useRecordCache } from './useRecords';
import { runInTimeSlices } from './useRecordScan';

/**
 * Returns the focus handler of a field that searches cases. It builds the search keys while the keyboard opens, so
 * that the first letter does not wait for them.
 */
export function usePrepareCaseSearch(): () => void {
  const records = useRecordCache();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  useEffect(
    () => (hasHadFocus ? runInTimeSlices(buildCaseSearchKeys(records), () => undefined) : undefined),
    [hasHadFocus, records],
  );
  return () => setHasHadFocus(true);
}
