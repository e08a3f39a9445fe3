import { once } from 'node:events';
import { io } from 'socket.io-client';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createMobile } from './testServer';

export const PASSWORD_CONFIRMATION = { password: TEST_PASSWORD };

export async function signInWithCode(server, mobile, deviceName?) {
  const visitor = server.createCaller();
  await visitor.sendRequest('POST', '/auth/code/request', { mobile });
  const { code } = server.whatsApp.lastMessagesByMobile.get(mobile);
  const response = await visitor.sendRequest('POST', '/auth/code/verify', { mobile, code, deviceName });
  return server.createCaller(response.body.token);
}

export function postPasswordSignIn(server, mobile, password = TEST_PASSWORD) {
  return server.createCaller().sendRequest('POST', '/auth/password', { mobile, password });
}

export async function getAccount(caller) {
  return (await caller.sendRequest('GET', '/account')).body;
}

/** Returns an `ApiCaller` for a new user without an office, which also has the account's properties. */
export async function signUpUser(server, mobile = createMobile()) {
  const caller = await signInWithCode(server, mobile);
  await caller.sendRequest('POST', '/account', { name: 'هالة فؤاد', password: TEST_PASSWORD });
  return Object.assign(caller, await getAccount(caller));
}

export function postInvitation(owner, details = {}) {
  const invitation = { mobile: createMobile(), name: 'هالة', role: 'lawyer', ...details };
  return owner.sendRequest('POST', '/members', invitation);
}

/** Invites `user`, who accepts, and returns the response to the acceptance. */
export async function joinOffice(owner, user, permissions = {}) {
  const { mobile } = await getAccount(user);
  const { uid } = (await postInvitation(owner, { mobile, ...permissions })).body;
  return user.sendRequest('POST', `/invitations/${uid}/accept`);
}

/** Returns a connected socket. Closing the server closes it. */
export function createSocket({ server, token }, extraHeaders = {}) {
  return io(server.url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    extraHeaders,
  });
}

export async function connectSocket(caller) {
  const socket = createSocket(caller);
  await once(socket, 'connect');
  return socket;
}

async function listTableNames(server) {
  const rows = await server.runSql(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  return rows.map(({ name }) => name);
}

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function listTablesContaining(server, text) {
  const matchingNames = [];
  for (const name of await listTableNames(server)) {
    if (JSON.stringify(await server.runSql('SELECT * FROM ??', [name])).includes(text))
      matchingNames.push(name);
  }
  return matchingNames;
}

export function publishProfile(member, displayName = member.name) {
  const profile = { enabled: true, displayName, bio: '', specialties: [], courts: [] };
  return member.sendRequest('PUT', `/profiles/${member.uid}`, profile);
}
