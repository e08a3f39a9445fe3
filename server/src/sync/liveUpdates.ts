import { CHANGES_EVENT, ProblemError, type ClientKey } from '@dosseh/domain';
import type { Server, Socket } from 'socket.io';
import { authenticateToken } from '../auth/sessionService';
import type { ServerContext } from '../context';
import { authenticatePortalToken, isPortalToken } from '../portal/portalSessionService';

function formatClientRoom({ officeId, clientId }: ClientKey): string {
  return `client:${officeId}:${clientId}`;
}

/** Tells connected devices to pull. A socket is authenticated only on connect, so it never carries data. */
export class LiveUpdates {
  constructor(private readonly server: Server) {}

  /** Reaches the office's members, and none of its clients. */
  signalOffice(officeId: string): void {
    this.server.to(`office:${officeId}`).emit(CHANGES_EVENT);
  }

  signalUser(uid: string): void {
    this.server.to(`user:${uid}`).emit(CHANGES_EVENT);
  }

  signalClient(client: ClientKey): void {
    this.server.to(formatClientRoom(client)).emit(CHANGES_EVENT);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(`session:${sessionId}`).disconnectSockets();
  }

  disconnectUser(uid: string, keptSessionId = ''): void {
    this.server.in(`user:${uid}`).except(`session:${keptSessionId}`).disconnectSockets();
  }

  disconnectClient(client: ClientKey): void {
    this.server.in(formatClientRoom(client)).disconnectSockets();
  }

  /** Disconnects the office's members and its clients. */
  disconnectOffice(officeId: string): void {
    this.server.in([`office:${officeId}`, `portal:${officeId}`]).disconnectSockets();
  }
}

async function listRooms(context: ServerContext, token: string): Promise<string[]> {
  if (isPortalToken(context, token)) {
    const session = await authenticatePortalToken(context, token);
    return [`portal:${session.officeId}`, formatClientRoom(session), `session:${session.id}`];
  }
  const { session, membership } = await authenticateToken(context, token);
  if (membership === null) throw new ProblemError(403, 'office_required');
  return [`office:${membership.office.officeId}`, `user:${membership.member.uid}`, `session:${session.id}`];
}

async function joinRooms(context: ServerContext, socket: Socket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  await socket.join(await listRooms(context, typeof token === 'string' ? token : ''));
}

export function acceptSockets(server: Server, context: ServerContext): void {
  server.use((socket, next) => {
    joinRooms(context, socket).then(
      () => next(),
      (error: unknown) => {
        if (!(error instanceof ProblemError))
          context.logger.error({ err: error }, 'Socket authentication failed');
        next(new Error('Socket connection refused'));
      },
    );
  });
}
