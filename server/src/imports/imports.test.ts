import { DAY_MS, MINUTE_MS } from '@dosseh/domain';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCsv, importFile, previewFile } from '../../../tests/support/imports';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';
import { RECORDS_PER_STATEMENT } from './importService';

const FIRST_ROW = {
  الموكل: 'هدى سمير',
  الموبايل: '01100000456',
  المحكمة: 'أسرة المعادي',
  القضية: '318/2026',
  الخصم: 'خالد',
  الجلسة: '2/5/2037',
};
const UNFILED_ROW = { الموكل: 'سامي فؤاد', المحكمة: 'الدقي الجزئية', الخصم: 'شركة النور' };
const CSV = createCsv(FIRST_ROW, UNFILED_ROW, { ...UNFILED_ROW, الخصم: 'بنك الوادي' });
const COUNTS = { clients: 2, cases: 3, litigants: 3, hearings: 1 };
const NO_RECORDS = { clients: 0, cases: 0, litigants: 0, hearings: 0 };

async function countRecords(caller) {
  const entries = Object.keys(COUNTS).map(async (resource) => [
    resource,
    (await caller.listRecords(resource)).length,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const listImports = async (caller) => (await caller.sendRequest('GET', '/imports')).body.items;
const undoImport = (caller, id) => caller.sendRequest('POST', `/imports/${id}/undo`);

describe.each(DATABASE_KINDS)('an import on the %s database', async (kind) => {
  const server = await startTestServer(kind);
  let owner;
  let importId;

  beforeEach(async () => {
    owner = await server.createOwner();
    importId = (await importFile(owner, CSV)).body.id;
  });
  afterAll(server.close);

  it('reaches the devices through a pull', async () => {
    const { records } = await owner.pullPage();
    expect(Object.keys(COUNTS).map((resource) => records[resource].length)).toEqual(Object.values(COUNTS));
  });

  it('is listed with what it added', async () => {
    expect(await listImports(owner)).toMatchObject([
      { fileName: 'قضايا.csv', status: 'completed', progress: 1, counts: COUNTS },
    ]);
  });

  it('adds nothing the second time, and is not listed again', async () => {
    expect((await importFile(owner, CSV)).body.counts).toEqual(NO_RECORDS);
    expect(await listImports(owner)).toHaveLength(1);
  });

  it('adds nothing the second time after a client was renamed and a hearing moved', async () => {
    const [[client], [hearing]] = [await owner.listRecords('clients'), await owner.listRecords('hearings')];
    await owner.patchRecord('clients', client.id, { name: 'هدى سمير علي' });
    await owner.patchRecord('hearings', hearing.id, { dateTime: hearing.dateTime + 7 * DAY_MS });
    expect((await importFile(owner, CSV)).body.counts).toEqual(NO_RECORDS);
  });

  it('adds a hearing to a stored case that a row names by its number alone', async () => {
    const { body } = await importFile(owner, createCsv({ القضية: '318 لسنة 2026', الجلسة: '9/6/2037' }));
    expect(body.counts).toEqual({ ...NO_RECORDS, hearings: 1 });
  });

  it('does not give a stored client the case of another person with the same name', async () => {
    const { body } = await previewFile(owner, createCsv({ ...FIRST_ROW, الموبايل: '01200000999' }));
    expect(body.newCounts).toMatchObject({ clients: 1, cases: 1 });
  });

  it('can be undone, and then imported again', async () => {
    expect((await undoImport(owner, importId)).body.keptCounts).toEqual(NO_RECORDS);
    expect(await countRecords(owner)).toEqual(NO_RECORDS);
    expect((await importFile(owner, CSV)).body.counts).toEqual(COUNTS);
  });

  it('is undone only once', async () => {
    await undoImport(owner, importId);
    expect((await undoImport(owner, importId)).body.code).toBe('import_not_undoable');
  });

  it('keeps, when undone, a case that has a payment, with its client, opponent and hearing', async () => {
    const [{ caseId }] = await owner.listRecords('hearings');
    await owner.createRecord('payments', { caseId, date: '2027-01-10', amount: 500 });
    const keptCounts = { clients: 1, cases: 1, litigants: 1, hearings: 1 };
    expect((await undoImport(owner, importId)).body).toEqual({ keptCounts });
    expect(await countRecords(owner)).toEqual(keptCounts);
  });

  it('leaves, when undone, the records that the office had before it', async () => {
    const { body } = await importFile(owner, createCsv({ ...FIRST_ROW, القضية: '900/2026' }));
    await undoImport(owner, body.id);
    expect(await countRecords(owner)).toEqual(COUNTS);
  });

  it('is no longer listed as running once its server has stopped reporting', async () => {
    const { imports } = server.context.database;
    const [storedImport] = await imports.listImports(owner.officeId);
    await imports.saveImport({ ...storedImport, status: 'running' });
    await imports.saveProgress({ ...storedImport, progress: 0.5 });
    expect(await listImports(owner)).toMatchObject([{ status: 'running', progress: 0.5 }]);
    server.clock.setTime(server.clock.getTime() + 3 * MINUTE_MS);
    expect(await listImports(owner)).toEqual([]);
  });
});

describe('an import', async () => {
  const server = await startTestServer();
  let owner;

  beforeEach(async () => {
    owner = await server.createOwner();
  });
  afterAll(server.close);

  describe('of a row that has only the name of a client with portal access', () => {
    const NAME_ONLY_ROW = { ...FIRST_ROW, الموبايل: '' };
    let client;

    beforeEach(async () => {
      client = await owner.createRecord('clients', { name: 'هدى سمير', mobile: '01100000456' });
      await owner.sendRequest('POST', `/clients/${client.id}/portal-code`);
    });

    it('does not add a case to that client', async () => {
      expect((await previewFile(owner, createCsv(NAME_ONLY_ROW))).body).toMatchObject({
        cases: [],
        errors: [{ rowNumber: 2, column: 'الموكل', code: 'unconfirmed_client' }],
      });
    });

    it("is not confirmed by the mobile in another case's row", async () => {
      const { body } = await previewFile(
        owner,
        createCsv(FIRST_ROW, { ...NAME_ONLY_ROW, القضية: '900/2026' }),
      );
      expect(body.errors).toMatchObject([{ rowNumber: 3, code: 'unconfirmed_client' }]);
    });

    it("adds the case when the row has the client's exported code", async () => {
      await importFile(owner, createCsv({ ...NAME_ONLY_ROW, 'كود الموكل': client.id }));
      expect(await owner.listRecords('cases')).toMatchObject([{ clientId: client.id }]);
    });

    it('adds nothing, without an error, when the client has the case', async () => {
      await importFile(owner, createCsv(FIRST_ROW));
      expect((await importFile(owner, createCsv(NAME_ONLY_ROW))).body.counts).toEqual(NO_RECORDS);
    });
  });

  it('stores nothing when one row has an error', async () => {
    const { body } = await importFile(owner, createCsv(FIRST_ROW, { ...UNFILED_ROW, الجلسة: '31/2/2037' }));
    expect(body).toMatchObject({ status: 422, code: 'import_has_errors' });
    expect(await countRecords(owner)).toEqual(NO_RECORDS);
  });

  it('stores nothing when the database fails after the clients and cases were written', async () => {
    await server.runSql('ALTER TABLE hearings ADD CONSTRAINT refusedRoll CHECK (rollNumber <> 13)');
    onTestFinished(() => server.runSql('ALTER TABLE hearings DROP CONSTRAINT refusedRoll'));
    expect((await importFile(owner, createCsv({ ...FIRST_ROW, الرول: 13 }))).status).toBe(500);
    expect([await countRecords(owner), await listImports(owner)]).toEqual([NO_RECORDS, []]);
  });

  it('stores a file once when it is sent twice at the same time', async () => {
    const responses = await Promise.all([importFile(owner, CSV), importFile(owner, CSV)]);
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(await countRecords(owner)).toEqual(COUNTS);
  });

  it('saves its progress after each statement', async () => {
    const saveProgress = vi.spyOn(server.context.database.imports, 'saveProgress');
    const names = Array.from({ length: 2 * RECORDS_PER_STATEMENT }, (_, index) => `موكل ${index}`);
    await importFile(owner, ['الموكل', ...names].join('\n'));
    expect(saveProgress.mock.calls.map(([{ progress }]) => progress)).toEqual([0.5, 1]);
  });

  it('sends no notification for a hearing of an assigned case', async () => {
    const lawyer = await server.addMember(owner, 'lawyer');
    await owner.createCase({ assignedUids: [lawyer.uid] });
    const send = vi.spyOn(server.context.push, 'send');
    const { body } = await importFile(owner, createCsv({ القضية: '1245/2026', الجلسة: '9/6/2037' }));
    expect([body.counts.hearings, send.mock.calls]).toEqual([1, []]);
  });

  it('keeps the imported values in the change log once a record is edited', async () => {
    await importFile(owner, CSV);
    const [{ id }] = await owner.listRecords('clients');
    for (const name of ['هدى سمير علي', 'هدى علي']) await owner.patchRecord('clients', id, { name });
    const entries = await server.runSql('SELECT fields FROM changeLog WHERE recordId = ? ORDER BY version', [
      id,
    ]);
    expect(entries.map(({ fields }) => JSON.parse(fields).name)).toEqual([
      'هدى سمير',
      'هدى سمير علي',
      'هدى علي',
    ]);
  });

  it('is refused once the subscription has expired', async () => {
    await server.updateOffice(owner, { subscriptionUntil: '2020-01-01' });
    expect((await importFile(owner, CSV)).status).toBe(402);
  });

  it.each(['lawyer', 'secretary'])('is closed to a %s', async (role) => {
    const member = await server.addMember(owner, role);
    const { id } = (await importFile(owner, CSV)).body;
    const responses = [
      previewFile(member, CSV),
      importFile(member, CSV),
      undoImport(member, id),
      member.sendRequest('GET', '/imports'),
    ];
    for (const { body } of await Promise.all(responses)) expect(body.code).toBe('owner_required');
  });

  it('cannot be undone by another office', async () => {
    const { id } = (await importFile(owner, CSV)).body;
    expect((await undoImport(await server.createOwner(), id)).status).toBe(404);
  });
});
