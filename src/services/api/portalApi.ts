import {
  accessCodeResponseSchema,
  createdIdSchema,
  portalSignInResponseSchema,
  portalSnapshotSchema,
  type ClientMessage,
  type PortalSignIn,
  type PortalSignInResponse,
  type PortalSnapshot,
} from '@dosseh/domain';
import { noContentSchema, type ApiClient } from './apiClient';

export async function issueAccessCode(api: ApiClient, clientId: string): Promise<string> {
  const config = { method: 'post', url: `/clients/${clientId}/portal-code` };
  return (await api.sendRequest(accessCodeResponseSchema, config)).accessCode;
}

export async function revokeAccessCode(api: ApiClient, clientId: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'delete', url: `/clients/${clientId}/portal-code` });
}

export function getPortalPreview(api: ApiClient, clientId: string): Promise<PortalSnapshot> {
  return api.sendRequest(portalSnapshotSchema, { url: `/clients/${clientId}/portal-preview` });
}

export function signInToPortal(api: ApiClient, data: PortalSignIn): Promise<PortalSignInResponse> {
  return api.sendRequest(portalSignInResponseSchema, { method: 'post', url: '/auth/portal', data });
}

export function getPortalSnapshot(api: ApiClient, signal: AbortSignal): Promise<PortalSnapshot> {
  return api.sendRequest(portalSnapshotSchema, { url: '/portal/snapshot', signal });
}

export async function sendClientMessage(
  api: ApiClient,
  data: ClientMessage,
  signal: AbortSignal,
): Promise<void> {
  await api.sendRequest(createdIdSchema, { method: 'post', url: '/portal/messages', data, signal });
}

export async function sendReadMarks(api: ApiClient, ids: string[], signal: AbortSignal): Promise<void> {
  await api.sendRequest(noContentSchema, {
    method: 'post',
    url: '/portal/messages/read',
    data: { ids },
    signal,
  });
}
