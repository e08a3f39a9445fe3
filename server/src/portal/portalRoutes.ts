import {
  accessCodeResponseSchema,
  clientMessageSchema,
  createdIdSchema,
  portalSignInResponseSchema,
  portalSignInSchema,
  portalSnapshotSchema,
  readMarksSchema,
} from '@dosseh/domain';
import { ANY_MEMBER, ANYONE_RATE_LIMITED, OWNER_ONLY } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { markMessagesRead, sendClientMessage } from '../messages/clientMessageService';
import { idParamsSchema } from '../records/recordRoutes';
import { issueAccessCode, revokeAccessCode } from './accessCodeService';
import { CLIENT_ONLY } from './portalGuards';
import { signInToPortal } from './portalSessionService';
import { getSnapshot, previewSnapshot } from './snapshotService';

const ACCESS_CODE = { path: '/clients/:id/portal-code', guard: OWNER_ONLY, params: idParamsSchema };

export const PORTAL_ROUTES: Route[] = [
  defineRoute({
    ...ACCESS_CODE,
    method: 'post',
    summary: "Issue a client's access code, which ends the previous one",
    successStatus: 201,
    response: accessCodeResponseSchema,
    handle: async (context, { caller, params }) => ({
      accessCode: await issueAccessCode(context, caller, params.id),
    }),
  }),
  defineRoute({
    ...ACCESS_CODE,
    method: 'delete',
    summary: "Revoke a client's access code",
    successStatus: 204,
    handle: (context, { caller, params }) => revokeAccessCode(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clients/:id/portal-preview',
    summary: "Get what a client sees, within the caller's own access",
    guard: ANY_MEMBER,
    params: idParamsSchema,
    successStatus: 200,
    response: portalSnapshotSchema,
    handle: (context, { caller, params }) => previewSnapshot(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/portal',
    summary: 'Sign in as a client',
    guard: ANYONE_RATE_LIMITED,
    body: portalSignInSchema,
    successStatus: 200,
    response: portalSignInResponseSchema,
    handle: (context, { body }) => signInToPortal(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/portal/snapshot',
    summary: 'Get all that the client may see',
    guard: CLIENT_ONLY,
    successStatus: 200,
    response: portalSnapshotSchema,
    handle: (context, { caller }) => getSnapshot(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/portal/messages',
    summary: 'Send a message to the office',
    guard: CLIENT_ONLY,
    body: clientMessageSchema,
    successStatus: 201,
    response: createdIdSchema,
    handle: async (context, { caller, body }) => {
      await sendClientMessage(context, caller, body);
      return { id: body.id };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/portal/messages/read',
    summary: "Mark the office's messages as read",
    guard: CLIENT_ONLY,
    body: readMarksSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => markMessagesRead(context, caller, body.ids),
  }),
];
