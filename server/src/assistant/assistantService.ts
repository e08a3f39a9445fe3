import {
  addCalendarDays,
  fromCairoTime,
  ProblemError,
  toCairoDate,
  type AssistantReply,
  type AssistantRequest,
  type DocumentContent,
} from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Membership } from '../auth/sessionRepository';
import type { ServerContext } from '../context';
import { LanguageModelError, type FailureReason } from '../gateways/languageModelGateway';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../limits/attemptService';
import { getVisibleRecord } from '../records/readService';
import { requireSubscription } from '../records/writeService';
import {
  checkInputLength,
  readDocumentContent,
  renderPageImages,
  type DocumentFile,
} from './documentContent';
import { TASK_INSTRUCTIONS } from './instructions';

// The provider's own status is never relayed: its 401 would sign the user out.
const FAILURE_PROBLEMS: Record<FailureReason, [status: number, code: string]> = {
  input_too_long: [413, 'assistant_input_too_long'],
  refused: [422, 'assistant_refused'],
  unavailable: [502, 'assistant_unavailable'],
};

/** The quota ends at the next midnight in Cairo. */
function createDailyQuota({ settings, clock }: ServerContext): AttemptLimit {
  const now = clock.getTime();
  return {
    name: 'assistant',
    maxAttemptCount: settings.assistantDailyQuota,
    durationMs: fromCairoTime(addCalendarDays(toCairoDate(now), 1), '00:00') - now,
    status: 429,
    code: 'assistant_quota_reached',
  };
}

async function readDocumentFile(
  context: ServerContext,
  caller: Membership,
  documentId: string,
): Promise<DocumentFile> {
  const { mime, storagePath } = await getVisibleRecord(context, caller, 'documents', documentId);
  return { mime, bytes: await buffer(await context.fileStorage.readFile(storagePath)) };
}

/** Calls no provider, so that the user can see and mask the text first. */
export async function getDocumentContent(
  context: ServerContext,
  caller: Membership,
  documentId: string,
): Promise<DocumentContent> {
  return readDocumentContent(await readDocumentFile(context, caller, documentId));
}

async function requestReply(
  context: ServerContext,
  caller: Membership,
  { task, text, pagesDocumentId }: AssistantRequest,
): Promise<AssistantReply> {
  const imageUrls =
    pagesDocumentId === undefined
      ? []
      : await renderPageImages(await readDocumentFile(context, caller, pagesDocumentId));
  try {
    return await context.languageModel.createCompletion({
      instructions: TASK_INSTRUCTIONS[task],
      text,
      imageUrls,
    });
  } catch (error) {
    if (!(error instanceof LanguageModelError)) throw error;
    context.logger.error({ err: error }, 'Language model request failed');
    throw new ProblemError(...FAILURE_PROBLEMS[error.reason]);
  }
}

/** A run that fails does not count against the office's quota. */
export async function runAssistant(
  context: ServerContext,
  caller: Membership,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const { officeId } = caller.office;
  const createdAt = context.clock.getTime();
  requireSubscription({ office: caller.office, now: createdAt });
  checkInputLength(request.text);

  const quota = createDailyQuota(context);
  await consumeAttempt(context, quota, officeId);
  const reply = await requestReply(context, caller, request).catch(async (error: unknown) => {
    await refundAttempt(context, quota, officeId);
    throw error;
  });
  await context.database.assistantRuns.insertRun({
    officeId,
    id: randomUUID(),
    uid: caller.member.uid,
    task: request.task,
    inputChars: request.text.length,
    createdAt,
  });
  return reply;
}
