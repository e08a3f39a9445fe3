import { HOUR_MS, MAX_REQUEST_BYTES, SECOND_MS } from '@dosseh/domain';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Server as HttpServer } from 'node:http';
import { Server as SocketServer, type ServerOptions } from 'socket.io';
import type { ServerContext, ServerDependencies } from './context';
import { refuseUnknownRoute, sendProblem } from './http/problemResponses';
import { createRouter } from './http/route';
import { RequestLimiter } from './limits/requestLimiter';
import { createRequestLogger } from './logging';
import { ROUTES } from './routes';
import { acceptSockets, LiveUpdates } from './sync/liveUpdates';

/** A device sends only its token. */
const MAX_SOCKET_MESSAGE_BYTES = 4096;
const HELMET_OPTIONS = {
  contentSecurityPolicy: { directives: { baseUri: ["'none'"], frameAncestors: ["'none'"] } },
};
const IDLE_CHECK_INTERVAL_MS = 20;

/** How requests reach the API. */
export interface Transport {
  /** From `createExpressApp`, whose `serverOptions` `httpServer` was created with. */
  app: Express;
  httpServer: HttpServer;
  /** Runs before every route. */
  middleware: RequestHandler[];
  /** Decides on the `Origin` header of a socket's handshake. */
  isOriginAllowed: (origin: string) => boolean;
  /** Relays socket signals between instances. A single instance needs none. */
  socketAdapter?: ServerOptions['adapter'];
}

export interface ApiServer {
  context: ServerContext;
  countSockets: () => number;
  /** Disconnects the sockets, stops listening, and resolves once the open requests are answered. */
  close: () => Promise<void>;
}

async function closeServers(socketServer: SocketServer, httpServer: HttpServer): Promise<void> {
  // Node closes only the connections that are idle now, and a proxy would keep using the others.
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await socketServer.close().finally(() => clearInterval(timer));
}

/** Attaches the API to `transport.httpServer`, which the caller then starts. */
export function createServer(dependencies: ServerDependencies, transport: Transport): ApiServer {
  const socketServer = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    adapter: transport.socketAdapter,
    // A browser always sends the header, so a handshake without it does not come from a web page.
    allowRequest: ({ headers: { origin } }, callback) =>
      callback(null, origin === undefined || transport.isOriginAllowed(origin)),
  });
  const liveUpdates = new LiveUpdates(socketServer);
  const push = dependencies.createPushGateway({ ...dependencies, liveUpdates });
  const context: ServerContext = {
    ...dependencies,
    liveUpdates,
    push,
    requestLimiter: new RequestLimiter(dependencies),
  };

  const { app } = transport;
  app.set('etag', false);
  app.use(
    createRequestLogger(context.logger),
    helmet(HELMET_OPTIONS),
    ...transport.middleware,
    compression(),
  );
  // Meta sends batches of up to 3 MB, and the default limit is 100 KB.
  app.use('/webhooks', express.raw({ type: 'application/json', limit: MAX_REQUEST_BYTES }));
  app.use(express.json({ limit: MAX_REQUEST_BYTES }));
  app.use(createRouter(ROUTES, context), refuseUnknownRoute, sendProblem);

  // Node's default of five minutes would end every attempt to send a large document over a weak network.
  transport.httpServer.requestTimeout = HOUR_MS;
  // Above a proxy's usual 60 seconds, so that it never reuses a connection that the server is closing.
  transport.httpServer.keepAliveTimeout = 75 * SECOND_MS;
  transport.httpServer.on('request', app);
  socketServer.attach(transport.httpServer);
  acceptSockets(socketServer, context);
  return {
    context,
    countSockets: () => socketServer.sockets.sockets.size,
    close: () => closeServers(socketServer, transport.httpServer),
  };
}
