import {
  contactRequestListSchema,
  createdIdSchema,
  newContactRequestSchema,
  readMarksSchema,
} from '@dosseh/domain';
import { ANY_MEMBER, ANYONE_RATE_LIMITED } from '../auth/guards';
import { getAddressKey } from '../http/ipAddress';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../records/recordRoutes';
import { listContactRequests, sendContactRequest } from './contactRequestService';
import { profileParamsSchema } from './profileRoutes';

export const CONTACT_REQUEST_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/profiles/:uid/contact-requests',
    summary: 'Ask the lawyer of a public profile to make contact',
    guard: ANYONE_RATE_LIMITED,
    params: profileParamsSchema,
    body: newContactRequestSchema,
    successStatus: 201,
    response: createdIdSchema,
    handle: async (context, { params, body, request }) => {
      await sendContactRequest(context, params.uid, body, getAddressKey(request));
      return { id: body.id };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/contact-requests',
    summary: "List the caller's contact requests",
    guard: ANY_MEMBER,
    successStatus: 200,
    response: contactRequestListSchema,
    handle: async (context, { caller }) => ({ items: await listContactRequests(context, caller.member.uid) }),
  }),
  defineRoute({
    method: 'post',
    path: '/contact-requests/read',
    summary: 'Mark contact requests as read',
    guard: ANY_MEMBER,
    body: readMarksSchema,
    successStatus: 204,
    handle: ({ database, clock }, { caller, body }) =>
      database.contactRequests.markRead(caller.member.uid, body.ids, clock.getTime()),
  }),
  defineRoute({
    method: 'delete',
    path: '/contact-requests/:id',
    summary: 'Delete a contact request',
    guard: ANY_MEMBER,
    params: idParamsSchema,
    successStatus: 204,
    handle: ({ database }, { caller, params }) =>
      database.contactRequests.deleteRequest(caller.member.uid, params.id),
  }),
];
