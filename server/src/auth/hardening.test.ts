import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { postPasswordSignIn, signInWithCode } from '../../../tests/support/accountFixtures';
import { signInClient } from '../../../tests/support/portalFixtures';
import { createMobile, startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.close);

describe('a common password', () => {
  it.each(['Password1', '١٢٣٤٥٦٧٨', '87654321', '00000000', '010 1234 5678', 'Dosseh@2027'])(
    'such as %s is refused at sign-up',
    async (password) => {
      const caller = await signInWithCode(server, createMobile());
      const { body } = await caller.sendRequest('POST', '/account', { name: 'هالة', password });
      expect(body.errors).toEqual([{ field: 'password', code: 'password_too_common' }]);
    },
  );

  it('cannot replace a password', async () => {
    const owner = await server.createOwner();
    const passwordChange = { currentPassword: TEST_PASSWORD, newPassword: 'iloveyou' };
    const { body } = await owner.sendRequest('PUT', '/account/password', passwordChange);
    expect(body.errors).toEqual([{ field: 'newPassword', code: 'password_too_common' }]);
  });
});

describe('the request log', () => {
  function pollLogEntry({ headers }) {
    const isOwnLine = (line) => line.includes(headers.get('X-Request-Id'));
    return expect.poll(() => JSON.parse(server.logLines.findLast(isOwnLine)));
  }

  it('has the address and the cause of a failed sign-in', async () => {
    await pollLogEntry(await postPasswordSignIn(server, createMobile())).toMatchObject({
      req: { ip: '127.0.0.1' },
      res: { route: '/auth/password', code: 'credentials_invalid' },
    });
  });

  it('names the member whose read was refused', async () => {
    const secretary = await server.addMember(await server.createOwner(), 'secretary');
    const { uid, officeId, sessionId } = jwt.decode(secretary.token);
    await pollLogEntry(await secretary.sendRequest('GET', '/payments')).toMatchObject({
      res: { code: 'forbidden', uid, officeId, sessionId },
    });
  });

  it('names a portal client', async () => {
    const client = await signInClient(await server.createOwner());
    await pollLogEntry(await client.getSnapshot()).toMatchObject({ res: { uid: client.id } });
  });
});
