import { accountSchema, newAccountSchema, passwordChangeSchema, tokenResponseSchema } from '@dosseh/domain';
import { ANY_SESSION, ANY_USER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { changePassword, createAccount, getAccount } from './accountService';

export const ACCOUNT_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/account',
    summary: 'Complete sign-up and consent to the privacy terms',
    guard: ANY_SESSION,
    body: newAccountSchema,
    successStatus: 201,
    response: tokenResponseSchema,
    handle: (context, { caller, body }) => createAccount(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/account',
    summary: "Get the caller's account",
    guard: ANY_SESSION,
    successStatus: 200,
    response: accountSchema,
    handle: (context, { caller }) => getAccount(context, caller),
  }),
  defineRoute({
    method: 'put',
    path: '/account/password',
    summary: 'Change the password and end the other sessions',
    guard: ANY_USER,
    body: passwordChangeSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => changePassword(context, caller, body),
  }),
];
