import type { ContactRequest, NewContactRequest } from '@dosseh/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as profileApi from '../services/api/profileApi';
import { useAppStores } from './useAppStores';
import { useOfficeStores, useSyncStore } from './useOfficeStores';

const QUERY_NAME = 'contactRequests';

export interface ContactRequestActions {
  sendRequest: (uid: string, request: NewContactRequest) => Promise<void>;
  markRead: (ids: string[]) => Promise<void>;
  deleteRequest: (id: string) => Promise<void>;
}

/** Loads again after each sync, which the server starts for a new request. */
export function useContactRequests(): UseQueryResult<ContactRequest[]> {
  const { api } = useAppStores();
  const { uid } = useOfficeStores();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  return useQuery({
    queryKey: [QUERY_NAME, uid, lastSyncedAt],
    queryFn: () => profileApi.listContactRequests(api),
    placeholderData: keepPreviousData,
  });
}

export function useContactRequestActions(): ContactRequestActions {
  const { api, queryClient } = useAppStores();
  const reloadRequests = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
  return {
    sendRequest: (uid, request) => profileApi.sendContactRequest(api, uid, request),
    markRead: (ids) => profileApi.markContactRequestsRead(api, ids).then(reloadRequests),
    deleteRequest: (id) => profileApi.deleteContactRequest(api, id).then(reloadRequests),
  };
}
