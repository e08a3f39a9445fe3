import {
  contactRequestListSchema,
  createdIdSchema,
  MAX_READ_MARK_COUNT,
  MIME_TYPES,
  ownProfileSchema,
  ProblemError,
  publicProfileSchema,
  type ContactRequest,
  type NewContactRequest,
  type OwnProfile,
  type ProfileFields,
  type PublicProfile,
} from '@dosseh/domain';
import { noContentSchema, type ApiClient } from './apiClient';
import { downloadFile, uploadFile, type TransferContext } from './fileApi';

/** Resolves with null when the profile is off or does not exist. */
export async function findPublicProfile(api: ApiClient, uid: string): Promise<PublicProfile | null> {
  try {
    return await api.sendRequest(publicProfileSchema, { url: `/profiles/${uid}` });
  } catch (error) {
    if (error instanceof ProblemError && error.problem.status === 404) return null;
    throw error;
  }
}

export function getOwnProfile(api: ApiClient): Promise<OwnProfile> {
  return api.sendRequest(ownProfileSchema, { url: '/account/profile' });
}

export function saveProfile(api: ApiClient, uid: string, data: ProfileFields): Promise<OwnProfile> {
  return api.sendRequest(ownProfileSchema, { method: 'put', url: `/profiles/${uid}`, data });
}

/** Resolves with a data URI, because the photo of a profile that is off has no public URL. */
export async function getOwnPhoto(context: TransferContext): Promise<string> {
  const { temporaryFiles } = context.services;
  const uri = await downloadFile(context, { path: '/account/profile/photo', fileName: 'profilePhoto' });
  try {
    return `data:${MIME_TYPES.jpeg};base64,${await temporaryFiles.readBase64(uri)}`;
  } finally {
    temporaryFiles.deleteFile(uri);
  }
}

export function uploadPhoto(context: TransferContext, uid: string, uri: string): Promise<OwnProfile> {
  return uploadFile(context, ownProfileSchema, { method: 'PUT', path: `/profiles/${uid}/photo`, uri });
}

export function deletePhoto(api: ApiClient, uid: string): Promise<OwnProfile> {
  return api.sendRequest(ownProfileSchema, { method: 'delete', url: `/profiles/${uid}/photo` });
}

export async function sendContactRequest(
  api: ApiClient,
  uid: string,
  data: NewContactRequest,
): Promise<void> {
  await api.sendRequest(createdIdSchema, { method: 'post', url: `/profiles/${uid}/contact-requests`, data });
}

export async function listContactRequests(api: ApiClient): Promise<ContactRequest[]> {
  return (await api.sendRequest(contactRequestListSchema, { url: '/contact-requests' })).items;
}

export async function markContactRequestsRead(api: ApiClient, ids: string[]): Promise<void> {
  for (let index = 0; index < ids.length; index += MAX_READ_MARK_COUNT) {
    const data = { ids: ids.slice(index, index + MAX_READ_MARK_COUNT) };
    await api.sendRequest(noContentSchema, { method: 'post', url: '/contact-requests/read', data });
  }
}

export async function deleteContactRequest(api: ApiClient, id: string): Promise<void> {
  await api.sendRequest(noContentSchema, { method: 'delete', url: `/contact-requests/${id}` });
}
