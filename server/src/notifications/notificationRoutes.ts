import { notificationListSchema, timestampField } from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { listNotifications, markNotificationsRead } from './notificationService';

export const NOTIFICATION_ROUTES: readonly Route[] = [
  defineRoute({
    method: 'put',
    path: '/notifications/device',
    summary: "Register the caller's device for push",
    guard: ANY_MEMBER,
    successStatus: 204,
    handle: ({ push }, { caller }) => push.register(caller.session.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's latest notifications",
    guard: ANY_MEMBER,
    successStatus: 200,
    response: notificationListSchema,
    handle: (context, { caller }) => listNotifications(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: "Mark the caller's notifications created at or before readThrough as read",
    guard: ANY_MEMBER,
    body: z.object({ readThrough: timestampField }),
    successStatus: 204,
    handle: (context, { caller, body }) => markNotificationsRead(context, caller, body.readThrough),
  }),
];
