import cors from 'cors';
import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ServerDependencies } from '../../server/src/context';
import { createServer, type ApiServer } from '../../server/src/createServer';
import {
  DEFAULT_HOURLY_REQUEST_LIMIT,
  DEFAULT_STORAGE_QUOTA_GIB,
  GIB_BYTES,
} from '../../server/src/environment';
import {
  SelfHostedPushGateway,
  type PushContext,
  type PushGateway,
} from '../../server/src/gateways/pushGateway';
import { createExpressApp } from '../../server/src/http/expressApp';
import { runJobs } from '../../server/src/maintenance/jobRunner';
import { MAINTENANCE_JOBS } from '../../server/src/maintenance/maintenanceJobs';
import { FakeClock } from '../standIns/FakeClock';
import { FakeLanguageModelGateway } from '../standIns/server/FakeLanguageModelGateway';
import { FakePushGateway } from '../standIns/server/FakePushGateway';
import { FakeWhatsAppGateway } from '../standIns/server/FakeWhatsAppGateway';
import { createDevFileStorage } from './devFileStorage';
import { createDevRouter } from './devRoutes';
import { createPdfRouter } from './pdfRoutes';

export class ServerStandIns {
  readonly clock = new FakeClock();
  readonly fileStorage = createDevFileStorage();
  readonly whatsApp = new FakeWhatsAppGateway();
  readonly languageModel = new FakeLanguageModelGateway();
  readonly push = new FakePushGateway();
  readonly createPushGateway = (context: PushContext): PushGateway =>
    this.push.forwardTo(new SelfHostedPushGateway(context));
}

export interface DevServer extends ApiServer {
  url: string;
  standIns: ServerStandIns;
}

/** Any dependency given here replaces its stand-in. */
export interface DevServerOptions
  extends
    Partial<Omit<ServerDependencies, 'database' | 'logger'>>,
    Pick<ServerDependencies, 'database' | 'logger'> {
  /** The default is a free port on the loopback address. */
  address?: { port: number; host?: string };
}

/** Starts the real API over plain HTTP, with stand-ins for the outside services. */
export async function startDevServer({
  address = { port: 0, host: '127.0.0.1' },
  ...dependencies
}: DevServerOptions): Promise<DevServer> {
  const { app, serverOptions } = createExpressApp();
  const httpServer = http.createServer(serverOptions);
  await once(httpServer.listen(address), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const standIns = new ServerStandIns();
  const settings = {
    publicUrl: url,
    tokenSecret: createSecretKey('development-token-secret-0123456789', 'utf8'),
    trialDays: 30,
    whatsAppAppSecret: 'development-app-secret',
    whatsAppVerifyToken: 'development-verify-token',
    assistantDailyQuota: 100,
    storageQuotaBytes: DEFAULT_STORAGE_QUOTA_GIB * GIB_BYTES,
    hourlyRequestLimit: DEFAULT_HOURLY_REQUEST_LIMIT,
  };
  const runMaintenance = (): Promise<void> => runJobs(server.context, MAINTENANCE_JOBS);
  const transport = {
    app,
    httpServer,
    middleware: [cors(), createDevRouter(standIns, runMaintenance), createPdfRouter()],
    // The preview has an origin of its own, and a phone uses this machine's address on the local network.
    isOriginAllowed: () => true,
  };
  const server = createServer({ ...standIns, settings, ...dependencies }, transport);
  return { ...server, url, standIns };
}
