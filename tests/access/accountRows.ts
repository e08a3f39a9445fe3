import jwt from 'jsonwebtoken';
import { createHmac, randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { PASSWORD_CONFIRMATION } from '../support/accountFixtures';
import { createMobile } from '../support/testServer';
import { ANYONE, OWNERS, refuseColleagues, SESSIONS, SUBSCRIBED, THIS_OWNER, USERS } from './refusals';

function refuseMembers(status) {
  return { ...refuseColleagues(status), otherOwner: status, owner: status, expiredOwner: status };
}

async function createCodeVerification({ server, visitor }) {
  const mobile = createMobile();
  await visitor.sendRequest('POST', '/auth/code/request', { mobile });
  return { body: { mobile, code: server.whatsApp.lastMessagesByMobile.get(mobile).code } };
}

async function createColleague({ server, owner }) {
  return { id: (await server.addMember(owner, 'lawyer')).uid };
}

export const ACCOUNT_ROWS = {
  'GET /health': { status: 200, refusals: ANYONE },
  'POST /auth/code/request': {
    status: 200,
    refusals: ANYONE,
    createInput: () => ({ body: { mobile: createMobile() } }),
  },
  'GET /auth/code/delivery/:requestId': { status: 200, refusals: ANYONE, id: randomUUID() },
  'POST /auth/code/verify': { status: 200, refusals: ANYONE, createInput: createCodeVerification },
  'POST /auth/password': {
    status: 200,
    refusals: ANYONE,
    createInput: ({ owner }) => ({ body: { mobile: owner.mobile, password: TEST_PASSWORD } }),
  },
  'POST /auth/logout': { status: 204, refusals: { visitor: 401, removedMember: 401 }, isDestructive: true },
  'GET /webhooks/whatsapp': {
    status: 200,
    refusals: ANYONE,
    query: { 'hub.mode': 'subscribe', 'hub.verify_token': 'development-verify-token', 'hub.challenge': '1' },
  },
  'POST /webhooks/whatsapp': {
    status: 200,
    refusals: ANYONE,
    body: { entry: [] },
    headers: {
      'X-Hub-Signature-256': `sha256=${createHmac('sha256', 'development-app-secret').update('{"entry":[]}').digest('hex')}`,
    },
  },

  'POST /account': {
    status: 201,
    refusals: { ...SESSIONS, ...refuseMembers(409), invitee: 409 },
    body: { name: 'هالة', password: TEST_PASSWORD },
    isDestructive: true,
  },
  'GET /account': { status: 200, refusals: SESSIONS },
  'PATCH /account': { status: 204, refusals: USERS, body: { name: 'هالة' } },
  'PUT /account/password': {
    status: 204,
    refusals: USERS,
    body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
  },
  'DELETE /account': {
    status: 204,
    refusals: { ...USERS, otherOwner: 409, owner: 409, expiredOwner: 409 },
    body: PASSWORD_CONFIRMATION,
    isDestructive: true,
  },
  'GET /account/sessions': { status: 200, refusals: USERS },
  'DELETE /account/sessions/:id': {
    status: 204,
    refusals: { ...USERS, ...refuseColleagues(404), invitee: 404, otherOwner: 404 },
    body: PASSWORD_CONFIRMATION,
    createInput: ({ owner }) => ({ id: jwt.decode(owner.token).sessionId }),
    isDestructive: true,
  },

  'POST /offices': {
    status: 201,
    refusals: { ...USERS, ...refuseMembers(409) },
    body: { name: 'العدل' },
    isDestructive: true,
  },
  'PATCH /office': { status: 204, refusals: { ...OWNERS, ...SUBSCRIBED }, body: { name: 'العدل' } },
  'POST /office/transfer': {
    status: 200,
    refusals: THIS_OWNER,
    createInput: ({ lawyer }) => ({ body: { uid: lawyer.uid, password: TEST_PASSWORD } }),
    isDestructive: true,
  },
  'DELETE /office': { status: 204, refusals: OWNERS, body: PASSWORD_CONFIRMATION, isDestructive: true },

  'POST /members': {
    status: 201,
    refusals: { ...OWNERS, ...SUBSCRIBED },
    createInput: () => ({ body: { mobile: createMobile(), name: 'هالة', role: 'lawyer' } }),
  },
  'PATCH /members/:uid': {
    status: 200,
    refusals: { ...THIS_OWNER, ...SUBSCRIBED },
    body: { canSeeFees: false },
    createInput: createColleague,
  },
  'DELETE /members/:uid': { status: 204, refusals: THIS_OWNER, createInput: createColleague },
  'GET /invitations': { status: 200, refusals: SESSIONS },
  'POST /invitations/:id/accept': {
    status: 200,
    refusals: { ...USERS, ...refuseMembers(409) },
    createInput: ({ invitationId }) => ({ id: invitationId }),
    isDestructive: true,
  },
  'DELETE /invitations/:id': {
    status: 204,
    refusals: { ...USERS, ...refuseMembers(404) },
    createInput: ({ invitationId }) => ({ id: invitationId }),
    isDestructive: true,
  },
};
