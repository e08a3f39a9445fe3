import {
  canHaveProfile,
  idField,
  MIME_TYPES,
  ownProfileSchema,
  ProblemError,
  profileFieldsSchema,
  publicProfileSchema,
} from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER, type MemberCaller } from '../auth/guards';
import { receiveMultipart } from '../http/multipart';
import { ANYONE, defineRoute, type Guard, type Route } from '../http/route';
import { renderMissingProfilePage, renderProfilePage } from './profilePage';
import {
  findPublishedProfile,
  getOwnProfile,
  getPublishedProfile,
  readOwnPhoto,
  readPublicPhoto,
  savePhoto,
  saveProfile,
  setPhotoId,
  toPublicProfile,
} from './profileService';

const PHOTO_UPLOAD = { fieldsSchema: z.object({}), maxFileBytes: 1024 * 1024 };

/** A visitor's mistyped link gives 404, like any other missing profile. */
export const profileParamsSchema = z.object({ uid: idField.catch('') });

/** The lawyer whose uid is in the path. The office's owner has no say over a colleague's profile. */
const PROFILE_HOLDER_ONLY: Guard<MemberCaller> = {
  name: 'profile holder',
  authorize: async (context, request) => {
    const caller = await ANY_MEMBER.authorize(context, request);
    if (request.params.uid !== caller.member.uid) throw new ProblemError(403, 'forbidden');
    if (!canHaveProfile(caller.member.role)) throw new ProblemError(409, 'lawyer_required');
    return caller;
  },
};

const FOR_VISITOR = {
  method: 'get',
  guard: ANYONE,
  params: profileParamsSchema,
  successStatus: 200,
} as const;
const FOR_HOLDER = {
  guard: PROFILE_HOLDER_ONLY,
  params: profileParamsSchema,
  successStatus: 200,
  response: ownProfileSchema,
} as const;

export const PROFILE_ROUTES: Route[] = [
  defineRoute({
    ...FOR_VISITOR,
    path: '/profiles/:uid',
    summary: 'Get a public profile',
    response: publicProfileSchema,
    handle: async (context, { params }) =>
      toPublicProfile(context, await getPublishedProfile(context, params.uid)),
  }),
  defineRoute({
    ...FOR_VISITOR,
    path: '/profiles/:uid/photo',
    summary: "Get a public profile's photo",
    response: MIME_TYPES.jpeg,
    handle: async (context, { params, response }) => {
      const photo = await readPublicPhoto(context, params.uid);
      response.set('Cross-Origin-Resource-Policy', 'cross-origin').type(MIME_TYPES.jpeg).send(photo);
    },
  }),
  defineRoute({
    ...FOR_VISITOR,
    path: '/lawyers/:uid',
    summary: 'Get a public profile as a web page',
    response: 'text/html',
    handle: async (context, { params, response }) => {
      const profile = await findPublishedProfile(context, params.uid);
      if (profile === undefined) response.status(404).send(renderMissingProfilePage());
      else response.send(renderProfilePage(toPublicProfile(context, profile)));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/account/profile',
    summary: "Get the caller's profile, on or off",
    guard: ANY_MEMBER,
    successStatus: 200,
    response: ownProfileSchema,
    handle: (context, { caller }) => getOwnProfile(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/account/profile/photo',
    summary: "Get the photo of the caller's profile, on or off",
    guard: ANY_MEMBER,
    successStatus: 200,
    response: MIME_TYPES.jpeg,
    handle: async (context, { caller, response }) => {
      response.type(MIME_TYPES.jpeg).send(await readOwnPhoto(context, caller));
    },
  }),
  defineRoute({
    ...FOR_HOLDER,
    method: 'put',
    path: '/profiles/:uid',
    summary: "Replace the caller's profile",
    body: profileFieldsSchema,
    handle: (context, { caller, body }) => saveProfile(context, caller, body),
  }),
  defineRoute({
    ...FOR_HOLDER,
    method: 'put',
    path: '/profiles/:uid/photo',
    summary: "Replace the photo of the caller's profile with a JPEG",
    multipartBody: z.object({ file: z.file() }),
    handle: (context, { caller, request }) =>
      receiveMultipart(request, PHOTO_UPLOAD, ({ content }) => savePhoto(context, caller, content)),
  }),
  defineRoute({
    ...FOR_HOLDER,
    method: 'delete',
    path: '/profiles/:uid/photo',
    summary: "Delete the photo of the caller's profile",
    handle: (context, { caller }) => setPhotoId(context, caller, null),
  }),
];
