import { conflictQuerySchema, type ConflictQuery, type ConflictReport } from '@dosseh/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { fetchConflictReport } from '../services/api/conflictApi';
import { scanLocalConflicts } from '../stores/selectors/conflictSelectors';
import { useAppStores } from './useAppStores';
import { useOfficeStores, useSyncStore } from './useOfficeStores';
import { useRecordScan } from './useRecordScan';

const DEBOUNCE_DELAY_MS = 300;

function getQueryKey({ party, name }: ConflictQuery): string[] {
  return ['conflicts', party, name];
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Combines the server's matches with those of the local copy, which also holds the changes not yet pushed. */
export function useConflictCheck({
  name: typedName,
  party,
}: ConflictQuery): ConflictReport & { isLocalOnly: boolean } {
  const { api } = useAppStores();
  const isOffline = useSyncStore((state) => state.failure === 'offline');
  const name = useDebouncedText(typedName.trim());
  const isValidQuery = conflictQuerySchema.safeParse({ name, party }).success;

  const { result = [], isComplete } = useRecordScan(
    useCallback(
      function* (records) {
        return isValidQuery ? yield* scanLocalConflicts(records, { name, party }) : [];
      },
      [isValidQuery, name, party],
    ),
  );
  const localMatches = isComplete ? result : [];
  const { data: report, isError } = useQuery({
    queryKey: getQueryKey({ name, party }),
    queryFn: ({ signal }) => fetchConflictReport(api, { name, party }, signal),
    enabled: isValidQuery && !isOffline,
  });

  const matchesById = new Map(
    [...localMatches, ...(report?.matches ?? [])].map((match) => [match.id, match]),
  );
  return {
    matches: [...matchesById.values()],
    hasRestrictedMatch: report?.hasRestrictedMatch ?? false,
    isLocalOnly: isValidQuery && isComplete && report === undefined && (isOffline || isError),
  };
}

/** Call the returned function after saving a name. It defers the check unless the form has the server's report. */
export function useEnsureConflictCheck(): (id: string, query: ConflictQuery) => Promise<void> {
  const { queryClient } = useAppStores();
  const { conflictStore } = useOfficeStores();
  return async (id, query) => {
    if (queryClient.getQueryData(getQueryKey(query)) === undefined)
      await conflictStore.getState().deferCheck(id, query);
  };
}
