import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;
let matterId;

beforeEach(async () => {
  owner = await server.createOwner();
  const client = await owner.createRecord('clients', { name: 'شركة الدلتا' });
  matterId = (await owner.createRecord('matters', { clientId: client.id, title: 'تأسيس شركة' })).id;
});
afterAll(server.close);

describe('a step', () => {
  it('round-trips through the database to a secretary', async () => {
    const secretary = await server.addMember(owner, 'secretary');
    const fields = { matterId, title: 'القيد', dueDate: '2027-04-30', done: true, order: 3 };
    await owner.createRecord('steps', fields);
    expect((await secretary.pullPage()).records.steps).toMatchObject([fields]);
  });

  it.each([
    ['dueDate', '2027-02-30', 'invalid_date'],
    ['title', ' ', 'required'],
    ['order', -1, 'too_small'],
  ])('is rejected with %s %j', async (field, value, code) => {
    const response = await owner.postRecord('steps', { matterId, title: 'القيد', [field]: value });
    expect(response).toMatchObject({ status: 422, body: { errors: [{ field, code }] } });
  });

  it('is hidden when its matter is deleted', async () => {
    const { id } = await owner.createRecord('steps', { matterId, title: 'القيد' });
    await owner.deleteRecord('matters', matterId);
    expect((await owner.getRecord('steps', id)).status).toBe(404);
  });
});
