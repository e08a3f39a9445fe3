import { isErasureCode, ProblemError, type DeviceSession } from '@dosseh/domain';
import type { UserCaller } from '../auth/guards';
import { confirmPassword } from '../auth/passwordService';
import type { Session } from '../auth/sessionRepository';
import { getEndCode } from '../auth/sessionService';
import type { ServerContext } from '../context';

/** Includes the sessions that expired or that a password change ended, because their devices keep a copy. */
export async function listDevices(
  { database, clock }: ServerContext,
  caller: UserCaller,
): Promise<DeviceSession[]> {
  function getStatus(session: Session): DeviceSession['status'] {
    if (session.id === caller.session.id) return 'current';
    return getEndCode(session, clock.getTime()) === null ? 'signedIn' : 'signedOut';
  }

  return (await database.sessions.listSessions(caller.uid))
    .filter((session) => !isErasureCode(session.revocationCode))
    .map((session) => {
      const { id, deviceName, createdAt, lastUsedAt } = session;
      return { id, deviceName, createdAt, lastUsedAt, status: getStatus(session) };
    });
}

/** Requires `password`, so that the holder of a lost phone cannot erase the user's other devices. */
export async function eraseDevice(
  context: ServerContext,
  caller: UserCaller,
  sessionId: string,
  password: string,
): Promise<void> {
  await confirmPassword(context, caller, password);
  const { sessions } = context.database;
  const isOwnSession = (await sessions.listSessions(caller.uid)).some(({ id }) => id === sessionId);
  if (!isOwnSession) throw new ProblemError(404, 'device_not_found');
  await sessions.orderErasure(sessionId, 'device_erased');
  context.liveUpdates.disconnectSession(sessionId);
}
