import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

// Below the ephemeral range, so that no outgoing connection takes the port of a service while it starts.
let nextPort = randomInt(20_000, 30_000);

export async function findFreePort(): Promise<number> {
  const port = nextPort++;
  const listener = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}
