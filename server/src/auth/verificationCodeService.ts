import {
  HOUR_MS,
  MINUTE_MS,
  ProblemError,
  SECOND_MS,
  VERIFICATION_CODE_LENGTH,
  type CodeReceipt,
  type CodeSignInResponse,
  type CodeVerification,
} from '@dosseh/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../limits/attemptService';
import { areSecretsEqual, createKeyedHash } from './secrets';
import { startSession } from './sessionService';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const RESENDS_PER_HOUR = 3;

const SEND_LIMIT: AttemptLimit = {
  name: 'codeSend',
  maxAttemptCount: 1 + RESENDS_PER_HOUR,
  durationMs: HOUR_MS,
  status: 429,
  code: 'resend_limit_reached',
};

const GUESS_LIMIT: AttemptLimit = {
  name: 'codeGuess',
  maxAttemptCount: 5,
  durationMs: CODE_LIFETIME_MS,
  status: 429,
  code: 'code_attempts_exhausted',
};

function hashCode({ settings }: ServerContext, mobile: string, code: string): string {
  return createKeyedHash(settings.tokenSecret, `verificationCode:${mobile}:${code}`);
}

async function deliverCode(context: ServerContext, mobile: string, code: string): Promise<string> {
  try {
    return await context.whatsApp.sendCode(mobile, code);
  } catch (error) {
    context.logger.error({ err: error }, 'WhatsApp did not accept a verification code');
    await refundAttempt(context, SEND_LIMIT, mobile);
    throw new ProblemError(502, 'code_not_sent');
  }
}

export async function requestCode(context: ServerContext, mobile: string): Promise<CodeReceipt> {
  const remainingResendCount = await consumeAttempt(context, SEND_LIMIT, mobile);
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
  const messageId = await deliverCode(context, mobile, code);

  const id = randomUUID();
  const expiresAt = context.clock.getTime() + CODE_LIFETIME_MS;
  const codeHash = hashCode(context, mobile, code);
  await context.database.verificationCodes.replaceCode({
    id,
    mobile,
    codeHash,
    messageId,
    status: 'pending',
    expiresAt,
  });
  return { requestId: id, expiresAt, validForSeconds: CODE_LIFETIME_MS / SECOND_MS, remainingResendCount };
}

export async function signInWithCode(
  context: ServerContext,
  { mobile, code, deviceName }: CodeVerification,
): Promise<CodeSignInResponse> {
  const { verificationCodes, users } = context.database;
  const storedCode = await verificationCodes.findCode('mobile', mobile);
  if (storedCode?.status !== 'pending' || storedCode.expiresAt <= context.clock.getTime()) {
    throw new ProblemError(401, 'code_expired');
  }
  await consumeAttempt(context, GUESS_LIMIT, storedCode.id);
  if (!areSecretsEqual(storedCode.codeHash, hashCode(context, mobile, code)))
    throw new ProblemError(401, 'code_invalid');
  if (!(await verificationCodes.closeCode(storedCode, 'used'))) throw new ProblemError(401, 'code_expired');

  const user = await users.findByMobile(mobile);
  const { token } = await startSession(context, {
    mobile,
    uid: user?.uid ?? null,
    signInMethod: 'code',
    deviceName,
  });
  return { token, isNewUser: user === undefined };
}

export async function recordFailedDelivery(context: ServerContext, messageId: string): Promise<void> {
  const { verificationCodes } = context.database;
  const storedCode = await verificationCodes.findCode('messageId', messageId);
  if (storedCode !== undefined && (await verificationCodes.closeCode(storedCode, 'undelivered'))) {
    await refundAttempt(context, SEND_LIMIT, storedCode.mobile);
  }
}

export async function hasDeliveryFailed({ database }: ServerContext, requestId: string): Promise<boolean> {
  return (await database.verificationCodes.findCode('id', requestId))?.status === 'undelivered';
}
