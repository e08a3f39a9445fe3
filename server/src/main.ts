import { SECOND_MS, systemClock } from '@dosseh/domain';
import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { runCommand } from './command';
import { createServer } from './createServer';
import { connectMysqlDatabase } from './database/mysqlDatabase';
import { readEnvironment, serverEnvironmentSchema } from './environment';
import { openFileStorage } from './gateways/fileStorageSettings';
import { OpenAiCompatibleGateway } from './gateways/languageModelGateway';
import { SelfHostedPushGateway } from './gateways/pushGateway';
import { CloudApiWhatsAppGateway } from './gateways/whatsAppGateway';
import { createHttpsTransport } from './http/httpsTransport';
import { createLogger } from './logging';
import { startJobRunner } from './maintenance/jobRunner';
import { MAINTENANCE_JOBS } from './maintenance/maintenanceJobs';

async function startServer(): Promise<void> {
  const environment = readEnvironment(serverEnvironmentSchema);
  const transport = createHttpsTransport(environment);
  const logger = createLogger();
  const { context } = createServer(
    {
      settings: {
        publicUrl: environment.PUBLIC_URL,
        tokenSecret: createSecretKey(environment.TOKEN_SECRET, 'utf8'),
        trialDays: environment.TRIAL_DAYS,
        whatsAppAppSecret: environment.WHATSAPP_APP_SECRET,
        whatsAppVerifyToken: environment.WHATSAPP_VERIFY_TOKEN,
        assistantDailyQuota: environment.ASSISTANT_DAILY_QUOTA,
      },
      database: await connectMysqlDatabase(environment.DATABASE_URL),
      fileStorage: openFileStorage(environment),
      clock: systemClock,
      logger,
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
    },
    transport,
  );
  await once(transport.httpServer.listen(environment.PORT), 'listening');
  logger.info({ port: environment.PORT }, 'Server is listening');
  startJobRunner(context, MAINTENANCE_JOBS);
}

runCommand(startServer);
