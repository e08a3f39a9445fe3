import {
  invitationListSchema,
  memberSchema,
  MINUTE_MS,
  tokenResponseSchema,
  type Invitation,
  type Member,
  type NewInvitation,
  type OfficeTransfer,
  type Permissions,
  type TokenResponse,
} from '@dosseh/domain';
import { noContentSchema, type ApiClient } from './apiClient';

// The server deletes all of the office's rows before it answers.
const OFFICE_DELETION_TIMEOUT_MS = 3 * MINUTE_MS;

export function inviteMember(api: ApiClient, data: NewInvitation): Promise<Member> {
  return api.sendRequest(memberSchema, { method: 'post', url: '/members', data });
}

export function changePermissions(api: ApiClient, uid: string, data: Partial<Permissions>): Promise<Member> {
  return api.sendRequest(memberSchema, { method: 'patch', url: `/members/${uid}`, data });
}

export async function removeMember(api: ApiClient, uid: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'delete', url: `/members/${uid}` });
}

export async function listInvitations(api: ApiClient): Promise<Invitation[]> {
  return (await api.sendRequest(invitationListSchema, { url: '/invitations' })).items;
}

export function acceptInvitation(api: ApiClient, id: string): Promise<TokenResponse> {
  return api.sendRequest(tokenResponseSchema, { method: 'post', url: `/invitations/${id}/accept` });
}

export async function declineInvitation(api: ApiClient, id: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'delete', url: `/invitations/${id}` });
}

export async function renameOffice(api: ApiClient, name: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'patch', url: '/office', data: { name } });
}

export function transferOffice(api: ApiClient, data: OfficeTransfer): Promise<TokenResponse> {
  return api.sendRequest(tokenResponseSchema, { method: 'post', url: '/office/transfer', data });
}

export async function deleteOffice(api: ApiClient, password: string): Promise<void> {
  await api.sendRequest(noContentSchema, {
    method: 'delete',
    url: '/office',
    data: { password },
    timeout: OFFICE_DELETION_TIMEOUT_MS,
  });
}
