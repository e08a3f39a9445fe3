import {
  codeDeliverySchema,
  codeReceiptSchema,
  codeRequestSchema,
  codeSignInResponseSchema,
  codeVerificationSchema,
  idField,
  passwordSignInSchema,
  tokenResponseSchema,
} from '@dosseh/domain';
import { z } from 'zod';
import { ANYONE, defineRoute, type Route } from '../http/route';
import { SESSION_OR_CLIENT } from '../portal/portalGuards';
import { endPortalSession } from '../portal/portalSessionService';
import { ANYONE_RATE_LIMITED } from './guards';
import { signInWithPassword } from './passwordService';
import { endSession } from './sessionService';
import { hasDeliveryFailed, requestCode, signInWithCode } from './verificationCodeService';

export const AUTH_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/code/request',
    summary: 'Send a verification code by WhatsApp',
    guard: ANYONE_RATE_LIMITED,
    body: codeRequestSchema,
    successStatus: 200,
    response: codeReceiptSchema,
    handle: (context, { body }) => requestCode(context, body.mobile),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/code/delivery/:requestId',
    summary: 'Check whether WhatsApp reported the code as undelivered',
    guard: ANYONE,
    params: z.object({ requestId: idField }),
    successStatus: 200,
    response: codeDeliverySchema,
    handle: async (context, { params }) => ({
      hasFailed: await hasDeliveryFailed(context, params.requestId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with a verification code',
    guard: ANYONE_RATE_LIMITED,
    body: codeVerificationSchema,
    successStatus: 200,
    response: codeSignInResponseSchema,
    handle: (context, { body }) => signInWithCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    summary: 'Sign in with a password',
    guard: ANYONE_RATE_LIMITED,
    body: passwordSignInSchema,
    successStatus: 200,
    response: tokenResponseSchema,
    handle: (context, { body }) => signInWithPassword(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: "End the caller's session",
    guard: SESSION_OR_CLIENT,
    successStatus: 204,
    handle: (context, { caller }) =>
      'clientId' in caller ? endPortalSession(context, caller.id) : endSession(context, caller.session.id),
  }),
];
