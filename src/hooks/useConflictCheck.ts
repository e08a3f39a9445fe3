import {
  conflictQuerySchema,
  conflictReportSchema,
  type ConflictQuery,
  type ConflictReport,
} from '@dosseh/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { findLocalConflicts } from '../stores/selectors/conflictSelectors';
import { useAppStores } from './useAppStores';
import { useSyncStore } from './useOfficeStores';
import { useRecordCache } from './useRecords';

const DEBOUNCE_DELAY_MS = 300;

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
  const records = useRecordCache();
  const isOffline = useSyncStore((state) => state.failure === 'offline');
  const name = useDebouncedText(typedName.trim());
  const isValidQuery = conflictQuerySchema.safeParse({ name, party }).success;

  const localMatches = useMemo(
    () => (isValidQuery ? findLocalConflicts(records, { name, party }) : []),
    [records, isValidQuery, name, party],
  );
  const { data: report, isError } = useQuery({
    queryKey: ['conflicts', party, name],
    queryFn: ({ signal }) =>
      api.sendRequest(conflictReportSchema, {
        method: 'post',
        url: '/conflicts/check',
        data: { name, party },
        signal,
      }),
    enabled: isValidQuery && !isOffline,
  });

  const matchesById = new Map(
    [...localMatches, ...(report?.matches ?? [])].map((match) => [match.id, match]),
  );
  return {
    matches: [...matchesById.values()],
    hasRestrictedMatch: report?.hasRestrictedMatch ?? false,
    isLocalOnly: isValidQuery && report === undefined && (isOffline || isError),
  };
}
