import {
  nameSchema,
  officeTransferSchema,
  passwordConfirmationSchema,
  tokenResponseSchema,
} from '@dosseh/domain';
import { ANY_USER, OWNER_ONLY } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { createOffice, deleteOffice, renameOffice, transferOffice } from './officeService';

export const OFFICE_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/offices',
    summary: 'Create an office with a trial subscription',
    guard: ANY_USER,
    body: nameSchema,
    successStatus: 201,
    response: tokenResponseSchema,
    handle: (context, { caller, body }) => createOffice(context, caller, body.name),
  }),
  defineRoute({
    method: 'patch',
    path: '/office',
    summary: 'Rename the office',
    guard: OWNER_ONLY,
    body: nameSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => renameOffice(context, caller, body.name),
  }),
  defineRoute({
    method: 'post',
    path: '/office/transfer',
    summary: 'Make another member the owner',
    guard: OWNER_ONLY,
    body: officeTransferSchema,
    successStatus: 200,
    response: tokenResponseSchema,
    handle: (context, { caller, body }) => transferOffice(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/office',
    summary: 'Delete the office with its records and files',
    guard: OWNER_ONLY,
    body: passwordConfirmationSchema,
    successStatus: 204,
    handle: (context, { caller, body }) => deleteOffice(context, caller, body.password),
  }),
];
