import { OperatorError } from '../command';
import type { Database } from '../database/database';

/** The operator's way to sign a user out everywhere. Each phone keeps its copy and its queue for the next sign-in. */
export async function endUserSessions({ users, sessions }: Database, mobile: string): Promise<void> {
  const user = await users.findByMobile(mobile);
  if (user === undefined) throw new OperatorError(`No user has the mobile number ${mobile}`);
  await sessions.revokeOtherSessions(user.uid, '', 'session_expired');
}
