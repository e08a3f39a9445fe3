import {
  assistantReplySchema,
  documentContentSchema,
  MAX_ASSISTANT_TIMEOUT_SECONDS,
  MINUTE_MS,
  ProblemError,
  SECOND_MS,
  type AssistantReply,
  type AssistantRequest,
  type DocumentContent,
} from '@dosseh/domain';
import { ConnectionError, type ApiClient } from './apiClient';

/** The extra minute covers rendering page images. */
const RUN_TIMEOUT_MS = MAX_ASSISTANT_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS;

/** A 5xx is handled like a connection error: the user keeps the prompt and retries. */
function rethrowFailure(error: unknown): never {
  const isServerFailure = error instanceof ProblemError && error.problem.status >= 500;
  throw isServerFailure ? new ConnectionError(error.message) : error;
}

export function runAssistant(api: ApiClient, data: AssistantRequest): Promise<AssistantReply> {
  return api
    .sendRequest(assistantReplySchema, {
      method: 'post',
      url: '/assistant/run',
      data,
      timeout: RUN_TIMEOUT_MS,
    })
    .catch(rethrowFailure);
}

export function getDocumentContent(api: ApiClient, documentId: string): Promise<DocumentContent> {
  return api
    .sendRequest(documentContentSchema, { url: `/assistant/documents/${documentId}` })
    .catch(rethrowFailure);
}
