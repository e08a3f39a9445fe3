import { addCalendarDays, ProblemError, toCairoDate, type TokenResponse } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';
import type { UserCaller } from '../auth/guards';
import { issueToken } from '../auth/sessionService';
import type { ServerContext } from '../context';

/** Creates an office with a trial subscription, owned by the caller. */
export async function createOffice(
  context: ServerContext,
  { session, uid }: UserCaller,
  name: string,
): Promise<TokenResponse> {
  const officeId = randomUUID();
  const createdAt = context.clock.getTime();
  const subscriptionUntil = addCalendarDays(toCairoDate(createdAt), context.settings.trialDays);

  await context.database.runTransaction(async ({ offices, users, members }) => {
    const user = await users.findByMobile(session.mobile);
    if (user === undefined) throw new ProblemError(401, 'session_invalid');
    await offices.saveOffice({
      officeId,
      name,
      subscriptionUntil,
      createdAt,
      epoch: randomUUID(),
      version: 1,
      detailsVersion: 1,
    });
    if (!(await users.joinOffice(uid, officeId))) throw new ProblemError(409, 'already_in_office');
    await members.saveMember(officeId, {
      uid,
      name: user.name,
      mobile: user.mobile,
      role: 'owner',
      canSeeFees: true,
      canSeeNotes: true,
      status: 'active',
      createdAt,
    });
  });
  return issueToken(context, session.id);
}
