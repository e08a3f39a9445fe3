import jwt from 'jsonwebtoken';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { joinOffice, postInvitation, signUpUser } from '../../../tests/support/accountFixtures';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';

const listInvitations = async (user) => (await user.sendRequest('GET', '/invitations')).body.items;

describe.each(DATABASE_KINDS)('an invitation, on the %s database,', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let user;
  let id;

  const acceptInvitation = (caller) => caller.sendRequest('POST', `/invitations/${id}/accept`);
  const listColleagues = async () =>
    (await owner.pullPage()).office.members.filter(({ uid }) => uid !== owner.uid);

  beforeEach(async () => {
    owner = await server.createOwner();
    user = await signUpUser(server);
    id = (await postInvitation(owner, { mobile: user.mobile })).body.uid;
  });
  afterAll(server.close);

  it('reaches a mobile number typed in Arabic digits that signs up later', async () => {
    await postInvitation(owner, { mobile: '٠١٠٠ ٠٠٠ ٠١٢٣', role: 'secretary' });
    expect(await listInvitations(await signUpUser(server, '+201000000123'))).toMatchObject([
      { officeName: 'مكتب الميزان للمحاماة', ownerMobile: owner.mobile, role: 'secretary' },
    ]);
  });

  it('gives no access until it is accepted', async () => {
    expect((await user.sendRequest('GET', '/clients')).status).toBe(403);
    const { token } = (await acceptInvitation(user)).body;
    expect(jwt.decode(token)).toMatchObject({ uid: user.uid, officeId: owner.officeId, role: 'lawyer' });
    expect((await server.createCaller(token).sendRequest('GET', '/clients')).status).toBe(200);
  });

  it('becomes one member, with the permissions that the owner set last', async () => {
    await owner.sendRequest('PATCH', `/members/${id}`, { role: 'secretary', canSeeNotes: true });
    await acceptInvitation(user);
    expect(await listColleagues()).toMatchObject([
      {
        uid: user.uid,
        name: user.name,
        status: 'active',
        role: 'secretary',
        canSeeFees: false,
        canSeeNotes: true,
      },
    ]);
  });

  it('is neither listed for nor accepted by another mobile number', async () => {
    const otherUser = await signUpUser(server);
    expect(await listInvitations(otherUser)).toEqual([]);
    expect((await acceptInvitation(otherUser)).status).toBe(404);
  });

  it('cannot be accepted once withdrawn', async () => {
    await owner.sendRequest('DELETE', `/members/${id}`);
    expect((await acceptInvitation(user)).status).toBe(404);
  });

  it('leaves no row once declined', async () => {
    await user.sendRequest('DELETE', `/invitations/${id}`);
    expect(await listColleagues()).toEqual([]);
  });

  it('stays open while the user is in another office', async () => {
    await joinOffice(await server.createOwner(), user);
    expect((await acceptInvitation(user)).body.code).toBe('already_in_office');
    expect(await listInvitations(user)).toMatchObject([{ id }]);
  });

  it('is refused for a member and for an invited mobile number', async () => {
    for (const { mobile } of [owner, user]) {
      expect((await postInvitation(owner, { mobile })).body).toMatchObject({
        status: 409,
        code: 'member_exists',
      });
    }
  });

  it('cannot grant the owner role', async () => {
    expect((await postInvitation(owner, { role: 'owner' })).status).toBe(422);
    expect((await owner.sendRequest('PATCH', `/members/${id}`, { role: 'owner' })).status).toBe(422);
  });

  it('is refused past 200 members and invitations', async () => {
    for (let memberCount = 2; memberCount < 200; memberCount++) {
      expect((await postInvitation(owner, { mobile: `+2012${10_000_000 + memberCount}` })).status).toBe(201);
    }
    expect((await postInvitation(owner)).body.code).toBe('member_limit_reached');
  });
});
