import type { PortalSignIn, PortalSnapshot } from '@dosseh/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as portalApi from '../services/api/portalApi';
import { useAppStores } from './useAppStores';
import { useSyncStore } from './useOfficeStores';

export function usePortalSignIn(): (signIn: PortalSignIn) => Promise<void> {
  const { api, sessionStore } = useAppStores();
  return async (signIn) =>
    sessionStore.getState().openPortalSession(await portalApi.signInToPortal(api, signIn));
}

export function useAccessCode(clientId: string): {
  issueCode: () => Promise<string>;
  revokeCode: () => Promise<void>;
} {
  const { api } = useAppStores();
  const requestSync = useSyncStore((state) => state.requestSync);
  return {
    issueCode: async () => {
      // A queued change of the client's mobile number would otherwise revoke the new code.
      await requestSync();
      const accessCode = await portalApi.issueAccessCode(api, clientId);
      void requestSync();
      return accessCode;
    },
    revokeCode: async () => {
      await portalApi.revokeAccessCode(api, clientId);
      await requestSync();
    },
  };
}

/** Pushes the queued changes first, so that the preview includes them. */
export function usePortalPreview(clientId: string): UseQueryResult<PortalSnapshot> {
  const { api } = useAppStores();
  const requestSync = useSyncStore((state) => state.requestSync);
  return useQuery({
    queryKey: ['portalPreview', clientId],
    queryFn: async () => {
      await requestSync();
      return portalApi.getPortalPreview(api, clientId);
    },
  });
}
