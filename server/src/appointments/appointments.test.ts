import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const owner = await server.createOwner();
const secretary = await server.addMember(owner, 'secretary');
const FIELDS = { title: 'توقيع عقد', dateTime: Date.UTC(2027, 5, 1) };

test('an appointment belongs to its author and reminds a day before by default', async () => {
  expect(await secretary.createRecord('appointments', FIELDS)).toMatchObject({
    ownerUid: secretary.uid,
    clientId: null,
    reminderMinutes: 1440,
  });
});

test("a colleague's edit keeps the appointment's owner", async () => {
  const { id } = await secretary.createRecord('appointments', { ...FIELDS, ownerUid: owner.uid });
  expect((await secretary.patchRecord('appointments', id, { title: 'اجتماع' })).body.ownerUid).toBe(
    owner.uid,
  );
});

test('an appointment remains after its client is deleted', async () => {
  const client = await owner.createRecord('clients', { name: 'هدى سمير' });
  const { id } = await owner.createRecord('appointments', { ...FIELDS, clientId: client.id });
  await owner.deleteRecord('clients', client.id);
  expect((await owner.getRecord('appointments', id)).status).toBe(200);
});

test.each([
  ['title', 'required', ' '],
  ['title', 'too_long', 'م'.repeat(201)],
  ['reminderMinutes', 'too_small', -1],
  ['clientId', 'not_found', randomUUID()],
  ['ownerUid', 'not_found', randomUUID()],
])('%s is refused with code %s', async (field, code, value) => {
  const { body } = await owner.postRecord('appointments', { ...FIELDS, [field]: value });
  expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
});
