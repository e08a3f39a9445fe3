import type { NewInvitation, OfficeTransfer, Permissions } from '@dosseh/domain';
import { renameAccount } from '../services/api/accountApi';
import * as officeApi from '../services/api/officeApi';
import { useAppStores } from './useAppStores';
import { useSyncStore } from './useOfficeStores';

export interface OfficeActions {
  inviteMember: (invitation: NewInvitation) => Promise<void>;
  changePermissions: (uid: string, changes: Partial<Permissions>) => Promise<void>;
  removeMember: (uid: string) => Promise<void>;
  renameOffice: (name: string) => Promise<void>;
  renameAccount: (name: string) => Promise<void>;
  transferOffice: (transfer: OfficeTransfer) => Promise<void>;
}

/** Returns the changes to the office's details. Each needs a connection, and resolves after the next pull. */
export function useOfficeActions(): OfficeActions {
  const { api } = useAppStores();
  const requestSync = useSyncStore((state) => state.requestSync);
  return {
    inviteMember: (invitation) => officeApi.inviteMember(api, invitation).then(requestSync),
    changePermissions: (uid, changes) => officeApi.changePermissions(api, uid, changes).then(requestSync),
    removeMember: (uid) => officeApi.removeMember(api, uid).then(requestSync),
    renameOffice: (name) => officeApi.renameOffice(api, name).then(requestSync),
    renameAccount: (name) => renameAccount(api, name).then(requestSync),
    transferOffice: async (transfer) => {
      // Queued changes go first, while the caller still has the owner's access.
      await requestSync();
      await officeApi.transferOffice(api, transfer);
      await requestSync();
    },
  };
}
