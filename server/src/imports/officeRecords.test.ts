import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCsv, importFile, previewFile } from '../../../tests/support/imports';
import { DATABASE_KINDS } from '../../../tests/support/testDatabase';
import { startTestServer } from '../../../tests/support/testServer';

const CLIENT_ROW = { الموكل: 'هدى سمير', الموبايل: '01100000456' };
const CASE_ROW = {
  ...CLIENT_ROW,
  المحكمة: 'أسرة المعادي',
  القضية: '318/2026',
  الخصم: 'خالد',
  الجلسة: '2/5/2037',
};
const NUMBER_ROW = { القضية: '318/2026', الجلسة: '2/5/2037' };
const NATIONAL_ID = '28001010112345';
const NO_RECORDS = { clients: 0, cases: 0, litigants: 0, hearings: 0 };

describe.each(DATABASE_KINDS)('matching a file on the %s database', async (kind) => {
  const server = await startTestServer(kind);
  const { database } = server.context;
  let owner;

  beforeEach(async () => {
    owner = await server.createOwner();
  });
  afterAll(server.close);

  const importRow = async (row) => (await importFile(owner, createCsv(row))).body.counts;

  async function editFirstRecord(resource, fields) {
    const [{ id }] = await owner.listRecords(resource);
    expect((await owner.patchRecord(resource, id, fields)).status).toBe(200);
  }

  it.each([
    ['mobile', CLIENT_ROW],
    ['national ID', { الموكل: 'هدى سمير', 'الرقم القومي': NATIONAL_ID }],
    ['name in another spelling', { الموكل: 'هدي  سمير' }],
  ])('finds a client by the current and by the imported %s', async (_, row) => {
    await importRow({ ...CLIENT_ROW, 'الرقم القومي': NATIONAL_ID });
    expect(await importRow(row)).toEqual(NO_RECORDS);
    await editFirstRecord('clients', { name: 'منى عادل', mobile: '', nationalId: '' });
    expect(await importRow(row)).toEqual(NO_RECORDS);
  });

  it('finds a case by its number in other digits', async () => {
    await owner.createCase({ caseNumber: '٠٣١٨' });
    expect(await importRow(NUMBER_ROW)).toEqual({ ...NO_RECORDS, hearings: 1 });
  });

  it('finds a case by its imported number', async () => {
    await importRow(CASE_ROW);
    await editFirstRecord('cases', { caseNumber: '900' });
    expect(await importRow(NUMBER_ROW)).toEqual(NO_RECORDS);
  });

  it('finds a case by its imported client', async () => {
    await importRow(CASE_ROW);
    await editFirstRecord('cases', { clientId: (await owner.createRecord('clients', { name: 'منى' })).id });
    expect(await importRow(CASE_ROW)).toEqual(NO_RECORDS);
  });

  it('finds a case by its id', async () => {
    const { id } = await owner.createCase();
    expect(await importRow({ 'كود القضية': id, الجلسة: '2/5/2037' })).toEqual({ ...NO_RECORDS, hearings: 1 });
  });

  it('ignores a case of a deleted client', async () => {
    await owner.deleteRecord('clients', (await owner.createCase({ caseNumber: '318' })).clientId);
    expect((await previewFile(owner, createCsv(NUMBER_ROW))).body.existingCounts).toEqual(NO_RECORDS);
  });

  it('accepts a code that is not ASCII', async () => {
    expect(await importRow({ ...CLIENT_ROW, 'كود الموكل': 'م 1' })).toEqual({ ...NO_RECORDS, clients: 1 });
  });

  it('finds a client who was added between the scan and the lock', async () => {
    const { saveImport } = database.imports;
    const spy = vi.spyOn(database.imports, 'saveImport').mockImplementationOnce(async (runningImport) => {
      await owner.createRecord('clients', { name: 'هدى سمير' });
      await saveImport(runningImport);
    });
    onTestFinished(() => spy.mockRestore());
    expect(await importRow({ الموكل: 'هدى سمير' })).toEqual(NO_RECORDS);
  });

  it("reads none of an unrelated client's records", async () => {
    await importRow(CASE_ROW);
    const { id: caseId, clientId } = await owner.createCase();
    await owner.createRecord('litigants', { caseId, name: 'خالد', capacity: 'defendant' });
    await owner.createRecord('hearings', { caseId, dateTime: server.clock.getTime() });
    const spies = ['listRecords', 'listPartialRecords'].map((method) => vi.spyOn(database.records, method));
    onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
    const { body } = await previewFile(owner, createCsv(CASE_ROW, NUMBER_ROW, { الموكل: 'هدى سمير' }));
    const rows = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
    expect(JSON.stringify(rows)).toContain(body.hearings[0].id);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${caseId}|${clientId}`));
  });
});
