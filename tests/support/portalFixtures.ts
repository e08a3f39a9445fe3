import { randomInt } from 'node:crypto';
import { createSocket } from './accountFixtures';

export async function issueAccessCode(owner, client) {
  return (await owner.sendRequest('POST', `/clients/${client.id}/portal-code`)).body.accessCode;
}

export function postPortalSignIn(server, mobile, accessCode) {
  return server.createCaller().sendRequest('POST', '/auth/portal', { mobile, accessCode });
}

/**
 * Returns an `ApiCaller` with a portal token, which also has the client's properties, the `accessCode` and the
 * `session` that the app stores. Creates a client unless `existingClient` is given.
 */
export async function signInClient(owner, existingClient?) {
  const client =
    existingClient ??
    (await owner.createRecord('clients', {
      name: 'أحمد عبد الله منصور',
      mobile: `012${randomInt(10_000_000, 99_999_999)}`,
    }));
  const accessCode = await issueAccessCode(owner, client);
  const session = (await postPortalSignIn(owner.server, client.mobile, accessCode)).body;
  const caller = owner.server.createCaller(session.token);
  return Object.assign(caller, client, {
    accessCode,
    session,
    getSnapshot: () => caller.sendRequest('GET', '/portal/snapshot'),
    sendMessage: (text, id = crypto.randomUUID()) =>
      caller.sendRequest('POST', '/portal/messages', { id, text }),
  });
}

export async function recordSocketEvents(caller) {
  const socket = createSocket(caller);
  const events = [];
  socket.onAny((...event) => events.push(event));
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { events, disconnection };
}

/** Returns the socket events that `client` receives because of `work`. */
export async function collectSocketEvents(client, work) {
  const { events, disconnection } = await recordSocketEvents(client);
  await work();
  // Packets arrive in order, so every event precedes the disconnection.
  client.server.context.liveUpdates.disconnectClient(client.session.client);
  await disconnection;
  return events;
}
