import { randomUUID } from 'node:crypto';
import { uploadDocument } from '../support/documents';
import { createMobile } from '../support/testServer';
import { JPEG_BYTES } from './recordRows';
import {
  ANYONE,
  CASE_DATA,
  CLIENTS,
  MEMBERS,
  OWNERS,
  refuseColleagues,
  SUBSCRIBED,
  THIS_OWNER,
} from './refusals';

const PROFILE = { enabled: true, displayName: 'منى', bio: '', specialties: [], courts: [] };

/** For a request that names the owner's profile. */
const PROFILE_HOLDER = { ...MEMBERS, ...refuseColleagues(403), otherOwner: 403 };

function createForm(fileName, content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content]), fileName);
  return form;
}

function createImportInput() {
  return { body: createForm('clients.csv', `الموكل,الموبايل\n${randomUUID()},${createMobile()}\n`) };
}

async function publishOwnerProfile({ owner }) {
  await owner.sendRequest('PUT', `/profiles/${owner.uid}`, PROFILE);
  await owner.sendRequest('PUT', `/profiles/${owner.uid}/photo`, createForm('photo.jpg', JPEG_BYTES));
  return { id: owner.uid };
}

const getOwnerInput = ({ owner }) => ({ id: owner.uid });
const getClientInput = ({ clientId }) => ({ id: clientId });

export const FEATURE_ROWS = {
  'GET /sync/pull': { status: 200, refusals: MEMBERS },
  'POST /sync/push': { status: 200, refusals: MEMBERS, body: { changes: [] } },
  'GET /clients/:id/history': {
    status: 200,
    refusals: { ...MEMBERS, otherOwner: 404 },
    createInput: getClientInput,
  },
  'GET /cases/:id/history': {
    status: 200,
    refusals: { ...MEMBERS, ...CASE_DATA, otherOwner: 404 },
    createInput: ({ caseId }) => ({ id: caseId }),
  },
  'PUT /notifications/device': { status: 204, refusals: MEMBERS },
  'GET /notifications': { status: 200, refusals: MEMBERS },
  'POST /notifications/read': { status: 204, refusals: MEMBERS, body: { readThrough: 0 } },
  'POST /conflicts/check': {
    status: 200,
    refusals: MEMBERS,
    body: { name: 'أحمد عبد الله', party: 'client' },
  },
  'POST /assistant/run': {
    status: 200,
    refusals: { ...MEMBERS, ...SUBSCRIBED },
    body: { task: 'summarize', text: 'نص' },
  },
  'GET /assistant/documents/:id': {
    status: 200,
    refusals: { ...MEMBERS, ...CASE_DATA, otherOwner: 404 },
    resource: 'documents',
  },

  'POST /documents': {
    status: 201,
    refusals: { ...MEMBERS, ...CASE_DATA, ...SUBSCRIBED, otherOwner: 422 },
    createInput: ({ clientId, caseId }) => ({
      body: createForm('photo.jpg', JPEG_BYTES, { id: randomUUID(), clientId, caseId, title: 'س' }),
    }),
  },
  'GET /documents/:id': {
    status: 200,
    refusals: { ...MEMBERS, ...CASE_DATA, otherOwner: 404, otherClient: 403, client: undefined },
    createInput: async ({ owner, clientId, caseId }) => ({
      id: (await uploadDocument(owner, { clientId, caseId, sharedWithClient: true })).body.id,
    }),
  },

  'POST /imports/preview': { status: 200, refusals: OWNERS, createInput: createImportInput },
  'POST /imports': { status: 201, refusals: { ...OWNERS, ...SUBSCRIBED }, createInput: createImportInput },
  'GET /imports': { status: 200, refusals: OWNERS },
  'POST /imports/:id/undo': {
    status: 200,
    refusals: { ...THIS_OWNER, ...SUBSCRIBED },
    createInput: async ({ owner }) => ({
      id: (await owner.sendRequest('POST', '/imports', createImportInput().body)).body.id,
    }),
  },
  'GET /imports/sample': { status: 200, refusals: OWNERS },
  'GET /exports/workbook': { status: 200, refusals: OWNERS },
  'GET /exports/archive': { status: 200, refusals: OWNERS },

  'POST /clients/:id/portal-code': {
    status: 201,
    refusals: { ...THIS_OWNER, ...SUBSCRIBED },
    createInput: getClientInput,
    isDestructive: true,
  },
  'DELETE /clients/:id/portal-code': {
    status: 204,
    refusals: THIS_OWNER,
    createInput: getClientInput,
    isDestructive: true,
  },
  'GET /clients/:id/portal-preview': {
    status: 200,
    refusals: { ...MEMBERS, otherOwner: 404 },
    createInput: getClientInput,
  },
  'POST /auth/portal': {
    status: 200,
    refusals: ANYONE,
    createInput: ({ client: { mobile, accessCode } }) => ({ body: { mobile, accessCode } }),
  },
  'GET /portal/snapshot': { status: 200, refusals: CLIENTS },
  'POST /portal/messages': {
    status: 201,
    refusals: CLIENTS,
    createInput: () => ({ body: { id: randomUUID(), text: 'س' } }),
  },
  'POST /portal/messages/read': { status: 204, refusals: CLIENTS, body: { ids: [randomUUID()] } },

  'GET /profiles/:uid': { status: 200, refusals: ANYONE, createInput: publishOwnerProfile },
  'GET /profiles/:uid/photo': { status: 200, refusals: ANYONE, createInput: publishOwnerProfile },
  'GET /lawyers/:uid': { status: 200, refusals: ANYONE, createInput: publishOwnerProfile },
  'GET /account/profile': { status: 200, refusals: MEMBERS },
  'GET /account/profile/photo': {
    status: 200,
    refusals: { ...MEMBERS, ...refuseColleagues(404), otherOwner: 404 },
    createInput: publishOwnerProfile,
  },
  'PUT /profiles/:uid': {
    status: 200,
    refusals: { ...PROFILE_HOLDER, ...SUBSCRIBED },
    body: PROFILE,
    createInput: getOwnerInput,
  },
  'PUT /profiles/:uid/photo': {
    status: 200,
    refusals: { ...PROFILE_HOLDER, ...SUBSCRIBED },
    body: createForm('photo.jpg', JPEG_BYTES),
    createInput: getOwnerInput,
  },
  'DELETE /profiles/:uid/photo': { status: 200, refusals: PROFILE_HOLDER, createInput: getOwnerInput },
  'POST /profiles/:uid/contact-requests': {
    status: 201,
    refusals: ANYONE,
    createInput: async (office) => ({
      ...(await publishOwnerProfile(office)),
      body: { id: randomUUID(), name: 'س', mobile: createMobile(), text: 'س' },
    }),
  },
  'GET /contact-requests': { status: 200, refusals: MEMBERS },
  'POST /contact-requests/read': { status: 204, refusals: MEMBERS, body: { ids: [randomUUID()] } },
  'DELETE /contact-requests/:id': { status: 204, refusals: MEMBERS, id: randomUUID() },
};
