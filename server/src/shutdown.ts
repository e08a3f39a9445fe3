import { SECOND_MS } from '@dosseh/domain';
import type { Logger } from 'pino';

/** Below the 30 seconds after which container runtimes commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** Resolves at the first SIGTERM or SIGINT. The listeners stay, because npm forwards a second copy of a signal. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Runs `close` and exits. At the timeout, open transactions roll back and phones retry their requests. */
export async function shutDownProcess(logger: Logger, close: () => Promise<void>): Promise<never> {
  setTimeout(() => {
    logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Server stopped with unfinished requests');
    process.exit(0);
  }, SHUTDOWN_TIMEOUT_MS);
  await close();
  logger.info('Server stopped');
  process.exit(0);
}
