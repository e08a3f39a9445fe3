import { CHANGES_EVENT, ProblemError } from '@dosseh/domain';
import type { Server, Socket } from 'socket.io';
import { authenticateToken } from '../auth/sessionService';
import type { ServerContext } from '../context';

/** Tells connected devices to pull. A socket is authenticated only on connect, so it never carries data. */
export class LiveUpdates {
  constructor(private readonly server: Server) {}

  signalOffice(officeId: string): void {
    this.server.to(`office:${officeId}`).emit(CHANGES_EVENT);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(`session:${sessionId}`).disconnectSockets();
  }

  disconnectUser(uid: string, keptSessionId = ''): void {
    this.server.in(`user:${uid}`).except(`session:${keptSessionId}`).disconnectSockets();
  }
}

async function joinRooms(context: ServerContext, socket: Socket): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const { session, membership } = await authenticateToken(context, typeof token === 'string' ? token : '');
  if (membership === null) throw new ProblemError(403, 'office_required');
  await socket.join([
    `office:${membership.office.officeId}`,
    `user:${membership.member.uid}`,
    `session:${session.id}`,
  ]);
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
