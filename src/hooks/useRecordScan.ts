import { useCallback, useState, useSyncExternalStore } from 'react';
import { ScanRunner, type ScanFactory } from '../stores/selectors/ScanRunner';
import type { ScanState } from '../utils/scan';
import { useOfficeStores } from './useOfficeStores';

const NO_ITEMS: readonly never[] = [];

/**
 * Like `useRecords`, for a selector whose work grows with the office. It runs without blocking input, and again after
 * each change. Memoize `createScan`.
 */
export function useRecordScan<Result>(createScan: ScanFactory<Result>): ScanState<Result> {
  const { recordStore } = useOfficeStores();
  const [runner] = useState(() => new ScanRunner<Result>());
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromStore = recordStore.subscribe(listener);
      const unsubscribeFromRunner = runner.subscribe(listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromRunner();
      };
    },
    [recordStore, runner],
  );
  return useSyncExternalStore(subscribe, () => runner.readState(createScan, recordStore.getState().records));
}

/** Returns the state of a scan as the props of a `ScreenList`. */
export function useScannedList<Item>(createScan: ScanFactory<readonly Item[]>): {
  items: readonly Item[];
  isLoading: boolean;
} {
  const { result = NO_ITEMS, isComplete } = useRecordScan(createScan);
  return { items: result, isLoading: !isComplete };
}
