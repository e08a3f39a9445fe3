import { ANY_MEMBER, ANY_SESSION, setLoggedCaller } from '../auth/guards';
import { getBearerToken } from '../auth/tokens';
import type { Guard } from '../http/route';
import type { PortalSession } from './portalAccessRepository';
import { authenticatePortalToken, isPortalToken } from './portalSessionService';

/** Portal sessions have a table of their own, so neither kind of token passes the other's guard. */
export const CLIENT_ONLY: Guard<PortalSession> = {
  name: 'client',
  authorize: async (context, request) => {
    const session = await authenticatePortalToken(context, getBearerToken(request));
    setLoggedCaller(request, { sessionId: session.id, uid: session.clientId, officeId: session.officeId });
    context.requestLimiter.countRequest(`${session.officeId}:${session.clientId}`);
    return session;
  },
};

function allowClients<Caller>(guard: Guard<Caller>): Guard<Caller | PortalSession> {
  return {
    name: `${guard.name} or ${CLIENT_ONLY.name}`,
    authorize: (context, request) =>
      (isPortalToken(context, getBearerToken(request)) ? CLIENT_ONLY : guard).authorize(context, request),
  };
}

export const MEMBER_OR_CLIENT = allowClients(ANY_MEMBER);
export const SESSION_OR_CLIENT = allowClients(ANY_SESSION);
