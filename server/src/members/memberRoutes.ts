import {
  idField,
  invitationListSchema,
  memberSchema,
  newInvitationSchema,
  permissionsSchema,
  tokenResponseSchema,
} from '@dosseh/domain';
import { z } from 'zod';
import { ANY_SESSION, ANY_USER, OWNER_ONLY } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../records/recordRoutes';
import { acceptInvitation, declineInvitation, inviteMember, listInvitations } from './invitationService';
import { changePermissions, removeMember } from './memberService';

const uidParamsSchema = z.object({ uid: idField });

export const MEMBER_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/members',
    summary: 'Invite a mobile number to the office',
    guard: OWNER_ONLY,
    body: newInvitationSchema,
    successStatus: 201,
    response: memberSchema,
    handle: (context, { caller, body }) => inviteMember(context, caller, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:uid',
    summary: 'Change the role or the flags of a member or an invitation',
    guard: OWNER_ONLY,
    params: uidParamsSchema,
    body: permissionsSchema.partial(),
    successStatus: 200,
    response: memberSchema,
    handle: (context, { caller, params, body }) => changePermissions(context, caller, params.uid, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:uid',
    summary: 'Remove a member or withdraw an invitation',
    guard: OWNER_ONLY,
    params: uidParamsSchema,
    successStatus: 204,
    handle: (context, { caller, params }) => removeMember(context, caller, params.uid),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    summary: "List the invitations to the caller's mobile number",
    guard: ANY_SESSION,
    successStatus: 200,
    response: invitationListSchema,
    handle: async (context, { caller }) => ({ items: await listInvitations(context, caller) }),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:id/accept',
    summary: "Join the invitation's office",
    guard: ANY_USER,
    params: idParamsSchema,
    successStatus: 200,
    response: tokenResponseSchema,
    handle: (context, { caller, params }) => acceptInvitation(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Decline an invitation',
    guard: ANY_USER,
    params: idParamsSchema,
    successStatus: 204,
    handle: (context, { caller, params }) => declineInvitation(context, caller, params.id),
  }),
];
