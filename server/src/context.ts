import type { Clock } from '@dosseh/domain';
import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { FileStorage } from './gateways/fileStorage';
import type { LanguageModelGateway } from './gateways/languageModelGateway';
import type { MalwareScanner } from './gateways/malwareScanner';
import type { PushContext, PushGateway } from './gateways/pushGateway';
import type { WhatsAppGateway } from './gateways/whatsAppGateway';
import type { RequestLimiter } from './limits/requestLimiter';
import type { LiveUpdates } from './sync/liveUpdates';

export interface ServerSettings {
  publicUrl: string;
  /** Signs tokens and keys the hashes of short codes. */
  tokenSecret: KeyObject;
  trialDays: number;
  whatsAppAppSecret: string;
  whatsAppVerifyToken: string;
  /** Assistant runs per office and Cairo day. */
  assistantDailyQuota: number;
  /** The total size of one office's documents. */
  storageQuotaBytes: number;
  /** Authenticated requests per caller and instance. */
  hourlyRequestLimit: number;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  settings: ServerSettings;
  database: Database;
  fileStorage: FileStorage;
  clock: Clock;
  logger: Logger;
  whatsApp: WhatsAppGateway;
  languageModel: LanguageModelGateway;
  /** Without it, uploads are not scanned. */
  malwareScanner?: MalwareScanner;
  /** A factory, because the gateway signals through the server's own sockets. */
  createPushGateway: (context: PushContext) => PushGateway;
}

/** The first argument of every service function. */
export interface ServerContext extends ServerDependencies {
  liveUpdates: LiveUpdates;
  push: PushGateway;
  requestLimiter: RequestLimiter;
}
