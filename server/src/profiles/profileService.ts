import {
  canHaveProfile,
  MIME_TYPES,
  ProblemError,
  publicProfileSchema,
  type OwnProfile,
  type ProfileFields,
  type PublicProfile,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { deleteScheduledFiles } from '../files/fileDeletion';
import { requireCleanFile } from '../files/malwareScan';
import { formatProfilePrefix } from '../gateways/fileStorage';
import { requireSubscription } from '../records/writeService';
import type { Profile } from './profileRepository';

const EMPTY_FIELDS = { enabled: false, bio: '', specialties: [], courts: [], photoId: null };

function toOwnProfile(
  { settings }: ServerContext,
  { photoId, officeId, role, ...profile }: Profile,
): OwnProfile {
  const publicUrl = settings.publicUrl.replace(/\/$/, '');
  return {
    ...profile,
    // `photoId` gives a new photo a new URL, past the image caches of phones.
    photoUrl: photoId && `${publicUrl}/profiles/${profile.uid}/photo?version=${photoId}`,
    pageUrl: `${publicUrl}/lawyers/${profile.uid}`,
  };
}

/** A profile is also off while its user is not a lawyer in an office, who could then not turn it off. */
export async function findPublishedProfile(
  { database }: ServerContext,
  uid: string,
): Promise<Profile | undefined> {
  const profile = await database.profiles.findProfile(uid);
  return profile?.enabled && canHaveProfile(profile.role) ? profile : undefined;
}

export async function getPublishedProfile(context: ServerContext, uid: string): Promise<Profile> {
  const profile = await findPublishedProfile(context, uid);
  if (profile === undefined) throw new ProblemError(404, 'profile_not_found');
  return profile;
}

export function toPublicProfile(context: ServerContext, profile: Profile): PublicProfile {
  return publicProfileSchema.parse(toOwnProfile(context, profile));
}

async function loadProfile(
  { database }: ServerContext,
  { office: { officeId }, member: { uid, name, role } }: Membership,
): Promise<Profile> {
  return (
    (await database.profiles.findProfile(uid)) ?? { ...EMPTY_FIELDS, uid, officeId, role, displayName: name }
  );
}

export async function getOwnProfile(context: ServerContext, membership: Membership): Promise<OwnProfile> {
  return toOwnProfile(context, await loadProfile(context, membership));
}

/** A profile can be turned off after the subscription has expired. */
export async function saveProfile(
  context: ServerContext,
  membership: Membership,
  fields: ProfileFields,
): Promise<OwnProfile> {
  if (fields.enabled) requireSubscription({ office: membership.office, now: context.clock.getTime() });
  await context.database.profiles.saveFields(membership.member.uid, fields);
  return getOwnProfile(context, membership);
}

export async function setPhotoId(
  context: ServerContext,
  membership: Membership,
  photoId: string | null,
): Promise<OwnProfile> {
  const { uid, officeId, role, photoId: previousPhotoId, ...fields } = await loadProfile(context, membership);
  const obsoleteKeys = previousPhotoId === null ? [] : [formatProfilePrefix(uid) + previousPhotoId];
  await context.database.runTransaction(async ({ profiles, files }) => {
    await profiles.savePhotoId(uid, photoId, fields);
    await files.scheduleDeletions(obsoleteKeys, context.clock.getTime());
  });
  await deleteScheduledFiles(context, obsoleteKeys);
  return getOwnProfile(context, membership);
}

export async function savePhoto(
  context: ServerContext,
  membership: Membership,
  content: AsyncIterable<Uint8Array>,
): Promise<OwnProfile> {
  const { fileStorage, clock } = context;
  requireSubscription({ office: membership.office, now: clock.getTime() });
  const photoId = randomUUID();
  const key = formatProfilePrefix(membership.member.uid) + photoId;
  await fileStorage.writeFile(key, content);
  try {
    if ((await fileStorage.detectMimeType(key)) !== MIME_TYPES.jpeg)
      throw new ProblemError(422, 'photo_not_jpeg');
    await requireCleanFile(context, key);
  } catch (error) {
    await fileStorage.deleteFile(key);
    throw error;
  }
  return setPhotoId(context, membership, photoId);
}

async function readPhoto({ fileStorage }: ServerContext, profile: Profile | undefined): Promise<Buffer> {
  if (!profile?.photoId) throw new ProblemError(404, 'profile_not_found');
  return buffer(await fileStorage.readFile(formatProfilePrefix(profile.uid) + profile.photoId));
}

export async function readPublicPhoto(context: ServerContext, uid: string): Promise<Buffer> {
  return readPhoto(context, await findPublishedProfile(context, uid));
}

export async function readOwnPhoto(context: ServerContext, membership: Membership): Promise<Buffer> {
  return readPhoto(context, await loadProfile(context, membership));
}
