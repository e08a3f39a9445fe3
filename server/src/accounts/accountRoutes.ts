import {
  accountSchema,
  deviceSessionListSchema,
  nameSchema,
  newAccountSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  tokenResponseSchema,
} from '@dosseh/domain';
import { ANY_SESSION, ANY_USER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { idParamsSchema } from '../records/recordRoutes';
import { deleteAccount } from './accountDeletionService';
import { changePassword, createAccount, getAccount, renameAccount } from './accountService';
import { eraseDevice, listDevices } from './deviceService';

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
  defineRoute({
    method: 'patch',
    path: '/account',
    summary: "Change the caller's name",
    guard: ANY_USER,
    body: nameSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => renameAccount(context, caller, body.name),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: "Delete the caller's account",
    guard: ANY_USER,
    body: passwordConfirmationSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => deleteAccount(context, caller, body.password),
  }),
  defineRoute({
    method: 'get',
    path: '/account/sessions',
    summary: "List the devices that may hold the caller's local copy",
    guard: ANY_USER,
    successStatus: 200,
    response: deviceSessionListSchema,
    handle: async (context, { caller }) => ({ items: await listDevices(context, caller) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/sessions/:id',
    summary: "End a device's session and order it to erase its local copy",
    guard: ANY_USER,
    params: idParamsSchema,
    body: passwordConfirmationSchema,
    successStatus: 204,
    handle: (context, { caller, params, body }) => eraseDevice(context, caller, params.id, body.password),
  }),
];
