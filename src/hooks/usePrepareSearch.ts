import { useEffect, useState } from 'react';
import { ScanRunner, type ScanFactory } from '../stores/selectors/ScanRunner';
import { useRecordCache } from './useRecords';

/**
 * Returns the focus handler of a search field. It runs `buildIndex` while the keyboard opens, so that the first letter
 * does not wait for it.
 */
export function usePrepareSearch(buildIndex: ScanFactory<void>): () => void {
  const records = useRecordCache();
  const [hasHadFocus, setHasHadFocus] = useState(false);
  useEffect(() => {
    if (!hasHadFocus) return undefined;
    const runner = new ScanRunner<void>();
    runner.readState(buildIndex, records);
    return runner.subscribe(() => undefined);
  }, [hasHadFocus, buildIndex, records]);
  return () => setHasHadFocus(true);
}
