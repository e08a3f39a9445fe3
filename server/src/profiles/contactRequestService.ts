import { DAY_MS, HOUR_MS, type ContactRequest, type NewContactRequest } from '@dosseh/domain';
import { createKeyedHash } from '../auth/secrets';
import type { ServerContext } from '../context';
import { createInboxWindow } from '../database/inboxRows';
import { consumeAttempt, type AttemptLimit } from '../limits/attemptService';
import { getPublishedProfile } from './profileService';

const NEWEST_REQUEST_COUNT = 500;

const RATE_LIMIT = { status: 429, code: 'rate_limited' } as const;
const ADDRESS_LIMIT: AttemptLimit = {
  ...RATE_LIMIT,
  name: 'contactAddress',
  maxAttemptCount: 20,
  durationMs: HOUR_MS,
};
const MOBILE_LIMIT: AttemptLimit = {
  ...RATE_LIMIT,
  name: 'contactMobile',
  maxAttemptCount: 3,
  durationMs: HOUR_MS,
};
const LAWYER_LIMIT: AttemptLimit = {
  ...RATE_LIMIT,
  name: 'contactLawyer',
  maxAttemptCount: 100,
  durationMs: DAY_MS,
};

export async function sendContactRequest(
  context: ServerContext,
  uid: string,
  request: NewContactRequest,
  ipAddress: string,
): Promise<void> {
  const { database, settings, clock, push } = context;
  const { officeId } = await getPublishedProfile(context, uid);
  await consumeAttempt(context, ADDRESS_LIMIT, createKeyedHash(settings.tokenSecret, `${uid}:${ipAddress}`));
  await consumeAttempt(
    context,
    MOBILE_LIMIT,
    createKeyedHash(settings.tokenSecret, `${uid}:${request.mobile}`),
  );
  await consumeAttempt(context, LAWYER_LIMIT, createKeyedHash(settings.tokenSecret, uid));
  const isNew = await database.contactRequests.insertRequest(uid, {
    ...request,
    createdAt: clock.getTime(),
    readAt: null,
  });
  if (isNew) await push.send([uid], { kind: 'contact_request', officeId, requestId: request.id });
}

export function listContactRequests(
  { database, clock }: ServerContext,
  uid: string,
): Promise<ContactRequest[]> {
  return database.contactRequests.listRequests(uid, createInboxWindow(NEWEST_REQUEST_COUNT, clock.getTime()));
}
