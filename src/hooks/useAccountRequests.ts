import { SECOND_MS, type DeviceSession, type Invitation, type PasswordChange } from '@dosseh/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changePassword, eraseDevice, listDevices } from '../services/api/accountApi';
import { declineInvitation, listInvitations } from '../services/api/officeApi';
import { useAppStores } from './useAppStores';

// A user without an office has no socket, and may be waiting for the owner to send the invitation.
const INVITATION_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const { api } = useAppStores();
  return (change) => changePassword(api, change);
}

export function useDevices(): {
  query: UseQueryResult<DeviceSession[]>;
  eraseDevice: (sessionId: string, password: string) => Promise<void>;
} {
  const { api } = useAppStores();
  const query = useQuery({ queryKey: ['devices'], queryFn: () => listDevices(api) });
  return {
    query,
    eraseDevice: async (sessionId, password) => {
      await eraseDevice(api, sessionId, password);
      await query.refetch();
    },
  };
}

export function useInvitations(): {
  query: UseQueryResult<Invitation[]>;
  declineInvitation: (id: string) => Promise<void>;
} {
  const { api } = useAppStores();
  const query = useQuery({
    queryKey: ['invitations'],
    queryFn: () => listInvitations(api),
    refetchInterval: INVITATION_POLL_INTERVAL_MS,
  });
  return {
    query,
    declineInvitation: async (id) => {
      await declineInvitation(api, id);
      await query.refetch();
    },
  };
}
