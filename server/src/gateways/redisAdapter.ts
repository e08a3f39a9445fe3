import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { once } from 'node:events';
import type { Logger } from 'pino';
import type { ServerOptions } from 'socket.io';
import { OperatorError } from '../command';

async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  // The adapter awaits no command, so a rejected one would end the process. Commands wait for the reconnection.
  const client = new Redis(redisUrl, { maxRetriesPerRequest: null });
  await once(client, 'ready').catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(redisUrl);
    throw new OperatorError(`Cannot connect to Redis at REDIS_URL (${host}): ${error.code ?? error.message}`);
  });
  return client.on('error', (error) => logger.error({ err: error }, 'Redis connection failed'));
}

/** Returns a socket.io adapter that relays signals and disconnections to the other instances. */
export async function connectRedisAdapter(
  redisUrl: string,
  logger: Logger,
): Promise<ServerOptions['adapter']> {
  const publisher = await connectRedis(redisUrl, logger);
  const subscriber = await connectRedis(redisUrl, logger);
  return createAdapter(publisher, subscriber, { key: 'dosseh' });
}
