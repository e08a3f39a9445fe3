import { DAY_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/testServer';

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner();
});
afterAll(server.close);

describe('writing a record', () => {
  it('normalizes a typed mobile number and national ID', async () => {
    const { id } = await owner.createRecord('clients', {
      name: ' هدى ',
      mobile: '٠١٠٠ ٠٠٠ ٠١٢٣',
      nationalId: '٢٨٥٠٣١٤٠١٠١٢٣٤',
    });
    expect((await owner.getRecord('clients', id)).body).toMatchObject({
      name: 'هدى',
      mobile: '+201000000123',
      nationalId: '28503140101234',
    });
  });

  it.each([
    [{}, 'name', 'required'],
    [{ name: 'س', nationalId: '2850314010123' }, 'nationalId', 'invalid_national_id'],
    [{ name: 'س'.repeat(201) }, 'name', 'too_long'],
    [{ name: { toSqlString: 1 } }, 'name', 'invalid'],
    [{ name: 'س', officeId: 'other' }, 'officeId', 'unknown_field'],
  ])('refuses %j', async (fields, field, code) => {
    expect((await owner.postRecord('clients', fields)).body).toMatchObject({
      status: 422,
      errors: [{ field, code }],
    });
  });

  it('ignores a field that the server sets', async () => {
    expect((await owner.createRecord('clients', { name: 'س', portalEnabled: true })).portalEnabled).toBe(
      false,
    );
  });

  it('resets an optional field that is set to null', async () => {
    const { id } = await owner.createRecord('clients', { name: 'س', address: 'المعادي' });
    expect((await owner.patchRecord('clients', id, { address: null })).body.address).toBe('');
  });

  it('keeps the later value of each field and logs the one that lost', async () => {
    const { id } = await owner.createRecord('clients', { name: 'الأحدث' });
    const { body } = await owner.patchRecord('clients', id, { name: 'الأقدم', address: 'الدقي' }, 1000);
    expect(body).toMatchObject({ name: 'الأحدث', address: 'الدقي' });
    const [entry] = await server.runSql('SELECT * FROM changeLog WHERE recordId = ? ORDER BY version DESC', [
      id,
    ]);
    expect([JSON.parse(entry.fields).name, JSON.parse(entry.lostFields)]).toEqual(['الأقدم', ['name']]);
  });

  it('treats a replay as a no-op', async () => {
    const { id } = await owner.createRecord('clients', { name: 'س' });
    const change = owner.createChange('clients', id, { name: 'أول' }, server.clock.getTime() + DAY_MS);
    await owner.sendRequest('PATCH', `/clients/${id}`, change);
    await owner.patchRecord('clients', id, { name: 'ثانٍ' });
    expect((await owner.sendRequest('PATCH', `/clients/${id}`, change)).body.name).toBe('ثانٍ');
  });

  it("refuses to change a record's parent", async () => {
    const note = await owner.createRecord('notes', { caseId: (await owner.createCase()).id, text: 'س' });
    const { body } = await owner.patchRecord('notes', note.id, { caseId: (await owner.createCase()).id });
    expect(body.errors).toEqual([{ field: 'caseId', code: 'immutable' }]);
  });

  it('gives 402 once the subscription has expired', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    expect((await owner.postRecord('clients', { name: 'س' })).status).toBe(402);
  });
});

describe('reading records', () => {
  it('hides the descendants of a deleted record', async () => {
    const courtCase = await owner.createCase();
    const note = await owner.createRecord('notes', { caseId: courtCase.id, text: 'س' });
    await owner.deleteRecord('clients', courtCase.clientId);
    expect((await owner.getRecord('notes', note.id)).status).toBe(404);
    expect(await owner.listRecords('notes')).toEqual([]);
  });

  it('pages a filtered list', async () => {
    const { clientId } = await owner.createCase();
    await Promise.all([owner.createCase({ clientId }), owner.createCase({ clientId }), owner.createCase()]);
    const firstPage = (await owner.sendRequest('GET', `/cases?clientId=${clientId}&limit=2`)).body;
    const lastPage = (
      await owner.sendRequest('GET', `/cases?clientId=${clientId}&cursor=${firstPage.nextCursor}`)
    ).body;
    expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([2, 1, null]);
  });
});

describe('another office', () => {
  let otherOwner;
  let courtCase;

  beforeEach(async () => {
    otherOwner = await server.createOwner();
    courtCase = await owner.createCase();
  });

  it('cannot read a record', async () => {
    expect((await otherOwner.getRecord('cases', courtCase.id)).status).toBe(404);
    expect(await otherOwner.listRecords('cases')).toEqual([]);
  });

  it('pulls only its own records', async () => {
    const ownCase = await otherOwner.createCase();
    expect((await otherOwner.pullPage()).records.cases.map(({ id }) => id)).toEqual([ownCase.id]);
  });

  it('cannot change a record, even by reusing its id', async () => {
    expect((await otherOwner.deleteRecord('clients', courtCase.clientId)).status).toBe(404);
    await otherOwner.createRecord('clients', { name: 'دخيل' }, courtCase.clientId);
    expect((await owner.getRecord('clients', courtCase.clientId)).body.name).toBe('أحمد عبد الله منصور');
  });

  it('cannot refer to a record', async () => {
    const { body } = await otherOwner.postRecord('notes', { caseId: courtCase.id, text: 'س' });
    expect(body.errors).toEqual([{ field: 'caseId', code: 'not_found' }]);
  });

  it('cannot be assigned a case', async () => {
    expect((await owner.patchRecord('cases', courtCase.id, { assignedUids: [otherOwner.uid] })).status).toBe(
      422,
    );
  });

  it('is refused as a parent by the database itself', async () => {
    const { clientId } = await otherOwner.createCase();
    const update = server.runSql('UPDATE cases SET clientId = ? WHERE id = ?', [clientId, courtCase.id]);
    await expect(update).rejects.toMatchObject({ code: 'ER_NO_REFERENCED_ROW_2' });
  });
});

describe('the log', () => {
  it('holds no text from a valid, an invalid or a malformed request', async () => {
    await owner.createRecord('clients', { name: 'MARKER' });
    await owner.sendRequest('GET', '/clients/MARKER?name=MARKER');
    await fetch(`${server.url}/clients`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{MARKER',
    });
    server.context.logger.error({ err: new Error("Duplicate entry 'MARKER'") }, 'Request failed');
    expect(server.logLines.join('')).toContain('/clients/:id');
    expect(server.logLines.join('')).not.toMatch(new RegExp(`MARKER|${owner.token}`));
  });
});
