import { assistantReplySchema, assistantRequestSchema, documentContentSchema, idField } from '@dosseh/domain';
import { z } from 'zod';
import { ANY_MEMBER } from '../auth/guards';
import { defineRoute, type Route } from '../http/route';
import { limitHeavyRequests } from '../limits/heavyRequests';
import { getDocumentContent, runAssistant } from './assistantService';

export const ASSISTANT_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/assistant/run',
    summary: 'Draft or summarize with the language model',
    guard: ANY_MEMBER,
    body: assistantRequestSchema,
    successStatus: 200,
    response: assistantReplySchema,
    handle: (context, { caller, body }) => runAssistant(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/assistant/documents/:id',
    summary: "Get a document's text, or its page count when it can be sent only as images",
    guard: limitHeavyRequests(ANY_MEMBER),
    params: z.object({ id: idField }),
    successStatus: 200,
    response: documentContentSchema,
    handle: (context, { caller, params }) => getDocumentContent(context, caller, params.id),
  }),
];
