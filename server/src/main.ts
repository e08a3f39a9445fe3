import { SECOND_MS, systemClock } from '@dosseh/domain';
import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError, runCommand } from './command';
import type { ServerDependencies } from './context';
import { createServer } from './createServer';
import { requireCurrentSchema } from './database/migrations';
import { connectMysqlDatabase } from './database/mysqlDatabase';
import { GIB_BYTES, readEnvironment, serverEnvironmentSchema, type ServerEnvironment } from './environment';
import { requireUsableScanner } from './files/malwareScan';
import { requireUsableStorage } from './files/storageCheck';
import { openFileStorage } from './gateways/fileStorageSettings';
import { OpenAiCompatibleGateway } from './gateways/languageModelGateway';
import { ClamdScanner } from './gateways/malwareScanner';
import { SelfHostedPushGateway } from './gateways/pushGateway';
import { connectRedisAdapter } from './gateways/redisAdapter';
import { CloudApiWhatsAppGateway } from './gateways/whatsAppGateway';
import { Metrics } from './health/metrics';
import { createHttpsTransport } from './http/httpsTransport';
import { createLogger } from './logging';
import { startJobRunner } from './maintenance/jobRunner';
import { MAINTENANCE_JOBS } from './maintenance/maintenanceJobs';
import { shutDownProcess, waitForStopSignal } from './shutdown';

async function openDependencies(environment: ServerEnvironment): Promise<ServerDependencies> {
  const fileStorage = openFileStorage(environment);
  await requireCurrentSchema(environment.DATABASE_URL);
  const database = await connectMysqlDatabase(environment.DATABASE_URL);
  await requireUsableStorage(fileStorage, database.files);
  const malwareScanner =
    environment.CLAMD_URL === undefined ? undefined : new ClamdScanner(environment.CLAMD_URL);
  if (malwareScanner !== undefined) await requireUsableScanner(malwareScanner);
  return {
    settings: {
      publicUrl: environment.PUBLIC_URL,
      tokenSecret: createSecretKey(environment.TOKEN_SECRET, 'utf8'),
      trialDays: environment.TRIAL_DAYS,
      whatsAppAppSecret: environment.WHATSAPP_APP_SECRET,
      whatsAppVerifyToken: environment.WHATSAPP_VERIFY_TOKEN,
      assistantDailyQuota: environment.ASSISTANT_DAILY_QUOTA,
      storageQuotaBytes: environment.STORAGE_QUOTA_GIB * GIB_BYTES,
      hourlyRequestLimit: environment.HOURLY_REQUEST_LIMIT,
    },
    database,
    fileStorage,
    malwareScanner,
    clock: systemClock,
    logger: createLogger(),
    createPushGateway: (context) => new SelfHostedPushGateway(context),
    languageModel: new OpenAiCompatibleGateway({
      apiUrl: environment.ASSISTANT_API_URL,
      apiKey: environment.ASSISTANT_API_KEY,
      model: environment.ASSISTANT_MODEL,
      timeoutMs: environment.ASSISTANT_TIMEOUT_SECONDS * SECOND_MS,
    }),
    whatsApp: new CloudApiWhatsAppGateway({
      apiUrl: environment.WHATSAPP_API_URL,
      phoneNumberId: environment.WHATSAPP_PHONE_NUMBER_ID,
      accessToken: environment.WHATSAPP_ACCESS_TOKEN,
      templateName: environment.WHATSAPP_TEMPLATE_NAME,
      templateLanguage: environment.WHATSAPP_TEMPLATE_LANGUAGE,
    }),
  };
}

/** Resolves with the bound port, which the system chooses when `port` is 0. */
async function listenOnPort(server: http.Server, port: number, host: string | undefined): Promise<number> {
  await once(server.listen({ port, host }), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on port ${port}: ${error.code}`);
  });
  return (server.address() as AddressInfo).port;
}

async function runServer(): Promise<void> {
  const environment = readEnvironment(serverEnvironmentSchema);
  const { HOST, PORT, METRICS_HOST, METRICS_PORT, REDIS_URL } = environment;
  const transport = createHttpsTransport(environment);
  const dependencies = await openDependencies(environment);
  const { database, logger } = dependencies;
  const metrics = new Metrics();
  const server = createServer(dependencies, {
    ...transport,
    middleware: [metrics.measureRequest, ...transport.middleware],
    socketAdapter: REDIS_URL === undefined ? undefined : await connectRedisAdapter(REDIS_URL, logger),
  });

  const stopSignal = waitForStopSignal();
  const metricsPort =
    METRICS_PORT === undefined
      ? undefined
      : await listenOnPort(
          http.createServer(metrics.createApp(server.countSockets)),
          METRICS_PORT,
          METRICS_HOST,
        );
  logger.info(
    { port: await listenOnPort(transport.httpServer, PORT, HOST), metricsPort },
    'Server is listening',
  );
  const jobRunner = startJobRunner(
    server.context,
    MAINTENANCE_JOBS.map((job) => metrics.measureJob(job)),
  );

  logger.info({ signal: await stopSignal }, 'Server is stopping');
  await shutDownProcess(logger, async () => {
    await Promise.all([server.close(), jobRunner.stop()]);
    await database.close();
  });
}

runCommand(runServer);
