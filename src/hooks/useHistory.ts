import type { HistoryEntry, HistorySubject } from '@dosseh/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchHistoryPage } from '../services/api/historyApi';
import { useAppStores } from './useAppStores';
import { useMember } from './useOffice';
import { useOfficeStores } from './useOfficeStores';

/** Loads again after each sync. A change of the member's access discards the loaded entries. */
export function useHistory(subject: HistorySubject): UseInfiniteQueryResult<HistoryEntry[]> {
  const { api } = useAppStores();
  const { syncStore } = useOfficeStores();
  const { uid, role, canSeeFees, canSeeNotes } = useMember();
  const query = useInfiniteQuery({
    queryKey: ['history', subject, uid, role, canSeeFees, canSeeNotes],
    queryFn: ({ pageParam }) => fetchHistoryPage(api, subject, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  const { refetch } = query;
  useEffect(
    () =>
      syncStore.subscribe((state, previous) => {
        if (state.lastSyncedAt !== previous.lastSyncedAt) void refetch();
      }),
    [syncStore, refetch],
  );
  return query;
}
