import { newOfficeSchema, tokenResponseSchema } from '@dosseh/domain';
import { ANY_USER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { createOffice } from './officeService';

export const OFFICE_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/offices',
    summary: 'Create an office with a trial subscription',
    guard: ANY_USER,
    body: newOfficeSchema,
    successStatus: 201,
    response: tokenResponseSchema,
    handle: (context, { caller, body }) => createOffice(context, caller, body.name),
  }),
];
