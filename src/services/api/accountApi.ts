import {
  accountSchema,
  codeDeliverySchema,
  codeReceiptSchema,
  codeSignInResponseSchema,
  deviceSessionListSchema,
  tokenResponseSchema,
  type Account,
  type CodeReceipt,
  type CodeSignInResponse,
  type CodeVerification,
  type DeviceSession,
  type NewAccount,
  type PasswordChange,
  type PasswordSignIn,
  type TokenResponse,
} from '@dosseh/domain';
import { noContentSchema, type ApiClient } from './apiClient';

export function requestCode(api: ApiClient, mobile: string): Promise<CodeReceipt> {
  return api.sendRequest(codeReceiptSchema, { method: 'post', url: '/auth/code/request', data: { mobile } });
}

export async function hasCodeDeliveryFailed(api: ApiClient, requestId: string): Promise<boolean> {
  return (await api.sendRequest(codeDeliverySchema, { url: `/auth/code/delivery/${requestId}` })).hasFailed;
}

export function signInWithCode(api: ApiClient, data: CodeVerification): Promise<CodeSignInResponse> {
  return api.sendRequest(codeSignInResponseSchema, { method: 'post', url: '/auth/code/verify', data });
}

export function signInWithPassword(api: ApiClient, data: PasswordSignIn): Promise<TokenResponse> {
  return api.sendRequest(tokenResponseSchema, { method: 'post', url: '/auth/password', data });
}

export async function endSession(api: ApiClient): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'post', url: '/auth/logout' });
}

export function getAccount(api: ApiClient): Promise<Account> {
  return api.sendRequest(accountSchema, { url: '/account' });
}

export function createAccount(api: ApiClient, data: NewAccount): Promise<TokenResponse> {
  return api.sendRequest(tokenResponseSchema, { method: 'post', url: '/account', data });
}

export async function changePassword(api: ApiClient, data: PasswordChange): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'put', url: '/account/password', data });
}

export function createOffice(api: ApiClient, name: string): Promise<TokenResponse> {
  return api.sendRequest(tokenResponseSchema, { method: 'post', url: '/offices', data: { name } });
}

export async function renameAccount(api: ApiClient, name: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'patch', url: '/account', data: { name } });
}

export async function deleteAccount(api: ApiClient, password: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'delete', url: '/account', data: { password } });
}

export async function listDevices(api: ApiClient): Promise<DeviceSession[]> {
  return (await api.sendRequest(deviceSessionListSchema, { url: '/account/sessions' })).items;
}

export async function eraseDevice(api: ApiClient, sessionId: string, password: string): Promise<void> {
  await api.sendRequest(noContentSchema, {
    method: 'delete',
    url: `/account/sessions/${sessionId}`,
    data: { password },
  });
}
